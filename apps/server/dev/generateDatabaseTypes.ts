import { generate, PostgresDialect } from 'kysely-codegen';
import { pino } from 'pino';
import { executeMaintenanceStatement, replaceDatabaseName } from '../src/database/administration';
import { resolvePackagePath } from '../src/packagePath';
import { runCommand } from '../src/runCommand';
import { readDevelopmentEnvironment } from './environment';
import { prepareDatabase } from './prepareDatabase';

const CONTRACT_TYPE_NAMES = [
  'CountryCode',
  'NotificationDetails',
  'NotificationKind',
  'NotificationRefType',
  'NotifyPrefs',
];

const COLUMN_TYPE_OVERRIDES = {
  // PostgreSQL reports every column of a view as nullable.
  'booking_contributions.amount_cents': 'number',
  'booking_contributions.booking_id': 'string',
  'booking_contributions.refund_source_id': 'string',
  'booking_contributions.refund_source_type': 'BalanceSourceType',
  'booking_contributions.user_id': 'string',
  'ticket_holders.booking_id': 'string',
  'ticket_holders.user_id': 'string',

  'notifications.details': 'NotificationDetails',
  'notifications.kind': 'NotificationKind',
  'notifications.ref_type': 'NotificationRefType',
  'users.favourite_types': 'Generated<RoomType[]>',
  'users.notify_prefs': 'Generated<NotifyPrefs>',
  'venues.country': 'CountryCode',
};

await runCommand(async () => {
  const databaseName = `escape_room_codegen_${process.pid}`;
  const databaseUrl = replaceDatabaseName(readDevelopmentEnvironment().DATABASE_URL, databaseName);
  const { database, pool } = await prepareDatabase(databaseUrl, pino());
  try {
    await generate({
      db: database.withoutPlugins(),
      dialect: new PostgresDialect({ dateParser: 'string' }),
      outFile: resolvePackagePath('src/database/schema.ts'),
      camelCase: true,
      includePattern: 'public.*',
      typeMapping: { int8: 'number', timestamptz: 'Date' },
      customImports: Object.fromEntries(
        CONTRACT_TYPE_NAMES.map((name) => [name, '@escape-room/contract']),
      ),
      overrides: { columns: COLUMN_TYPE_OVERRIDES },
    });
  } finally {
    await pool.end();
    await executeMaintenanceStatement(databaseUrl, `DROP DATABASE ${databaseName}`);
  }
});
