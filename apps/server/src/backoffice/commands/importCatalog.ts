import { Option, type Command } from 'commander';
import { formatChanges } from '../../features/catalog/importer/diffCatalog';
import { importCatalog } from '../../features/catalog/importer/importCatalog';
import { DATE_ORDERS, type DateOrder } from '../../features/catalog/importer/parseDay';
import type { RunWithContext } from '../context';

export function registerImportCatalog(program: Command, runWithContext: RunWithContext): void {
  program
    .command('import-catalog')
    .description('Create or update venues, rooms and schedules from .csv or .xlsx files')
    .argument('<directory>', 'contains any of the files venues, rooms and schedules')
    .option('--dry-run', 'validate the files and print the changes without writing them')
    .addOption(
      new Option('--date-order <order>', 'how to read a date such as 04/03/2027').choices(
        DATE_ORDERS,
      ),
    )
    .addHelpText(
      'after',
      '\nExample:\n  npm run backoffice -- import-catalog ./catalog --dry-run --date-order dmy',
    )
    .action((directory: string, { dryRun, dateOrder }: { dryRun?: true; dateOrder?: DateOrder }) =>
      runWithContext(async (context) => {
        const changes = await context.database.transaction().execute((transaction) =>
          importCatalog(transaction, context, {
            directory,
            dateOrder,
            isDryRun: dryRun,
            writeLine: console.error,
          }),
        );
        console.log(formatChanges(changes));
        console.log(dryRun ? 'Dry run: nothing was written.' : 'Import complete.');
      }),
    );
}
