import { generateKeyPairSync } from 'node:crypto';
import { EventEmitter } from 'node:events';
import path from 'node:path';
import { systemClock } from '../../src/adapters/systemClock';
import { TEST_SIGNING_SECRET } from '../support/factories';
import { createJsonReply, startFakeHttpService } from '../support/fakeHttpService';
import { startFakeMercadoPago } from '../support/fakeMercadoPago';
import { startSmtpServer } from '../support/smtpServer';
import { createTestDatabase } from '../support/testDatabase';
import { startDatabaseProxy, startFaultProxy } from './faultProxy';
import { createServerBundle, ServerProcess } from './serverProcess';

const startFakeFcm = () =>
  startFakeHttpService(({ url }) =>
    createJsonReply(200, url.pathname === '/token' ? { access_token: 'a', expires_in: 3600 } : {}),
  );

function createServiceAccount(fcmUrl) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    project_id: 'test-project',
    client_email: 'push@example.com',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${fcmUrl}/token`,
  };
}

/** Starts server processes that reach their database and each service through one of `proxies`. */
export async function startCluster(processCount, logLevel = 'debug') {
  const services = await Promise.all([
    createTestDatabase(),
    startSmtpServer(),
    startFakeMercadoPago(),
    startFakeFcm(),
    createServerBundle(),
  ]);
  const [testDatabase, smtpServer, mercadoPago, fcm, bundle] = services;
  const proxies = {
    database: await startDatabaseProxy(testDatabase.databaseUrl),
    smtp: await startFaultProxy(smtpServer.url),
    payments: await startFaultProxy(mercadoPago.url),
    push: await startFaultProxy(fcm.url),
  };
  const settings = {
    logLevel,
    config: {
      publicUrl: 'https://api.example',
      browserAppUrl: 'https://app.example',
      signingSecret: TEST_SIGNING_SECRET,
      trustProxy: '127.0.0.1',
      operatorEmail: 'operator@example.com',
    },
    databaseUrl: proxies.database.url,
    smtpUrl: proxies.smtp.url,
    mercadoPago: {
      apiUrl: proxies.payments.url,
      accessToken: mercadoPago.accessToken,
      webhookSecret: mercadoPago.webhookSecret,
      minimumChargeCents: 0,
    },
    fcm: { apiUrl: proxies.push.url, serviceAccount: createServiceAccount(proxies.push.url) },
    storageDirectory: path.join(testDatabase.storageDirectory, 'files'),
  };
  const serverProcesses = Array.from(
    { length: processCount },
    () => new ServerProcess(bundle.path, settings),
  );
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.start()));

  return {
    ...testDatabase,
    storageDirectory: settings.storageDirectory,
    clock: systemClock,
    /** Emits `request` when a client of the workload sends one. */
    events: new EventEmitter().setMaxListeners(0),
    smtpServer,
    mercadoPago,
    fcm,
    proxies,
    serverProcesses,
    async close() {
      await Promise.all(serverProcesses.map((serverProcess) => serverProcess.kill()));
      await Promise.all([...Object.values(proxies), ...services].map((item) => item.close()));
    },
  };
}
