import {
  addMilliseconds,
  HOUR_MS,
  VENUE_DAY_START_HOUR,
  type GameMasterBooking,
} from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import type { Upload } from './createUploadQueue';
import { UploadStatus } from './UploadStatus';

interface PanelHeaderProps {
  bookings: GameMasterBooking[];
  uploads: readonly Upload[];
}

/** Shows the uploads that have no row, then the list's date: a cached list can be of a past day. */
export function PanelHeader({ bookings, uploads }: PanelHeaderProps): ReactElement {
  const language = useLanguage();
  const [firstBooking] = bookings;
  const unlistedUploads = uploads.filter(
    ({ bookingId }) => !bookings.some(({ id }) => id === bookingId),
  );
  return (
    <View style={styles.header}>
      {unlistedUploads.map((upload) => (
        <View key={upload.bookingId}>
          <Text variant="title" isUppercase numberOfLines={2}>
            {upload.roomName}
          </Text>
          <Text variant="small" color="textMuted" style={styles.uploadDate}>
            {formatDateTime(upload.startsAt, upload.timeZone, language, 'shortDateTime')}
          </Text>
          <UploadStatus upload={upload} />
        </View>
      ))}
      {firstBooking && (
        <Text variant="small" color="textMuted" isBold isUppercase>
          {formatDateTime(
            addMilliseconds(new Date(firstBooking.startsAt), -VENUE_DAY_START_HOUR * HOUR_MS),
            firstBooking.venue.timeZone,
            language,
            'longDate',
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xl, paddingTop: spacing.sm },
  uploadDate: { marginBottom: spacing.sm },
});
