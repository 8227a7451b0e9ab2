import { reviewEndpoints } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createJobHandler } from '../../jobs/job';
import type { Feature } from '../Feature';
import { hideAuthor, listHiddenAuthors, unhideAuthor } from './hiddenAuthors';
import { listReviews } from './listReviews';
import { reportReview, sendReviewReport, sendReviewReportJob } from './reportReview';
import { saveReview } from './saveReview';

export function createReviewsFeature(
  dependencies: Dependencies<'database' | 'pool' | 'clock' | 'config' | 'mailSender'>,
): Feature {
  const { database } = dependencies;
  return {
    registerRoutes(server) {
      registerEndpoint(server, reviewEndpoints.listReviews, ({ caller, params, query }) =>
        listReviews(database, caller?.userId, params.id, query),
      );
      registerEndpoint(server, reviewEndpoints.saveReview, ({ caller, params, body }) =>
        saveReview(dependencies, caller.userId, params.id, body),
      );
      registerEndpoint(server, reviewEndpoints.reportReview, ({ caller, params }) =>
        reportReview(dependencies, caller.userId, params.id),
      );
      registerEndpoint(server, reviewEndpoints.listHiddenAuthors, ({ caller }) =>
        listHiddenAuthors(database, caller.userId),
      );
      registerEndpoint(server, reviewEndpoints.hideAuthor, ({ caller, body }) =>
        hideAuthor(dependencies, caller.userId, body.reviewId),
      );
      registerEndpoint(server, reviewEndpoints.unhideAuthor, ({ caller, params }) =>
        unhideAuthor(database, caller.userId, params.id),
      );
    },
    jobHandlers: [
      createJobHandler(sendReviewReportJob, ({ reviewId }) =>
        sendReviewReport(dependencies, reviewId),
      ),
    ],
  };
}
