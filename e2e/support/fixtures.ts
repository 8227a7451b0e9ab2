import { test as baseTest } from '@playwright/test';
import { findFreePort, startServerProcess } from '../../apps/server/test/support/childProcesses';
import { startSmtpServer } from '../../apps/server/test/support/smtpServer';
import { createTestDatabase } from '../../apps/server/test/support/testDatabase';
import { startBrowserAppServer } from './browserAppServer';

export { expect } from '@playwright/test';

/** Monday at 12:00 in Argentina. It differs from the browser's clock, which the app must not use. */
const INITIAL_SERVER_TIME = '2027-01-11T15:00:00Z';

// The tests of a worker share one database, so each creates its own users, city and rooms, and
// books through the API: a booking inserted directly fails the integrity check of a later test.
export const test = baseTest.extend({
  hasDemoData: [false, { option: true, scope: 'worker' }],
  workerServer: [
    async ({ hasDemoData }, provideFixture) => {
      const [testDatabase, smtpServer, port] = await Promise.all([
        createTestDatabase(),
        startSmtpServer(),
        findFreePort(),
      ]);
      const browserAppServer = await startBrowserAppServer(`http://127.0.0.1:${port}`);
      const environment = {
        PORT: port,
        BROWSER_APP_URL: browserAppServer.url,
        TZ: 'Pacific/Auckland',
      };
      const server = await startServerProcess(testDatabase, smtpServer, environment, {
        hasDemoData,
      });
      await provideFixture({ ...server, browserAppUrl: browserAppServer.url });
      await server.close();
      await Promise.all([browserAppServer.close(), smtpServer.close(), testDatabase.close()]);
    },
    { scope: 'worker' },
  ],
  server: async ({ workerServer, hasDemoData }, provideFixture) => {
    // The demo data is relative to the system time.
    if (!hasDemoData) await workerServer.clock.setCurrentTime(INITIAL_SERVER_TIME);
    await provideFixture(workerServer);
  },
  baseURL: ({ server }, provideFixture) => provideFixture(server.browserAppUrl),
});
