import { isBookingPaid } from '@escape-room/contract';
import type { Command } from 'commander';
import * as z from 'zod';
import { closeSlots } from '../../features/bookings/closeSlots';
import { openSlots, type SlotSelection } from '../../features/catalog/slotClosure';
import { CommandError } from '../../runCommand';
import { createArgumentParser, parseDateArgument } from '../argumentParsers';
import type { RunWithContext } from '../context';

type SlotOptions = Omit<SlotSelection, 'roomKey'>;

const parseTimeArgument = createArgumentParser(
  z.string().regex(/^([01]?\d|2[0-3]):[0-5]\d$/),
  'a 24-hour HH:MM time',
);

function addSlotCommand(program: Command, name: string): Command {
  return program
    .command(name)
    .argument('<room_key>')
    .requiredOption('--date <date>', "YYYY-MM-DD, in the venue's time zone", parseDateArgument)
    .option('--time <HH:MM>', 'one start time (default: the whole date)', parseTimeArgument)
    .addHelpText(
      'after',
      `\nExample:\n  npm run backoffice -- ${name} sotano --date 2027-03-06 --time 16:00`,
    );
}

export function registerCloseSlots(program: Command, runWithContext: RunWithContext): void {
  addSlotCommand(program, 'close-slots')
    .description('Close open slots, for maintenance or a telephone booking')
    .action((roomKey: string, options: SlotOptions) =>
      runWithContext(async (context) => {
        const { closedCount, conflictingBookings } = await closeSlots(context, {
          roomKey,
          ...options,
        });
        console.log(`Slots closed: ${closedCount}`);
        if (conflictingBookings.length === 0) return;
        const lines = conflictingBookings.map(
          ({ localStart, status, code }) =>
            `  ${localStart} ${isBookingPaid(status) ? 'booked' : 'held'} (booking ${code})`,
        );
        throw new CommandError(['Slots not closed:', ...lines].join('\n'));
      }),
    );
}

export function registerOpenSlots(program: Command, runWithContext: RunWithContext): void {
  addSlotCommand(program, 'open-slots')
    .description('Reopen slots that close-slots closed')
    .action((roomKey: string, options: SlotOptions) =>
      runWithContext(async (context) => {
        console.log(`Slots opened: ${await openSlots(context, { roomKey, ...options })}`);
      }),
    );
}
