import type { Command } from 'commander';
import { grantGameMaster, revokeGameMaster } from '../../features/checkIns/gameMasterPermissions';
import type { RunWithContext } from '../context';

function addPermissionCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .argument('<email>', 'of an existing account')
    .argument('<venue_key>')
    .addHelpText(
      'after',
      `\nExample:\n  npm run backoffice -- ${name} martin@example.com llave-maestra`,
    );
}

export function registerGrantGameMaster(program: Command, runWithContext: RunWithContext): void {
  addPermissionCommand(program, 'grant-game-master')
    .description("Allow an account to list and check in a venue's bookings")
    .action((email: string, venueKey: string) =>
      runWithContext(async ({ database }) => {
        const hasChanged = await grantGameMaster(database, email, venueKey);
        console.log(`${email} is ${hasChanged ? 'now' : 'already'} a Game Master of ${venueKey}.`);
      }),
    );
}

export function registerRevokeGameMaster(program: Command, runWithContext: RunWithContext): void {
  addPermissionCommand(program, 'revoke-game-master')
    .description("Remove an account's Game Master permission for a venue, with immediate effect")
    .action((email: string, venueKey: string) =>
      runWithContext(async ({ database }) => {
        const hasChanged = await revokeGameMaster(database, email, venueKey);
        console.log(
          `${email} ${hasChanged ? 'is no longer' : 'was not'} a Game Master of ${venueKey}.`,
        );
      }),
    );
}
