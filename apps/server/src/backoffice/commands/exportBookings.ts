import type { Command } from 'commander';
import { exportBookings, type ExportOptions } from '../../features/bookings/exportBookings';
import { parseDateArgument } from '../argumentParsers';
import type { RunWithContext } from '../context';

const HELP_TEXT = `
Amounts are in pesos:
  refunded           the part of the total that went back to its payers
  payable            what is owed to the venue
  provider_refunded  refunds and chargebacks made at the payment provider

Example (--silent keeps npm's own output out of the file):
  npm run --silent backoffice -- export-bookings la-llave --from 2027-03-01 --to 2027-03-31 --decimal-comma > marzo.csv`;

export function registerExportBookings(program: Command, runWithContext: RunWithContext): void {
  program
    .command('export-bookings')
    .description(
      "Write a venue's bookings, with the amount owed for each, as CSV on standard output",
    )
    .argument('<venue_key>')
    .requiredOption(
      '--from <date>',
      "first start date, as YYYY-MM-DD in the venue's time zone",
      parseDateArgument,
    )
    .requiredOption('--to <date>', 'last start date, inclusive', parseDateArgument)
    .option(
      '--decimal-comma',
      'write 12500,50 and separate columns with ";", for Excel with Argentine settings',
    )
    .addHelpText('after', HELP_TEXT)
    .action((venueKey: string, options: ExportOptions) =>
      runWithContext(async ({ database }) => {
        process.stdout.write(await exportBookings(database, venueKey, options));
      }),
    );
}
