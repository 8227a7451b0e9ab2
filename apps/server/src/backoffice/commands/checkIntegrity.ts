import type { Command } from 'commander';
import { checkIntegrity } from '../../features/bookings/checkIntegrity';
import { CommandError } from '../../runCommand';
import type { RunWithContext } from '../context';

export function registerCheckIntegrity(program: Command, runWithContext: RunWithContext): void {
  program
    .command('check-integrity')
    .description(
      'Verify that no slot is booked twice and that balances, bookings and shares add up',
    )
    .addHelpText('after', '\nExample:\n  npm run backoffice -- check-integrity')
    .action(() =>
      runWithContext(async ({ database }) => {
        const violations = await checkIntegrity(database);
        if (violations.length > 0) {
          throw new CommandError([...violations, `Violations: ${violations.length}`].join('\n'));
        }
        console.log('All invariants hold.');
      }),
    );
}
