import { pino } from 'pino';
import { createDiskFileStorage } from '../../src/adapters/diskFileStorage';
import { createSmtpMailSender } from '../../src/adapters/smtpMailSender';
import { createApp } from '../../src/app';
import { createApiClient } from './apiClient';
import { TEST_SIGNING_SECRET } from './factories';
import { FakeClock, FakeGoogleIdentity, FakePaymentProvider, FakePushSender } from './fakes';
import { startSmtpServer } from './smtpServer';
import { createTestDatabase } from './testDatabase';

/**
 * Starts the app in this process, with its own database, storage directory and SMTP server. No
 * worker runs: call `jobRunner.drainQueue()` or `jobRunner.runAllJobs()`. X-Forwarded-For is trusted.
 * Log records are collected in `logs`, and printed if PRINT_SERVER_LOGS is set.
 */
export async function startTestServer(dependencyOverrides = {}) {
  const [testDatabase, smtpServer] = await Promise.all([createTestDatabase(), startSmtpServer()]);
  const logs = [];
  const routes = [];
  const logStream = {
    write(line) {
      logs.push(JSON.parse(line));
      if (process.env.PRINT_SERVER_LOGS) process.stderr.write(line);
    },
  };
  const dependencies = {
    config: {
      browserAppUrl: 'https://app.example',
      signingSecret: TEST_SIGNING_SECRET,
      trustProxy: '127.0.0.1',
      operatorEmail: 'operator@example.com',
      termsUrl: 'https://operator.example/terms',
      privacyUrl: 'https://operator.example/privacy',
    },
    logger: pino({}, logStream),
    database: testDatabase.database,
    pool: testDatabase.pool,
    clock: new FakeClock(),
    paymentProvider: new FakePaymentProvider(),
    googleIdentity: new FakeGoogleIdentity(),
    pushSender: new FakePushSender(),
    mailSender: createSmtpMailSender(smtpServer.url, 'no-reply@example.com'),
    fileStorage: createDiskFileStorage(testDatabase.storageDirectory),
    ...dependencyOverrides,
  };
  const { server, jobRunner } = await createApp(dependencies, (server) =>
    server.addHook('onRoute', (route) => routes.push(route)),
  );
  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  dependencies.config.publicUrl = url;

  return {
    ...testDatabase,
    ...dependencies,
    url,
    api: createApiClient(url),
    jobRunner,
    smtpServer,
    logs,
    routes,
    async close() {
      await server.close();
      await Promise.all([smtpServer.close(), testDatabase.close()]);
    },
  };
}
