import { idSchema } from '@escape-room/contract';
import type { Command } from 'commander';
import { setReviewHidden } from '../../features/reviews/setReviewHidden';
import { CommandError } from '../../runCommand';
import { createArgumentParser } from '../argumentParsers';
import type { RunWithContext } from '../context';

export function registerHideReview(program: Command, runWithContext: RunWithContext): void {
  program
    .command('hide-review')
    .description("Hide a review from everyone but its author, and remove it from the room's rating")
    .argument('<review_id>', 'the id in the report mail', createArgumentParser(idSchema, 'a UUID'))
    .option('--undo', 'show the review again')
    .addHelpText(
      'after',
      '\nExample:\n  npm run backoffice -- hide-review 3f2b8c1e-7a54-4d0b-9c36-5e1f0a8d2b47',
    )
    .action((reviewId: string, { undo = false }: { undo?: boolean }) =>
      runWithContext(async ({ database }) => {
        if (!(await setReviewHidden(database, reviewId, !undo))) {
          throw new CommandError(`No review has the id ${reviewId}.`);
        }
        console.log(`Review ${reviewId} is ${undo ? 'visible' : 'hidden'}.`);
      }),
    );
}
