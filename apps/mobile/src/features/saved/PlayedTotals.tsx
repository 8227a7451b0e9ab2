import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGameTotalsQuery } from '../../api/bookings';
import { formatGameDuration } from '../../components/booking/gameResult';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

function Figure({ value, label }: { value: string | number; label: string }): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <Text variant="display" isTabular>
        {value}
      </Text>
      <Text variant="small" color="textMuted" align="center">
        {label}
      </Text>
    </View>
  );
}

/** Renders nothing until the player has a game result. */
export function PlayedTotals(): ReactElement | null {
  const { t } = useTranslation();
  const { data: totals } = useGameTotalsQuery();
  if (!totals || totals.resultCount === 0) return null;
  const { resultCount, escapeCount, bestDurationSeconds } = totals;
  return (
    <>
      <View style={styles.totals}>
        <Figure value={resultCount} label={t('gameResults.totals.resultCount')} />
        <Figure value={escapeCount} label={t('gameResults.totals.escapeCount')} />
        {bestDurationSeconds !== null && (
          <Figure
            value={formatGameDuration(bestDurationSeconds)}
            label={t('gameResults.totals.bestDuration')}
          />
        )}
      </View>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, paddingVertical: spacing.lg },
  figure: { flexGrow: 1, minWidth: '30%', alignItems: 'center' },
});
