import type { BalanceEntry } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { formatAccountDate } from '../../i18n/formatAccountDate';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { iconSize, spacing, stateStyles } from '../../ui/theme';

export function BalanceEntryRow({ entry }: { entry: BalanceEntry }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const { amountCents, bookingId, groupId } = entry;
  const description = entry.roomName ?? entry.reason;
  const isCredit = amountCents > 0;

  function openSource(): void {
    if (bookingId !== null) navigation.navigate('BookingDetail', { bookingId });
    else if (groupId !== null) navigation.navigate('GroupPayment', { groupId });
  }

  const content = (
    <>
      <View style={styles.text}>
        <Text>{t(`profile.balance.sources.${entry.sourceType}`)}</Text>
        {description !== null && (
          <Text variant="small" color="textMuted" numberOfLines={3}>
            {description}
          </Text>
        )}
      </View>
      <View style={styles.amount}>
        <Text isBold isTabular align="right" color={isCredit ? 'success' : 'text'}>
          {`${isCredit ? '+' : '−'}${formatMoney(Math.abs(amountCents), language)}`}
        </Text>
        <Text variant="small" color="textMuted" align="right">
          {formatAccountDate(entry.createdAt, language)}
        </Text>
      </View>
    </>
  );

  if (bookingId === null && groupId === null)
    return <View style={[styles.row, styles.staticRow]}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={openSource}
      style={({ pressed }) => [styles.row, pressed && stateStyles.pressed]}
    >
      {content}
      <Icon icon={ChevronRight} size="sm" color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
  staticRow: { paddingRight: iconSize.sm + spacing.sm },
  text: { flex: 1 },
  amount: { alignSelf: 'flex-start', maxWidth: '65%' },
});
