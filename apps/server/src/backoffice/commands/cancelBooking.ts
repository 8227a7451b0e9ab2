import { formatMoney } from '@escape-room/i18n';
import type { Command } from 'commander';
import { cancelBookingByCode } from '../../features/bookings/cancelBookingByCode';
import { sumAmounts } from '../../features/bookings/contributions';
import { parseReasonArgument } from '../argumentParsers';
import type { RunWithContext } from '../context';

export function registerCancelBooking(program: Command, runWithContext: RunWithContext): void {
  program
    .command('cancel-booking')
    .description(
      'Cancel a booking at any time; refund every payer to their balance and notify them',
    )
    .argument('<code>', 'the booking code', (text) => text.trim().toUpperCase())
    .requiredOption('--reason <text>', 'stored with the booking', parseReasonArgument)
    .addHelpText(
      'after',
      '\nExample:\n  npm run backoffice -- cancel-booking K7M2QX9A --reason "Corte de luz"',
    )
    .action((code: string, { reason }: { reason: string }) =>
      runWithContext(async (context) => {
        const refunds = await cancelBookingByCode(context, code, reason);
        console.log(
          `Booking ${code} cancelled. Refunded: ${formatMoney(sumAmounts(refunds), 'en')}. Payers: ${refunds.length}.`,
        );
      }),
    );
}
