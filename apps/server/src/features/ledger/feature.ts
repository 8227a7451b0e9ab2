import { ledgerEndpoints } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import type { Feature } from '../Feature';
import { listBalanceEntries } from './listBalanceEntries';

export function createLedgerFeature({ database }: Dependencies<'database'>): Feature {
  return {
    registerRoutes(server) {
      registerEndpoint(server, ledgerEndpoints.listBalanceEntries, ({ caller, query }) =>
        listBalanceEntries(database, caller.userId, query),
      );
    },
  };
}
