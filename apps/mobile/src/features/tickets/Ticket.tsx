import { isBookingPaid, type Booking } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getBookingStatus } from '../../components/booking/currentStatus';
import { formatCountdown } from '../../components/booking/formatCountdown';
import { RoomPhoto } from '../../components/RoomPhoto';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { BookingStatusBadge } from './BookingStatusBadge';
import { QrCode } from './QrCode';
import { TicketFrame } from './TicketFrame';

const PHOTO_SIZE = 56;

function TicketField({ label, value }: { label: string; value: string | number }): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="textMuted" isUppercase>
        {label}
      </Text>
      <Text variant="title" isUppercase>
        {value}
      </Text>
    </View>
  );
}

export function Ticket({
  booking,
  currentTime,
}: {
  booking: Booking;
  currentTime: Date;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { room, venue, startsAt, code, qrPayload, holdUntil } = booking;
  const status = getBookingStatus(booking, currentTime);
  const isPending = status === 'pending_payment';
  // A game with a result has ended, even while its booking awaits the finish photo.
  const gameStatus = booking.gameResult ? 'completed' : status;

  const header = (
    <>
      <View style={styles.room}>
        <RoomPhoto url={room.thumbnailUrl} style={styles.photo} />
        <View style={styles.roomText}>
          <Text role="heading" aria-level={2} variant="title" isUppercase numberOfLines={2}>
            {room.name}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {venue.name}
          </Text>
        </View>
      </View>
      <View style={styles.fields}>
        <TicketField
          label={t('tickets.date')}
          value={formatDateTime(startsAt, venue.timeZone, language, 'shortDate')}
        />
        <TicketField
          label={t('tickets.time')}
          value={formatDateTime(startsAt, venue.timeZone, language, 'time')}
        />
        <TicketField label={t('booking.players')} value={booking.players} />
      </View>
    </>
  );

  return (
    <TicketFrame header={header}>
      {qrPayload !== null && gameStatus !== 'completed' && (
        <QrCode payload={qrPayload} accessibilityLabel={t('tickets.qrCode', { code })} />
      )}
      {isPending && holdUntil !== null && (
        <Text role="timer" variant="display" align="center" isTabular>
          {t('booking.timeLeft', { countdown: formatCountdown(holdUntil, currentTime) })}
        </Text>
      )}
      <View style={styles.status}>
        {(isBookingPaid(status) || status === 'cancelled') && (
          <Text selectable variant="display" style={styles.code}>
            {code}
          </Text>
        )}
        <View>
          <BookingStatusBadge status={status} />
        </View>
      </View>
      <Text variant="small" color="textMuted" align="center">
        {t(
          `tickets.statusHints.${isPending && booking.groupId !== null ? 'pendingGroup' : gameStatus}`,
        )}
      </Text>
    </TicketFrame>
  );
}

const styles = StyleSheet.create({
  room: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: PHOTO_SIZE, aspectRatio: 1 },
  roomText: { flex: 1 },
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  code: { letterSpacing: 2 },
});
