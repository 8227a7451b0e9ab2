import type { Dependencies } from '../../src/dependencies';
import { importCatalog, lockCatalog } from '../../src/features/catalog/importer/importCatalog';
import { resolvePackagePath } from '../../src/packagePath';
import { seedDemoPlayer } from './demoPlayer';

/** Seeds a database that has no venue, in one transaction. Safe to run in concurrent processes. */
export function seedDemoData(
  dependencies: Dependencies<'database' | 'clock' | 'fileStorage'>,
): Promise<void> {
  return dependencies.database.transaction().execute(async (transaction) => {
    await lockCatalog(transaction);
    if (await transaction.selectFrom('venues').select('id').limit(1).executeTakeFirst()) return;

    console.log('Seeding the demo catalog; converting its photos takes a few seconds…');
    await importCatalog(transaction, dependencies, {
      directory: resolvePackagePath('dev/demo-catalog'),
      writeLine: console.log,
    });
    await seedDemoPlayer(transaction, dependencies.clock.getCurrentTime());
  });
}
