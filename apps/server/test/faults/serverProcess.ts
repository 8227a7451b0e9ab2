import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { resolvePackagePath } from '../../src/packagePath';

export const APPLICATION_NAME = 'fault-test-server';

/** A restartable child process that runs serverMain.ts. */
export class ServerProcess {
  /** Null while no process is listening. */
  url = null;
  /** The log records of the current process. */
  logs = [];
  /** Each exit that kill() did not cause. */
  crashes = [];

  constructor(settings) {
    this.settings = settings;
  }

  async start() {
    const child = fork(resolvePackagePath('test/faults/serverMain.ts'), {
      cwd: resolvePackagePath('../..'),
      execArgv: ['--import', 'tsx'],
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
