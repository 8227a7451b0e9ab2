import { afterAll, expect, it } from 'vitest';
import { createTestGameMaster, createTestUser, createTestVenue } from '../support/factories';
import { readAllTables } from '../support/storedData';
import { startTestServer } from '../support/testServer';
import { ALLOWED, ROUTE_CASES } from './routeCases';
import { sendRouteRequest } from './routeRequest';

const server = await startTestServer();
afterAll(() => server.close());

const CALLER_FACTORIES = {
  signedOut: () => undefined,
  otherPlayer: () => createTestUser(server),
  otherGameMaster: async () => createTestGameMaster(server, (await createTestVenue(server)).id),
};

const getOutcome = ({ status }) => (status < 400 ? ALLOWED : status);

it('has an entry in ROUTE_CASES for exactly the registered routes', () => {
  // Fastify serves HEAD with the hooks and the handler of GET.
  const routeNames = server.routes.flatMap(({ method, url }) =>
    [method].flat().map((name) => `${name === 'HEAD' ? 'GET' : name} ${url}`),
  );
  expect(Object.keys(ROUTE_CASES).sort()).toEqual([...new Set(routeNames)].sort());
});

it.each(Object.entries(ROUTE_CASES))(
  'authorizes %s',
  async (routeName, [access, createRequest]) => {
    expect(getOutcome(await sendRouteRequest(server, routeName, await createRequest(server)))).toBe(
      ALLOWED,
    );

    for (const [callerName, createCaller] of Object.entries(CALLER_FACTORIES)) {
      const request = await createRequest(server);
      const caller = await createCaller();
      const initialTables = await readAllTables(server);

      const response = await sendRouteRequest(server, routeName, {
        ...request,
        caller,
        isSigned: false,
      });

      expect(getOutcome(response), callerName).toBe(access[callerName]);
      const tables = await readAllTables(server);
      if (access[callerName] !== ALLOWED) {
        expect(tables, callerName).toEqual(initialTables);
      } else if (!access.isShared) {
        for (const value of [
          request.caller.id,
          request.caller.email,
          ...(request.privateValues ?? []),
        ]) {
          const listRows = (snapshot) =>
            Object.values(snapshot)
              .flat()
              .filter((row) => row.includes(value))
              .sort();
          expect(JSON.stringify(response.body), callerName).not.toContain(value);
          expect(listRows(tables), callerName).toEqual(listRows(initialTables));
        }
      }
    }
  },
);
