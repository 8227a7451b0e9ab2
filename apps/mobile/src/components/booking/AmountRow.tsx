import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface AmountRowProps {
  label: string;
  amountCents: number;
  isEmphasized?: boolean;
}

export function AmountRow({ label, amountCents, isEmphasized }: AmountRowProps): ReactElement {
  const color = isEmphasized ? 'text' : 'textMuted';
  return (
    <View accessible style={styles.row}>
      <Text color={color} isBold={isEmphasized} style={styles.label}>
        {label}
      </Text>
      <Text color={color} isBold={isEmphasized} isTabular>
        {formatMoney(amountCents, useLanguage())}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  label: { flex: 1 },
});
