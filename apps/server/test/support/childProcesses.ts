import { execFile, spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import getPort, { portNumbers } from 'get-port';
import { resolvePackagePath } from '../../src/packagePath';
import { createApiClient } from './apiClient';
import { createTestVenue, TEST_SIGNING_SECRET } from './factories';

const REPOSITORY_ROOT = resolvePackagePath('../..');

const getNodeArguments = (entryPoint) => ['--import', 'tsx', resolvePackagePath(entryPoint)];

function getProcessOptions({ databaseUrl, storageDirectory }, environment = {}) {
  return {
    cwd: REPOSITORY_ROOT,
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      STORAGE_DIRECTORY: storageDirectory,
      ...environment,
    },
  };
}

/** Searches below the ephemeral range, in which an outgoing connection could take the port first. */
export function findFreePort() {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(10_000, 30_000), 32_000) });
}

/** Runs a back office command and resolves to `{exitCode, stdout, stderr}`. */
export function runBackoffice(testDatabase, ...commandArguments) {
  return new Promise((resolve) => {
    execFile(
      process.execPath,
      [...getNodeArguments('src/backoffice/main.ts'), ...commandArguments],
      getProcessOptions(testDatabase),
      (error, stdout, stderr) =>
        resolve({ exitCode: error ? (error.code ?? error.signal) : 0, stdout, stderr }),
    );
  });
}

/** Starts the dev entry point, with its workers, and resolves once it has bound its port. */
export async function startServerProcess(
  testDatabase,
  smtpServer,
  environment = {},
  { hasDemoData = false } = {},
) {
  // A catalog that is not empty prevents the demo seed.
  if (!hasDemoData) await createTestVenue(testDatabase);
  const port = environment.PORT ?? (await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(
    process.execPath,
    getNodeArguments('dev/main.ts'),
    getProcessOptions(testDatabase, {
      HOST: '127.0.0.1',
      PORT: port,
      PUBLIC_URL: url,
      SMTP_URL: smtpServer.url,
      SIGNING_SECRET: TEST_SIGNING_SECRET,
      TRUST_PROXY: '127.0.0.1',
      ...environment,
    }),
  );
  const exitEvent = once(child, 'exit');
  let output = '';
  await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes(`API listening at ${url}`)) resolve();
      });
    }
    exitEvent.then(([exitCode]) =>
      reject(new Error(`server exited with code ${exitCode}:\n${output}`)),
    );
  });

  const api = createApiClient(url);
  const updateClock = async (body) =>
    new Date((await api.post('/dev/clock', body)).body.currentTime);
  return {
    ...testDatabase,
    url,
    api,
    smtpServer,
    clock: {
      getCurrentTime: () => updateClock({ advanceSeconds: 0 }),
      setCurrentTime: (currentTime) => updateClock({ currentTime: new Date(currentTime) }),
      advanceTime: (durationMs) => updateClock({ advanceSeconds: durationMs / 1000 }),
    },
    getOutput: () => output,
    /** Stops the process and returns its exit code; the database and the SMTP server stay open. */
    async close(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exitEvent;
      return exitCode;
    },
  };
}
