import { addMilliseconds, DAY_MS, HOLD_DURATION_MS, HOUR_MS } from '@escape-room/contract';
import { splitIntoBatches } from '../../../splitIntoBatches';
import type { PaymentDependencies } from './PaymentDependencies';
import { PAYMENT_REFERENCE_COLUMNS } from './recordCharges';
import { synchronizePayments } from './synchronizePayment';

const RECONCILIATION_BATCH_SIZE = 25;
const MAX_RECONCILIATION_COUNT_PER_RUN = 250;
const MAX_RECONCILIATION_INTERVAL_MS = 14 * DAY_MS;
/** Payments up to this age go first, so a backlog of old ones never delays a confirmation. */
const RECENT_PAYMENT_AGE_MS = HOUR_MS;
/** A chargeback can arrive months after its charge. */
const RECONCILIATION_PERIOD_MS = 180 * DAY_MS;

/** A payment is due on every run while its checkout is open; afterwards the interval doubles. */
function calculateNextReconciliationTime(createdAt: Date, currentTime: Date): Date | null {
  const ageMs = currentTime.getTime() - createdAt.getTime();
  if (ageMs >= RECONCILIATION_PERIOD_MS) return null;
  const intervalMs = Math.min(
    Math.max(ageMs - HOLD_DURATION_MS, 0),
    MAX_RECONCILIATION_INTERVAL_MS,
  );
  return addMilliseconds(currentTime, intervalMs);
}

/** Finds the approvals and refunds whose webhook was lost. */
export async function reconcilePayments(dependencies: PaymentDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const currentTime = clock.getCurrentTime();
  const schedulePayment = (id: string, nextReconciliationAt: Date | null): Promise<unknown> =>
    database.updateTable('payments').set({ nextReconciliationAt }).where('id', '=', id).execute();

  const payments = await database
    .selectFrom('payments')
    .select([...PAYMENT_REFERENCE_COLUMNS, 'createdAt'])
    .where('nextReconciliationAt', '<=', currentTime)
    .orderBy((expression) =>
      expression('createdAt', '<', addMilliseconds(currentTime, -RECENT_PAYMENT_AGE_MS)),
    )
    .orderBy('nextReconciliationAt')
    .limit(MAX_RECONCILIATION_COUNT_PER_RUN)
    .execute();
  for (const batch of splitIntoBatches(payments, RECONCILIATION_BATCH_SIZE)) {
    const failedPaymentIds = await synchronizePayments(dependencies, batch);
    // Scheduled after its lookup, so that a crash cannot postpone it. A failed payment stays due,
    // behind every other due payment.
    for (const { id, createdAt } of batch) {
      const nextTime = calculateNextReconciliationTime(createdAt, currentTime);
      await schedulePayment(id, failedPaymentIds.includes(id) ? currentTime : nextTime);
    }
    if (failedPaymentIds.length === batch.length) return;
  }
}
