import type { Logger } from 'pino';

/**
 * Processes rows in order. A failure is logged and does not stop the rest, so one row cannot block
 * a periodic job; its next run retries that row.
 */
export async function processDueRows(
  logger: Logger,
  operationName: string,
  rows: { id: string }[],
  processRow: (id: string) => Promise<void>,
): Promise<void> {
  for (const { id } of rows) {
    await processRow(id).catch((error: unknown) =>
      logger.error({ err: error, id }, `${operationName} failed`),
    );
  }
}
