/** A failure that the operator can correct; it is printed without a stack trace. */
export class CommandError extends Error {}

/** Runs an entry point, and exits with status 1 if it fails. */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof CommandError ? error.message : error);
    // Open connections would keep the process alive; the callback runs once stderr is flushed.
    process.stderr.write('', () => process.exit(1));
  }
}
