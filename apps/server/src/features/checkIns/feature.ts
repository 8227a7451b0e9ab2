import { gameMasterEndpoints } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { CRON_EVERY_MINUTE } from '../../jobs/job';
import type { Feature } from '../Feature';
import { checkInBooking } from './checkInBooking';
import { completeOverdueBookings } from './completeBooking';
import { registerFinishPhotoRoutes } from './finishPhotoRoutes';
import { listTodayBookings } from './queries';
import { saveGameResult } from './saveGameResult';

export function createCheckInsFeature(
  dependencies: Dependencies<'database' | 'config' | 'clock' | 'fileStorage' | 'logger'>,
): Feature {
  return {
    registerRoutes(server) {
      registerEndpoint(server, gameMasterEndpoints.listTodayBookings, ({ caller, query }) =>
        listTodayBookings(dependencies, caller.gmVenueIds, query),
      );
      registerEndpoint(server, gameMasterEndpoints.checkIn, ({ caller, body, idempotentRequest }) =>
        checkInBooking(dependencies, caller, body, idempotentRequest),
      );
      registerEndpoint(server, gameMasterEndpoints.saveGameResult, ({ caller, params, body }) =>
        saveGameResult(dependencies, caller, params.id, body),
      );
      registerFinishPhotoRoutes(server, dependencies);
    },
    periodicJobs: [
      {
        name: 'complete_overdue_bookings',
        cronPattern: CRON_EVERY_MINUTE,
        runJob: () => completeOverdueBookings(dependencies),
      },
    ],
  };
}
