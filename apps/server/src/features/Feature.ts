import type { FastifyInstance } from 'fastify';
import type { JobHandler, PeriodicJob } from '../jobs/job';

export interface Feature {
  registerRoutes?: (server: FastifyInstance) => void;
  jobHandlers?: JobHandler[];
  periodicJobs?: PeriodicJob[];
}
