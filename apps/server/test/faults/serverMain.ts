import { createDiskFileStorage } from '../../src/adapters/diskFileStorage';
import { createMercadoPagoPaymentProvider } from '../../src/adapters/mercadoPago/mercadoPagoPaymentProvider';
import { createFcmPushSender } from '../../src/adapters/push/fcmPushSender';
import { createSmtpMailSender } from '../../src/adapters/smtpMailSender';
import { systemClock } from '../../src/adapters/systemClock';
import { createApp } from '../../src/app';
import { connectToDatabase } from '../../src/database/connection';
import { createLogger } from '../../src/production/createLogger';
import { serveApp } from '../../src/serveApp';

// The entry point of the fault tests: the production adapters, without TLS or the browser app.

const settings = JSON.parse(process.env.SERVER_SETTINGS);
const logger = createLogger(settings.logLevel);
const dependencies = {
  ...connectToDatabase(settings.databaseUrl, logger),
  config: settings.config,
  logger,
  clock: systemClock,
  paymentProvider: createMercadoPagoPaymentProvider(settings.mercadoPago),
  googleIdentity: null,
  pushSender: createFcmPushSender(settings.fcm),
  mailSender: createSmtpMailSender(settings.smtpUrl, 'no-reply@example.com'),
  fileStorage: createDiskFileStorage(settings.storageDirectory),
};

// Only one process's cron statement takes effect each minute, so the tables cannot show that each ran.
const { pool } = dependencies;
const runQuery = pool.query.bind(pool);
pool.query = async (query, values) => {
  const result = await runQuery(query, values);
  if (query.name?.startsWith('cron/')) logger.info('periodic jobs scheduled');
  return result;
};

const app = await createApp(dependencies, () => {});
await serveApp(app, dependencies, '127.0.0.1', 0);
process.once('disconnect', () => process.exit());
process.send(app.server.listeningOrigin);
