import type { Dependencies } from '../dependencies';

type BackofficeContext = Dependencies<'database' | 'clock' | 'fileStorage'>;

/** Connects to the database, runs action, and disconnects. `--help` never calls it. */
export type RunWithContext = (
  action: (context: BackofficeContext) => Promise<void>,
) => Promise<void>;
