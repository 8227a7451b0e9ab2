import type { Command } from 'commander';
import { registerHideReview } from './commands/hideReview';
import type { RunWithContext } from './context';

export const COMMAND_REGISTRATIONS: ((program: Command, runWithContext: RunWithContext) => void)[] =
  [registerHideReview];
