import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { FSWatcher } from 'vite';
import { resolvePackagePath } from '../src/packagePath';
import { CommandError } from '../src/runCommand';

const SOURCE_DIRECTORIES = ['src', 'dev', 'migrations', '../../packages'].map(
  (directory) => path.resolve(resolvePackagePath(directory)) + path.sep,
);

/**
 * Runs the API in a child process, and restarts it when a source file changes. Resolves once
 * stopSignal has aborted and the child has exited. Rejects if the first start fails.
 */
export async function superviseApi(
  watcher: FSWatcher,
  stopSignal: AbortSignal,
  onReady: () => void,
): Promise<void> {
  let hasStarted = false;
  let childController = new AbortController();
  stopSignal.addEventListener('abort', () => childController.abort());
  watcher.add(SOURCE_DIRECTORIES).on('change', (filePath) => {
    if (SOURCE_DIRECTORIES.some((directory) => filePath.startsWith(directory)))
      childController.abort();
  });

  while (!stopSignal.aborted) {
    childController = new AbortController();
    const child = fork(resolvePackagePath('dev/main.ts'));
    const terminationRequest = once(childController.signal, 'abort').then(() => child.kill());
    child.once('message', () => {
      if (hasStarted) console.log('API restarted.');
      else onReady();
      hasStarted = true;
    });
    await once(child, 'exit');
    // Ctrl-C can end the child before this process handles it.
    if (child.signalCode === 'SIGINT') return;
    if (childController.signal.aborted) continue;
    if (child.exitCode === 0) return;
    if (!hasStarted) throw new CommandError('The API did not start, so everything has stopped.');
    console.error('The API exited. It restarts when a source file changes.');
    await terminationRequest;
  }
}
