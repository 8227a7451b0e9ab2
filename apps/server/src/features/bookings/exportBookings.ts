import { isBookingPaid, type BookingStatus } from '@escape-room/contract';
import Papa from 'papaparse';
import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/preparedQuery';
import { CommandError } from '../../runCommand';
import { getVenueIdByKey } from '../catalog/getVenueIdByKey';
import { buildUserNameSql, ROOM_AND_VENUE_JOINS_SQL } from './queries';
import { isBookingClosed } from './transitions';

export interface ExportOptions {
  from: string;
  to: string;
  decimalComma?: boolean;
}

interface ExportRow {
  code: string;
  roomName: string;
  localStart: string;
  bookerName: string | null;
  players: number;
  status: BookingStatus;
  totalCents: number;
  contributedCents: number;
  providerRefundedCents: number;
  /** The provider refunds of charges that paid the booking, except those after a balance credit. */
  reversedCents: number;
}

const HEADER = [
  'code',
  'room',
  'start',
  'booker',
  'players',
  'status',
  'total',
  'refunded',
  'payable',
  'provider_refunded',
];
/** Without it, Excel decodes the file as Windows-1252. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Excel splits cells by its regional settings, so a cell can also start inside a value. */
const FORMULA_START_PATTERN = /(^|[,;\t\r\n])(?=["\s]*[=+\-@])/g;

const selectExportRows = definePreparedQuery<
  [venueId: string, from: string, to: string],
  ExportRow
>(
  'select_exported_bookings',
  `SELECT code, rooms.name AS room_name, players, status, total_cents, provider_refunds.*,
     to_char(starts_at AT TIME ZONE time_zone, 'YYYY-MM-DD HH24:MI') AS local_start,
     ${buildUserNameSql('bookings.user_id')} AS booker_name,
     (SELECT coalesce(sum(amount_cents), 0)::bigint FROM booking_contributions
       WHERE booking_id = bookings.id) AS contributed_cents
   FROM bookings ${ROOM_AND_VENUE_JOINS_SQL}
   CROSS JOIN LATERAL (
     SELECT coalesce(sum(refunded_cents), 0)::bigint AS provider_refunded_cents,
       coalesce(sum(coalesce(charges.amount_cents - credits.amount_cents, refunded_cents))
         FILTER (WHERE is_applied), 0)::bigint AS reversed_cents
     FROM payments
     JOIN provider_charges charges ON payment_id = payments.id AND refunded_cents > 0
     LEFT JOIN balance_entries credits ON source_type = 'charge' AND source_id = charges.id
     WHERE payments.booking_id = bookings.id
   ) AS provider_refunds
   WHERE venues.id = $1 AND starts_at >= $2::date::timestamp AT TIME ZONE time_zone
     AND starts_at < ($3::date + 1)::timestamp AT TIME ZONE time_zone
   ORDER BY starts_at, rooms.name, created_at, code`,
);

function escapeFormulae(text: string): string {
  return text.replace(FORMULA_START_PATTERN, "$1'");
}

function convertExportRow(row: ExportRow, decimalSeparator: string): unknown[] {
  const refundedCents =
    row.reversedCents + (isBookingClosed(row.status) ? row.contributedCents : 0);
  const payableCents = isBookingPaid(row.status) ? row.totalCents - refundedCents : 0;
  const amounts = [row.totalCents, refundedCents, payableCents, row.providerRefundedCents].map(
    (amountCents) => (amountCents / 100).toFixed(2).replace('.', decimalSeparator),
  );
  return [
    row.code,
    escapeFormulae(row.roomName),
    row.localStart,
    escapeFormulae(row.bookerName ?? ''),
    row.players,
    row.status,
    ...amounts,
  ];
}

/** Returns, as CSV, the venue's bookings that start between the two dates, inclusive. */
export async function exportBookings(
  database: Database,
  venueKey: string,
  { from, to, decimalComma }: ExportOptions,
): Promise<string> {
  if (to < from) throw new CommandError(`--to must not precede --from (${from}); received ${to}.`);
  const rows = await selectExportRows(
    database,
    await getVenueIdByKey(database, venueKey),
    from,
    to,
  );
  const csv = Papa.unparse(
    [HEADER, ...rows.map((row) => convertExportRow(row, decimalComma ? ',' : '.'))],
    {
      delimiter: decimalComma ? ';' : ',',
    },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
