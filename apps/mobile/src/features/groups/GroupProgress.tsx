import type { Invite } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CountdownBadge } from '../../components/booking/CountdownBadge';
import { useLanguage } from '../../i18n/useLanguage';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function GroupProgress({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { status, paidShareCount, shareCount, deadline, venue } = invite;
  const isOpen = status === 'open';
  const label = t('booking.paidShares', { paidShareCount, shareCount });
  return (
    <View style={styles.progress}>
      <View style={styles.header}>
        <Text aria-live="polite" variant="display" isUppercase>
          {label}
        </Text>
        {isOpen && <CountdownBadge endsAt={deadline} />}
      </View>
      <ProgressBar
        value={paidShareCount}
        max={shareCount}
        accessibilityLabel={label}
        color={isOpen ? 'accent' : 'success'}
      />
      {isOpen && (
        <Text variant="small" color="textMuted">
          {t('booking.payBy', {
            deadline: formatDateTime(deadline, venue.timeZone, language, 'longDateTime'),
          })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
