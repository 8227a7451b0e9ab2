import { catalogEndpoints, DAY_MS } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import type { Feature } from '../Feature';
import { extendSlots } from './extendSlots';
import { getRoom } from './getRoom';
import { listCities } from './listCities';
import { listOpenDates } from './listOpenDates';
import { listSlots } from './listSlots';
import { registerPhotoRoute } from './photoRoute';
import { registerSavedRoomRoutes } from './savedRoomRoutes';
import { searchRooms } from './searchRooms';

/** 07:00 UTC is 04:00 in Argentina. */
const EXTEND_SLOTS_CRON_PATTERN = '0 7 * * *';

export function createCatalogFeature(
  dependencies: Dependencies<'database' | 'config' | 'clock' | 'fileStorage'>,
): Feature {
  return {
    registerRoutes(server) {
      registerEndpoint(server, catalogEndpoints.listCities, async () => ({
        items: await listCities(dependencies.database),
        nextCursor: null,
      }));
      registerEndpoint(server, catalogEndpoints.searchRooms, ({ query, caller }) =>
        searchRooms(dependencies, query, caller?.userId),
      );
      registerEndpoint(server, catalogEndpoints.getRoom, ({ params }) =>
        getRoom(dependencies, params.id),
      );
      registerEndpoint(server, catalogEndpoints.listOpenDates, ({ params }) =>
        listOpenDates(dependencies, params.id),
      );
      registerEndpoint(server, catalogEndpoints.listSlots, ({ params, query }) =>
        listSlots(dependencies, params.id, query.date),
      );
      registerPhotoRoute(server, dependencies.fileStorage);
      registerSavedRoomRoutes(server, dependencies);
    },
    periodicJobs: [
      {
        name: 'extend_slots',
        cronPattern: EXTEND_SLOTS_CRON_PATTERN,
        backfillPeriodMs: DAY_MS,
        runJob: () => extendSlots(dependencies),
      },
    ],
  };
}
