import type { Dependencies } from '../../../dependencies';

/** What a use case needs if it can call the provider, as any read of an overdue booking does. */
export type PaymentDependencies = Dependencies<
  'database' | 'clock' | 'config' | 'logger' | 'paymentProvider'
>;
