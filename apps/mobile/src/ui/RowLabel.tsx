import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, spacing, type ColorName } from './theme';

interface RowLabelProps {
  label: string;
  description?: string;
  color?: ColorName;
}

/** The text part of a row that has a control at one end. */
export function RowLabel({ label, description, color }: RowLabelProps): ReactElement {
  return (
    <View style={rowStyles.label}>
      <Text color={color}>{label}</Text>
      {description !== undefined && (
        <Text variant="small" color="textMuted">
          {description}
        </Text>
      )}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_TARGET + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1, paddingVertical: spacing.sm },
});
