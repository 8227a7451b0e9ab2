import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { RowLabel, rowStyles } from './RowLabel';
import { createThemedStyles, iconSize, radius, stateStyles } from './theme';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  errorMessage?: string;
  onChange: (isChecked: boolean) => void;
}

export function Checkbox({
  label,
  isChecked,
  errorMessage,
  onChange,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  const isInvalid = errorMessage !== undefined;
  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        style={({ pressed }) => [rowStyles.row, pressed && stateStyles.pressed]}
      >
        <View style={[styles.box, isInvalid && styles.invalidBox, isChecked && styles.checkedBox]}>
          {isChecked && <Icon icon={Check} size="sm" color="onAccent" />}
        </View>
        <RowLabel label={label} />
      </Pressable>
      {isInvalid && <FieldError message={errorMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: iconSize.lg,
    height: iconSize.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radius.control / 2,
  },
  invalidBox: { borderColor: colors.danger },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
