import type { Booking } from '@escape-room/contract';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  formatGameDuration,
  getOutcome,
  ICON_BY_OUTCOME,
} from '../../components/booking/gameResult';
import { useShareFeedback } from '../../components/booking/useShareFeedback';
import { useDeviceServices } from '../../device/useDeviceServices';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { FinishPhoto } from './FinishPhoto';

/** The game result and the finish photo, whichever exist, with one button that shares them. */
export function GameRecap({ booking }: { booking: Booking }): ReactElement | null {
  const { gameResult, finishPhotoUpdatedAt, room, venue } = booking;
  const { t } = useTranslation();
  const { shareSheet } = useDeviceServices();
  const reportShareResult = useShareFeedback();

  function renderPhoto(resultMessage?: string): ReactElement | null {
    if (finishPhotoUpdatedAt === null) return null;
    return (
      <FinishPhoto
        booking={booking}
        updatedAt={finishPhotoUpdatedAt}
        resultMessage={resultMessage}
      />
    );
  }

  if (!gameResult) return renderPhoto();
  const outcome = getOutcome(gameResult);
  const duration = formatGameDuration(gameResult.durationSeconds);
  const color = gameResult.hasEscaped ? 'success' : 'textMuted';
  const message = t(`gameResults.${outcome}.shareMessage`, {
    roomName: room.name,
    venueName: venue.name,
    duration,
  });
  return (
    <View style={styles.recap}>
      <View style={styles.result}>
        <Icon icon={ICON_BY_OUTCOME[outcome]} size="lg" color={color} />
        <Text role="heading" aria-level={2} variant="display" isUppercase style={styles.headline}>
          {t(`gameResults.${outcome}.headline`)}
        </Text>
        <Text variant="display" color={color} isTabular>
          {duration}
        </Text>
      </View>
      {renderPhoto(message) ?? (
        <Button
          variant="secondary"
          icon={Share}
          label={t('gameResults.share')}
          onPress={() => reportShareResult(shareSheet.shareText(message))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  recap: { gap: spacing.sm },
  result: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  headline: { flexGrow: 1, flexShrink: 1 },
});
