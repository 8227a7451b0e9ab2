import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFile, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { resolvePackagePath } from '../../src/packagePath';
import { createApiClient } from './apiClient';
import { findFreePort } from './childProcesses';
import { createLoopbackCertificate } from './credentials';
import { TEST_SIGNING_SECRET } from './factories';
import { startFakeMercadoPago } from './fakeMercadoPago';
import { startSmtpServer } from './smtpServer';
import { createTestDatabase } from './testDatabase';

const REPOSITORY_ROOT = resolvePackagePath('../..');
const PROCESS_ENVIRONMENT = { PATH: process.env.PATH, HOME: process.env.HOME };
const NPM_OPTIONS = ['--silent', '--no-update-notifier'];

export function buildProductionBundles() {
  return promisify(execFile)('npm', ['run', 'build', ...NPM_OPTIONS], {
    cwd: REPOSITORY_ROOT,
    env: PROCESS_ENVIRONMENT,
  });
}

/** Runs `npm start` outside the checkout, whose .env could hold live credentials. */
export async function runNpmStart(environment) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'escape-room-install-'));
  await copyFile(path.join(REPOSITORY_ROOT, 'package.json'), path.join(directory, 'package.json'));
  await symlink(path.join(REPOSITORY_ROOT, 'apps'), path.join(directory, 'apps'));
  const lines = Object.entries(environment).map(([name, value]) => `${name}=${value}\n`);
  await writeFile(path.join(directory, '.env'), lines);

  const child = spawn('npm', ['start', ...NPM_OPTIONS], {
    cwd: directory,
    env: PROCESS_ENVIRONMENT,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const exitCodePromise = once(child, 'close').then(async ([exitCode]) => {
    await rm(directory, { recursive: true });
    return exitCode;
  });

  return {
    getOutput: () => output,
    sendSignal: (signal) => child.kill(signal),
    waitForExit: () => exitCodePromise,
    waitForOutput: (expectedText) =>
      new Promise((resolve, reject) => {
        const checkOutput = () => output.includes(expectedText) && resolve();
        checkOutput();
        child.stdout.on('data', checkOutput);
        exitCodePromise.then((code) => reject(new Error(`exited with code ${code}:\n${output}`)));
      }),
  };
}

/** Forwards to targetPort as a proxy that terminates TLS does. */
async function startReverseProxy(proxyServer, targetPort) {
  proxyServer.on('request', (request, response) => {
    const headers = { ...request.headers, 'x-forwarded-proto': 'https' };
    const upstreamRequest = http.request(
      { host: '127.0.0.1', port: targetPort, method: request.method, path: request.url, headers },
      (upstream) => upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers)),
    );
    request.pipe(upstreamRequest).on('error', () => response.destroy());
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');
  return {
    port: proxyServer.address().port,
    close: () => proxyServer.close().closeAllConnections(),
  };
}

/**
 * Starts the built server. `publicUrl` is a proxy with a self-signed certificate, for browsers;
 * `url` is the same without TLS, for fetch; `directUrl` bypasses both.
 */
export async function startProductionServer(environmentOverrides = {}) {
  const port = await findFreePort();
  const resources = await Promise.all([
    createTestDatabase(),
    startSmtpServer(),
    startFakeMercadoPago(),
    startReverseProxy(http.createServer(), port),
    startReverseProxy(https.createServer(await createLoopbackCertificate()), port),
  ]);
  const [testDatabase, smtpServer, mercadoPago, httpProxy, httpsProxy] = resources;
  const environment = {
    DATABASE_URL: testDatabase.databaseUrl,
    STORAGE_DIRECTORY: testDatabase.storageDirectory,
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: `https://127.0.0.1:${httpsProxy.port}`,
    TRUST_PROXY: '127.0.0.1',
    SIGNING_SECRET: TEST_SIGNING_SECRET,
    LOG_LEVEL: 'debug',
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Escape Room Booking <no-reply@example.com>',
    OPERATOR_EMAIL: 'operator@example.com',
    TERMS_URL: 'https://operator.example/terms',
    PRIVACY_URL: 'https://operator.example/privacy',
    MERCADO_PAGO_API_URL: mercadoPago.url,
    MERCADO_PAGO_ACCESS_TOKEN: mercadoPago.accessToken,
    MERCADO_PAGO_WEBHOOK_SECRET: mercadoPago.webhookSecret,
    MERCADO_PAGO_MINIMUM_CHARGE_CENTS: 100,
    ...environmentOverrides,
  };
  const serverProcess = await runNpmStart(environment);
  await serverProcess.waitForOutput('server started');

  const url = `http://127.0.0.1:${httpProxy.port}`;
  return {
    ...testDatabase,
    ...serverProcess,
    url,
    publicUrl: environment.PUBLIC_URL,
    directUrl: `http://127.0.0.1:${port}`,
    api: createApiClient(url),
    clock: { getCurrentTime: () => new Date() },
    smtpServer,
    mercadoPago,
    async close() {
      serverProcess.sendSignal('SIGTERM');
      await serverProcess.waitForExit();
      await Promise.all(resources.map((resource) => resource.close()));
    },
  };
}
