import type { Dependencies } from '../../dependencies';
import { CRON_EVERY_MINUTE } from '../../jobs/job';
import type { Feature } from '../Feature';
import { expireHolds } from './expireHolds';
import { warnOrganisers } from './groups/warnOrganisers';
import { registerGroupRoutes } from './groups/routes';
import type { PaymentDependencies } from './payments/PaymentDependencies';
import { reconcilePayments } from './payments/reconcilePayments';
import { registerPaymentRoutes } from './payments/routes';
import { registerBookingRoutes } from './routes';

export function createBookingsFeature(
  dependencies: PaymentDependencies & Dependencies<'pool'>,
): Feature {
  return {
    registerRoutes(server) {
      registerBookingRoutes(server, dependencies);
      registerPaymentRoutes(server, dependencies);
      registerGroupRoutes(server, dependencies);
    },
    periodicJobs: Object.entries({
      expire_holds: expireHolds,
      reconcile_payments: reconcilePayments,
      warn_organisers: warnOrganisers,
    }).map(([name, runJob]) => ({
      name,
      cronPattern: CRON_EVERY_MINUTE,
      runJob: () => runJob(dependencies),
    })),
  };
}
