import { formatMoney } from '@escape-room/i18n';
import type { Command } from 'commander';
import * as z from 'zod';
import { adjustBalance } from '../../features/ledger/adjustBalance';
import { createArgumentParser, parseEmailArgument, parseReasonArgument } from '../argumentParsers';
import type { RunWithContext } from '../context';

/** Keeps a balance far below Number.MAX_SAFE_INTEGER. */
const MAX_ADJUSTMENT_CENTS = 100_000_000_000;

const COMMANDS = [
  { name: 'credit-balance', sign: 1, description: "Add to a player's balance, and notify them" },
  {
    name: 'debit-balance',
    sign: -1,
    description: "Subtract from a player's balance, for money returned outside the app",
  },
];

const parseAmountArgument = createArgumentParser(
  z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(1).max(MAX_ADJUSTMENT_CENTS)),
  `a whole number of cents from 1 to ${MAX_ADJUSTMENT_CENTS}, without separators`,
);

export function registerBalanceAdjustments(program: Command, runWithContext: RunWithContext): void {
  for (const { name, sign, description } of COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument('<email>', "the player's account", parseEmailArgument)
      .requiredOption(
        '--amount-cents <n>',
        'the amount in cents: 150000 is 1,500 pesos',
        parseAmountArgument,
      )
      .requiredOption(
        '--reason <text>',
        "shown in the player's balance history",
        parseReasonArgument,
      )
      .addHelpText(
        'after',
        `\nExample:\n  npm run backoffice -- ${name} ana@example.com --amount-cents 150000 --reason "Reintegro"`,
      )
      .action((email: string, { amountCents, reason }: { amountCents: number; reason: string }) =>
        runWithContext(async (context) => {
          const balanceCents = await adjustBalance(context, email, sign * amountCents, reason);
          console.log(`Balance of ${email}: ${formatMoney(balanceCents, 'en')}`);
        }),
      );
  }
}
