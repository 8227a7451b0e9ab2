import assert from 'node:assert/strict';
import { extendSlots } from '../../src/features/catalog/extendSlots';
import { importCatalog } from '../../src/features/catalog/importer/importCatalog';
import { grantGameMaster } from '../../src/features/checkIns/gameMasterPermissions';
import { resolvePackagePath } from '../../src/packagePath';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demoAccounts';
import { createDemoUser, getRelativeTime, type DemoUserIds } from './demoActions';
import { seedEscapeRate } from './seedEscapeRate';
import { seedPlayerHistory } from './seedPlayerHistory';
import { seedReviews } from './seedReviews';
import { seedTodayBookings } from './seedTodayBookings';
import { runSeedTransaction, type SeedContext, type SeedDependencies } from './seedTransaction';

const HISTORY_DAY_COUNT = 30;
const GAME_MASTER_VENUE_KEYS = ['cerrojo-porteno', 'puerta-trece', 'minuto-final'];
const FICTIONAL_PLAYER_NAMES = [
  'Camila Romero',
  'Joaquín Benítez',
  'Valentina Ruiz',
  'Facundo Medina',
  'Sofía Herrera',
  'Tomás Aguirre',
  'Agustina Molina',
  'Nicolás Pereyra',
  'Milagros Giménez',
  'Santiago Ledesma',
  'Florencia Cabrera',
  'Ezequiel Ríos',
  'Julieta Navarro',
];

async function seedUsers(context: SeedContext): Promise<DemoUserIds> {
  const createAccount = (account: { name: string; email: string }): Promise<string> =>
    createDemoUser(context, { ...account, password: DEMO_PASSWORD, contactChannel: 'email' });
  const playerId = await createAccount(DEMO_ACCOUNTS.player);
  const gameMasterId = await createAccount(DEMO_ACCOUNTS.gameMaster);
  await createAccount(DEMO_ACCOUNTS.friend);
  for (const venueKey of GAME_MASTER_VENUE_KEYS) {
    await grantGameMaster(context.database, DEMO_ACCOUNTS.gameMaster.email, venueKey);
  }

  const fictionalPlayerIds: string[] = [];
  for (const [index, name] of FICTIONAL_PLAYER_NAMES.entries()) {
    const email = `player${index + 1}@example.com`;
    // With push and no device token, their notifications send nothing.
    fictionalPlayerIds.push(await createDemoUser(context, { name, email, contactChannel: 'push' }));
  }
  let nextIndex = 0;
  function getNextFictionalPlayerId(): string {
    const userId = fictionalPlayerIds[nextIndex++ % fictionalPlayerIds.length];
    assert(userId);
    return userId;
  }
  return { playerId, gameMasterId, getNextFictionalPlayerId };
}

/** Seeds a database that has no venue, in one transaction. Safe to run in concurrent processes. */
export function seedDemoData(dependencies: SeedDependencies): Promise<void> {
  return runSeedTransaction(dependencies, async (context) => {
    const { database, clock } = context;
    if (await database.selectFrom('venues').select('id').limit(1).executeTakeFirst()) return;

    console.log('Creating the demo data; this takes a few seconds, on the first start only…');
    // Importing in the past creates the slots of the games that have been played.
    clock.setCurrentTime(getRelativeTime(context, -HISTORY_DAY_COUNT));
    await database.transaction().execute((transaction) =>
      importCatalog(transaction, context, {
        directory: resolvePackagePath('dev/demo-catalog'),
        writeLine: console.log,
      }),
    );
    const userIds = await seedUsers(context);
    await seedReviews(context, userIds);
    await seedEscapeRate(context, userIds);
    await seedPlayerHistory(context, userIds);
    await seedTodayBookings(context, userIds);
    clock.setCurrentTime(context.currentTime);
    await extendSlots(context);
  });
}
