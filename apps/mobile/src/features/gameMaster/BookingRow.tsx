import { calculateCheckInOpeningTime, type GameMasterBooking } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { BookingSummary } from './BookingSummary';
import type { Upload } from './createUploadQueue';
import { FinishPhotoButton } from './FinishPhotoButton';
import { GameResultButton } from './GameResultButton';
import { UploadStatus } from './UploadStatus';

const BADGE_PROPS_BY_STATUS = {
  confirmed: { tone: 'accent' },
  checked_in: { tone: 'success', icon: Check },
  completed: { tone: 'neutral', icon: Flag },
} as const;

interface BookingRowProps {
  booking: GameMasterBooking;
  upload: Upload | undefined;
  currentTime: Date;
  isVenueShown: boolean;
  onCheckIn: () => void;
  onEditGameResult: () => void;
}

export function BookingRow({
  booking,
  upload,
  currentTime,
  isVenueShown,
  onCheckIn,
  onEditGameResult,
}: BookingRowProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { startsAt, venue } = booking;
  // Today's list contains paid bookings only.
  const status = booking.status as keyof typeof BADGE_PROPS_BY_STATUS;

  function renderAction(): ReactElement {
    if (upload) return <UploadStatus key={booking.id} upload={upload} />;
    if (status !== 'confirmed') return <FinishPhotoButton key={booking.id} booking={booking} />;
    const openingTime = calculateCheckInOpeningTime(new Date(startsAt));
    return currentTime < openingTime ? (
      <Text variant="small" color="textMuted">
        {t('gameMaster.results.wrong_time.message', {
          time: formatDateTime(openingTime, venue.timeZone, language, 'time'),
        })}
      </Text>
    ) : (
      <Button
        variant="secondary"
        icon={UserRoundCheck}
        label={t('gameMaster.manualCheckIn.action')}
        onPress={onCheckIn}
      />
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="display" isTabular>
          {formatDateTime(startsAt, venue.timeZone, language, 'time')}
        </Text>
        <Text variant="small" color="textMuted" numberOfLines={1} style={styles.venue}>
          {isVenueShown && venue.name}
        </Text>
        <View>
          <Badge label={t(`gameMaster.statuses.${status}`)} {...BADGE_PROPS_BY_STATUS[status]} />
        </View>
      </View>
      <BookingSummary booking={booking} />
      <View style={styles.action}>
        {status !== 'confirmed' && (
          <GameResultButton gameResult={booking.gameResult} onPress={onEditGameResult} />
        )}
        {renderAction()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, paddingBottom: spacing.lg },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  venue: { flex: 1 },
  action: { gap: spacing.sm, marginTop: spacing.sm },
});
