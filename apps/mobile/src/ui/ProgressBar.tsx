import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type ColorName } from './theme';

interface ProgressBarProps {
  value: number;
  max: number;
  accessibilityLabel: string;
  color?: ColorName;
}

export function ProgressBar({
  value,
  max,
  accessibilityLabel,
  color = 'accent',
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View
        style={[styles.bar, { width: `${(100 * value) / max}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, borderRadius: radius.full, overflow: 'hidden' },
});
