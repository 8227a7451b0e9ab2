import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { IconButton } from './IconButton';
import { RowLabel, rowStyles } from './RowLabel';
import { Text } from './Text';
import { spacing } from './theme';

const BASE_LABEL_WIDTH = 120;

interface StepperProps {
  label: string;
  description?: string;
  value: number;
  min: number;
  max: number;
  /** Replaces the number, for a value such as 0 that means "any". */
  valueText?: string;
  isDisabled?: boolean;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  description,
  value,
  min,
  max,
  valueText,
  isDisabled = false,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View role="group" aria-label={label} style={[rowStyles.row, styles.stepper]}>
      <View style={[styles.label, { flexBasis: BASE_LABEL_WIDTH * fontScale }]}>
        <RowLabel label={label} description={description} />
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={Minus}
          variant="outlined"
          accessibilityLabel={t('common.decrease', { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text aria-live="polite" isBold isTabular align="center" style={styles.value}>
          {valueText ?? value}
        </Text>
        <IconButton
          icon={Plus}
          variant="outlined"
          accessibilityLabel={t('common.increase', { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With a large font, the controls wrap below the label.
  stepper: { flexWrap: 'wrap', alignContent: 'center', rowGap: 0 },
  label: { flexDirection: 'row', flexGrow: 1, flexShrink: 1 },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginRight: -spacing.xs,
  },
  value: { minWidth: spacing.xxl },
});
