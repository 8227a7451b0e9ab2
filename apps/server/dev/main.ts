import { SERVER_TIME_HEADER } from '@escape-room/contract';
import cors from '@fastify/cors';
import { pino } from 'pino';
import { createDiskFileStorage } from '../src/adapters/diskFileStorage';
import { createSmtpMailSender } from '../src/adapters/smtpMailSender';
import { createApp } from '../src/app';
import type { AppConfig, AppDependencies } from '../src/dependencies';
import { runCommand } from '../src/runCommand';
import { serveApp } from '../src/serveApp';
import { createAdjustableClock } from './adjustableClock';
import { readDevelopmentEnvironment } from './environment';
import { fakeGoogleIdentity } from './fakeGoogleIdentity';
import { createFakePaymentProvider } from './fakePaymentProvider';
import { fakePushSender } from './fakePushSender';
import { registerDevPage } from './page/registerDevPage';
import { prepareDatabase } from './prepareDatabase';
import { printSummary } from './printSummary';
import { registerDevRoutes } from './routes';
import { registerSamplePolicyPages, SAMPLE_POLICY_URLS } from './samplePolicyPages';
import { seedDemoData } from './seed/seedDemoData';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

await runCommand(async () => {
  const environment = readDevelopmentEnvironment();
  const logger = pino({ level: environment.LOG_LEVEL });
  const config: AppConfig = {
    publicUrl: environment.PUBLIC_URL,
    browserAppUrl: environment.BROWSER_APP_URL,
    signingSecret: environment.SIGNING_SECRET,
    trustProxy: environment.TRUST_PROXY,
    operatorEmail: 'operator@example.com',
    ...SAMPLE_POLICY_URLS,
  };
  const connection = await prepareDatabase(environment.DATABASE_URL, logger);
  const dependencies = {
    ...connection,
    config,
    logger,
    clock: createAdjustableClock(),
    paymentProvider: await createFakePaymentProvider(connection.database, config.browserAppUrl),
    googleIdentity: fakeGoogleIdentity,
    pushSender: fakePushSender,
    mailSender: createSmtpMailSender(
      environment.SMTP_URL,
      'Escape Room Booking <no-reply@example.com>',
    ),
    fileStorage: createDiskFileStorage(environment.STORAGE_DIRECTORY),
  } satisfies AppDependencies;
  await seedDemoData(dependencies);

  const app = await createApp(dependencies, (server) =>
    server.register(cors, {
      origin: [LOOPBACK_ORIGIN_PATTERN, new URL(config.browserAppUrl).origin],
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: [SERVER_TIME_HEADER, 'retry-after'],
    }),
  );
  registerDevRoutes(app, dependencies);
  registerDevPage(app, dependencies, environment.mailCatcherUrl);
  registerSamplePolicyPages(app.server);
  await serveApp(app, dependencies, environment.HOST, environment.PORT);
  if (process.send) {
    // Under superviseApi, whose process prints the summary. The channel closes if that is killed.
    process.once('disconnect', () => process.kill(process.pid));
    process.send('ready');
    return;
  }
  console.log(`API listening at ${config.publicUrl}`);
  printSummary({ 'Demo tools': `${config.publicUrl}/dev` });
});
