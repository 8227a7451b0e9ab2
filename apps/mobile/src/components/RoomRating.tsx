import type { RoomSummary } from '@escape-room/contract';
import { formatDecimal } from '@escape-room/i18n';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing, typography } from '../ui/theme';

/** Renders nothing for a room without reviews. */
export function RoomRating({ room }: { room: RoomSummary }): ReactElement | null {
  const { t } = useTranslation();
  const rating = formatDecimal(room.ratingAvg, 1, useLanguage());
  if (room.ratingCount === 0) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t('room.rating', { rating, count: room.ratingCount })}
      style={styles.row}
    >
      <Icon icon={Star} size="sm" isFilled />
      <Text variant="small" isBold>
        {rating}
      </Text>
      <Text variant="small" color="textMuted">
        ({room.ratingCount})
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: typography.title.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
