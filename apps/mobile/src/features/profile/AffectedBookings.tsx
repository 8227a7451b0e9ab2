import type { Booking, Page } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PagedQueryResult } from '../../api/useApiQuery';
import { RoomPhoto } from '../../components/RoomPhoto';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useLanguage } from '../../i18n/useLanguage';
import { useUserId } from '../../session/sessionContext';
import { Banner } from '../../ui/Banner';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const PHOTO_SIZE = 64;

function AffectedBooking({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const userId = useUserId();
  const willBeCancelled = booking.status === 'pending_payment' && booking.userId === userId;
  return (
    <View style={styles.row}>
      <RoomPhoto url={booking.room.thumbnailUrl} style={styles.photo} />
      <View style={styles.text}>
        <Text isBold numberOfLines={2}>
          {booking.room.name}
        </Text>
        <Text variant="small" color="textMuted">
          {formatDateTime(booking.startsAt, booking.venue.timeZone, language, 'shortDateTime')}
        </Text>
        <Text variant="small" color={willBeCancelled ? 'textMuted' : 'danger'}>
          {t(willBeCancelled ? 'profile.deletion.unpaidBooking' : 'profile.deletion.paidBooking')}
        </Text>
      </View>
    </View>
  );
}

/** Lists what deleting the account does to each upcoming booking. */
export function AffectedBookings({
  query,
}: {
  query: PagedQueryResult<Page<Booking>>;
}): ReactElement {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const { data, error, refetch } = query;
  const page = data?.pages[0];

  if (error)
    return (
      <Banner
        tone="danger"
        message={translateError(error)}
        action={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  if (!page) {
    return (
      <SkeletonGroup>
        <Skeleton height={PHOTO_SIZE} />
      </SkeletonGroup>
    );
  }
  if (page.items.length === 0)
    return <Text color="textMuted">{t('profile.deletion.noBookings')}</Text>;
  return (
    <>
      {page.items.map((booking) => (
        <AffectedBooking key={booking.id} booking={booking} />
      ))}
      {page.nextCursor !== null && (
        <Text color="textMuted">{t('profile.deletion.moreBookings')}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  photo: { width: PHOTO_SIZE, aspectRatio: 1 },
  text: { flex: 1 },
});
