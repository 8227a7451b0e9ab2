import { test as baseTest } from '@playwright/test';
import { findFreePort, startServerProcess } from '../../apps/server/test/support/childProcesses';
import { startSmtpServer } from '../../apps/server/test/support/smtpServer';
import { createTestDatabase } from '../../apps/server/test/support/testDatabase';
import { startBrowserAppServer } from './browserAppServer';

export { expect } from '@playwright/test';

/** Monday at 12:00 in Argentina. It differs from the browser's clock, which the app must not use. */
const INITIAL_SERVER_TIME = '2027-01-11T15:00:00Z';

// Each test has its own server and database, so no result depends on which tests ran before it.
export const test = baseTest.extend({
  hasDemoData: [false, { option: true }],
  server: async ({ hasDemoData }, provideFixture) => {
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
    const server = await startServerProcess(testDatabase, smtpServer, environment, { hasDemoData });
    // The demo data is relative to the system time.
    if (!hasDemoData) await server.clock.setCurrentTime(INITIAL_SERVER_TIME);
    await provideFixture({ ...server, browserAppUrl: browserAppServer.url });
    await server.close();
    await Promise.all([browserAppServer.close(), smtpServer.close(), testDatabase.close()]);
  },
  baseURL: ({ server }, provideFixture) => provideFixture(server.browserAppUrl),
});
