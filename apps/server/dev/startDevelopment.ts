import { createServer, type ViteDevServer } from 'vite';
import { resolvePackagePath } from '../src/packagePath';
import { CommandError, runCommand } from '../src/runCommand';
import { readDevelopmentEnvironment } from './environment';
import { printSummary } from './printSummary';
import { startMailCatcher } from './startMailCatcher';
import { superviseApi } from './superviseApi';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

async function startBrowserApp(browserAppUrl: string): Promise<ViteDevServer> {
  const viteServer = await createServer({
    configFile: resolvePackagePath('../mobile/dev/browser/vite.config.mts'),
    logLevel: 'warn',
    server: { port: Number(new URL(browserAppUrl).port) || undefined },
  });
  return viteServer.listen().catch((cause: Error) => {
    throw new CommandError(`Cannot listen on BROWSER_APP_URL ${browserAppUrl}: ${cause.message}`, {
      cause,
    });
  });
}

// The mail catcher and Vite run in this process, so they cannot outlive it.
await runCommand(async () => {
  const environment = readDevelopmentEnvironment();
  const hasMailCatcher = await startMailCatcher(environment);
  const viteServer = await startBrowserApp(environment.BROWSER_APP_URL);

  const stopController = new AbortController();
  for (const signal of STOP_SIGNALS) {
    // Vite's listener would exit before the API has stopped.
    process.removeAllListeners(signal).on(signal, () => stopController.abort());
  }
  await superviseApi(viteServer.watcher, stopController.signal, () =>
    printSummary({
      App: environment.BROWSER_APP_URL,
      'Demo tools': `${environment.PUBLIC_URL}/dev`,
      Mail: hasMailCatcher ? environment.mailCatcherUrl : 'sent to the server at SMTP_URL',
      API: environment.PUBLIC_URL,
    }),
  );
  process.exit();
});
