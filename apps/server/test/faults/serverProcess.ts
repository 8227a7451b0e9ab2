import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { bundleServer } from '../../scripts/bundleServer';
import { resolvePackagePath } from '../../src/packagePath';

export const APPLICATION_NAME = 'fault-test-server';

/** A bundle starts faster than the source under tsx. */
export async function createServerBundle() {
  const outputDirectory = resolvePackagePath(`.cache/${randomUUID()}`);
  const bundlePath = `${outputDirectory}/main.js`;
  await bundleServer(resolvePackagePath('test/faults/serverMain.ts'), bundlePath);
  return { path: bundlePath, close: () => rm(outputDirectory, { recursive: true }) };
}

/** A restartable child process that runs serverMain.ts. */
export class ServerProcess {
  /** Null while no process is listening. */
  url = null;
  /** The log records of the current process. */
  logs = [];
  /** Each exit that kill() did not cause. */
  crashes = [];

  constructor(bundlePath, settings) {
    this.bundlePath = bundlePath;
    this.settings = settings;
  }

  async start() {
    const child = fork(this.bundlePath, {
      execArgv: [],
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
      env: {
        ...process.env,
        PGAPPNAME: APPLICATION_NAME,
        SERVER_SETTINGS: JSON.stringify(this.settings),
      },
    });
    const logs = [];
    Object.assign(this, { child, logs });
    // SIGKILL can truncate the last line.
    createInterface(child.stdout).on(
      'line',
      (line) => /"msg":".*"}$/.test(line) && logs.push(JSON.parse(line)),
    );
    this.exitPromise = once(child, 'close').then(([exitCode, signal]) => {
      this.url = null;
      const fatalLogs = logs.filter(({ level }) => level === 60);
      if (!child.killed) this.crashes.push({ exitCode, signal, fatalLogs });
    });
    this.url = await new Promise((resolve, reject) => {
      child.once('message', resolve);
      this.exitPromise.then(() => reject(new Error('server exited during startup')));
    });
  }

  async kill() {
    this.url = null;
    this.child.kill('SIGKILL');
    await this.exitPromise;
  }
}
