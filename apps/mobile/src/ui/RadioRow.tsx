import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { RowLabel, rowStyles } from './RowLabel';
import { createThemedStyles, iconSize, radius, stateStyles } from './theme';

interface RadioRowProps {
  label: string;
  description?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Needs a parent with the radiogroup role. */
export function RadioRow({
  label,
  description,
  isSelected,
  isDisabled,
  onPress,
}: RadioRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyles.row, pressed && stateStyles.pressed]}
    >
      <RowLabel label={label} description={description} color={isDisabled ? 'textMuted' : 'text'} />
      <View
        style={[styles.ring, isSelected && styles.selectedRing, isDisabled && stateStyles.disabled]}
      />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    width: iconSize.lg,
    height: iconSize.lg,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    borderRadius: radius.full,
  },
  selectedRing: { borderWidth: 7, borderColor: colors.accent, backgroundColor: colors.onAccent },
}));
