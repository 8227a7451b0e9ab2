import { slotAlertEndpoints } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createJobHandler, CRON_EVERY_HOUR } from '../../jobs/job';
import { announceSlotReleaseJob } from '../catalog/slotRelease';
import type { Feature } from '../Feature';
import { addSlotAlert } from './addSlotAlert';
import { notifySubscribers } from './notifySubscribers';
import { deleteExpiredSlotAlerts, listSlotAlerts, removeSlotAlert } from './queries';

export function createSlotAlertsFeature(
  dependencies: Dependencies<'database' | 'config' | 'clock'>,
): Feature {
  return {
    registerRoutes(server) {
      registerEndpoint(server, slotAlertEndpoints.listSlotAlerts, ({ caller, query }) =>
        listSlotAlerts(dependencies, caller.userId, query),
      );
      registerEndpoint(server, slotAlertEndpoints.addSlotAlert, ({ caller, params }) =>
        addSlotAlert(dependencies, caller.userId, params),
      );
      registerEndpoint(server, slotAlertEndpoints.removeSlotAlert, ({ caller, params }) =>
        removeSlotAlert(dependencies.database, caller.userId, params),
      );
    },
    jobHandlers: [
      createJobHandler(announceSlotReleaseJob, (release) =>
        notifySubscribers(dependencies, release),
      ),
    ],
    periodicJobs: [
      {
        name: 'delete_expired_slot_alerts',
        cronPattern: CRON_EVERY_HOUR,
        runJob: () => deleteExpiredSlotAlerts(dependencies),
      },
    ],
  };
}
