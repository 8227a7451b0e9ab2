import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { RowLabel, rowStyles } from './RowLabel';
import { useTheme } from './theme';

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
        {...thumbColors}
      />
    </View>
  );
}

const styles = StyleSheet.create({ labelTarget: { flex: 1 } });
