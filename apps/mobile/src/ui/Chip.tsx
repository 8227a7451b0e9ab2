import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, stateStyles } from './theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `button` is for a chip that opens a picker; `radio` needs a parent with the radiogroup role. */
  role?: 'checkbox' | 'radio' | 'button';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** The touch target includes a vertical margin, so wrapped rows of chips need only a columnGap. */
export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'checkbox',
  icon,
  trailingIcon,
  isDisabled,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="small" isBold color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minWidth: MIN_TOUCH_TARGET, maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: MIN_TOUCH_TARGET - 2 * spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  selectedChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
