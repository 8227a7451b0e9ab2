import { DAY_MS } from '@escape-room/contract';
import type { FastifyInstance } from 'fastify';
import type { AppDependencies } from './dependencies';
import { createAccountDeletionFeature } from './features/accountDeletion/feature';
import { createBookingsFeature } from './features/bookings/feature';
import { createTicketsFeature } from './features/bookings/tickets/feature';
import { createCatalogFeature } from './features/catalog/feature';
import { createCheckInsFeature } from './features/checkIns/feature';
import type { Feature } from './features/Feature';
import { createHealthFeature } from './features/health/feature';
import { createLedgerFeature } from './features/ledger/feature';
import { createLegalFeature } from './features/legal/feature';
import { createOpenApiFeature } from './features/openApi/feature';
import { createPaymentReturnFeature } from './features/paymentReturn/feature';
import { createNotificationsFeature } from './features/notifications/feature';
import { createReviewsFeature } from './features/reviews/feature';
import { createSlotAlertsFeature } from './features/slotAlerts/feature';
import { createUsersFeature } from './features/users/feature';
import { createTokenAuthenticator } from './features/users/sessions';
import { registerAccessControl } from './http/accessControl';
import { createHttpServer } from './http/createHttpServer';
import { registerStaticFiles } from './http/staticFiles';
import { createJobRunner, type JobRunner } from './jobs/createJobRunner';
import { resolvePackagePath } from './packagePath';

const FEATURE_FACTORIES: ((dependencies: AppDependencies) => Feature)[] = [
  // Periodic jobs run in this order in JobRunner.runAllJobs.
  createHealthFeature,
  createOpenApiFeature,
  createLegalFeature,
  createPaymentReturnFeature,
  createCatalogFeature,
  createUsersFeature,
  createReviewsFeature,
  createNotificationsFeature,
  createLedgerFeature,
  createBookingsFeature,
  createCheckInsFeature,
  createTicketsFeature,
  createSlotAlertsFeature,
  createAccountDeletionFeature,
];

export interface App {
  server: FastifyInstance;
  jobRunner: JobRunner;
}

/** configureServer adds the entry point's hooks, which run before access control on every route. */
export async function createApp(
  dependencies: AppDependencies,
  configureServer: (server: FastifyInstance) => unknown,
): Promise<App> {
  const server = createHttpServer(dependencies);
  await configureServer(server);
  registerAccessControl(server, dependencies, createTokenAuthenticator(dependencies));
  registerStaticFiles(server, {
    root: resolvePackagePath('assets/public'),
    prefix: '/assets/',
    maxAge: DAY_MS,
  });

  const features = FEATURE_FACTORIES.map((createFeature) => createFeature(dependencies));
  for (const feature of features) feature.registerRoutes?.(server);
  const jobRunner = createJobRunner(
    dependencies,
    features.flatMap((feature) => feature.jobHandlers ?? []),
    features.flatMap((feature) => feature.periodicJobs ?? []),
  );
  return { server, jobRunner };
}
