import { batchCalls } from '../../../database/batchedQuery';
import { definePreparedQuery } from '../../../database/preparedQuery';
import type { Checkout } from '../../../services/PaymentProvider';

type PaymentCheckout = Checkout & { id: string };

// Rows are locked in the order of $1, which is sorted so that concurrent batches cannot deadlock.
const updateCheckouts = definePreparedQuery<
  [paymentIds: string[], providerRefs: string[], checkoutUrls: string[]],
  PaymentCheckout
>(
  'update_checkouts',
  `UPDATE payments
   SET provider_ref = coalesce(provider_ref, new_provider_ref),
     checkout_url = coalesce(checkout_url, new_checkout_url)
   FROM unnest((SELECT $1::uuid[]), (SELECT $2::text[]), (SELECT $3::text[]))
       AS checkouts (payment_id, new_provider_ref, new_checkout_url),
     LATERAL (SELECT id FROM payments WHERE id = payment_id FOR NO KEY UPDATE) AS locked
   WHERE payments.id = locked.id RETURNING payments.id, provider_ref, checkout_url`,
);

/** The first checkout is kept, so concurrent requests with one key return the same URL. */
export const saveCheckout = batchCalls<PaymentCheckout, Checkout | undefined>(
  async (database, checkouts) => {
    const sortedCheckouts = checkouts.toSorted((left, right) => (left.id < right.id ? -1 : 1));
    const rows = await updateCheckouts(
      database,
      sortedCheckouts.map(({ id }) => id),
      sortedCheckouts.map(({ providerRef }) => providerRef),
      sortedCheckouts.map(({ checkoutUrl }) => checkoutUrl),
    );
    return checkouts.map(({ id }) => rows.find((row) => row.id === id));
  },
);
