import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { RowLabel, rowStyles } from './RowLabel';
import { MIN_TOUCH_TARGET, spacing, useTheme } from './theme';

interface SwitchRowProps {
  label: string;
  description?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  label,
  description,
  isOn,
  isDisabled,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  // react-native-web applies thumbColor to the off state only.
  const thumbColors = { thumbColor: colors.switchThumb, activeThumbColor: colors.switchThumb };
  return (
    <View style={rowStyles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!isOn)}
        style={[rowStyles.row, styles.labelTarget]}
      >
        <RowLabel label={label} description={description} />
      </Pressable>
      <Switch
        aria-label={label}
        value={isOn}
        disabled={isDisabled}
        onValueChange={onChange}
        trackColor={{ false: colors.controlBorder, true: colors.accent }}
        style={styles.switch}
        {...thumbColors}
      />
    </View>
  );
}

// The switch is smaller than MIN_TOUCH_TARGET, so the label's target extends behind it.
const styles = StyleSheet.create({
  labelTarget: { flex: 1, paddingRight: MIN_TOUCH_TARGET + spacing.lg },
  switch: { position: 'absolute', right: 0, alignSelf: 'center' },
});
