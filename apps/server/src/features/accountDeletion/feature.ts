import { userEndpoints } from '@escape-room/contract';
import type { Dependencies } from '../../dependencies';
import { registerEndpoint } from '../../http/registerEndpoint';
import { createJobHandler, CRON_EVERY_HOUR } from '../../jobs/job';
import type { Feature } from '../Feature';
import { deleteAccountJob } from '../users/deleteAccountJob';
import { eraseAccount, eraseAccountJob, erasePendingAccounts } from './eraseAccount';
import { sendErasureMail, sendErasureMailJob } from './erasureMail';
import { requestDeletion } from './requestDeletion';

export function createAccountDeletionFeature(
  dependencies: Dependencies<
    'database' | 'clock' | 'config' | 'logger' | 'fileStorage' | 'mailSender'
  >,
): Feature {
  return {
    registerRoutes(server) {
      registerEndpoint(server, userEndpoints.deleteAccount, ({ caller }) =>
        requestDeletion(dependencies, caller.userId),
      );
    },
    jobHandlers: [
      createJobHandler(deleteAccountJob, async ({ userId }) => {
        await requestDeletion(dependencies, userId);
      }),
      createJobHandler(eraseAccountJob, ({ userId }) => eraseAccount(dependencies, userId)),
      createJobHandler(sendErasureMailJob, ({ encryptedRecipient }) =>
        sendErasureMail(dependencies, encryptedRecipient),
      ),
    ],
    periodicJobs: [
      {
        name: 'erase_pending_accounts',
        cronPattern: CRON_EVERY_HOUR,
        runJob: () => erasePendingAccounts(dependencies),
      },
    ],
  };
}
