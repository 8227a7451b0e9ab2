import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './Icon';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  stateStyles,
  type ColorName,
} from './theme';

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  /** `overlay` stays legible on a photo. */
  variant?: 'plain' | 'outlined' | 'overlay';
  color?: ColorName;
  isFilled?: boolean;
  /** Makes it a toggle, with the checkbox role. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = variant === 'overlay' ? 'onScrim' : 'text',
  isFilled,
  isChecked,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      <View style={[styles.circle, styles[variant]]}>
        <Icon
          icon={icon}
          size={variant === 'plain' ? 'lg' : 'md'}
          color={color}
          isFilled={isFilled}
        />
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { width: MIN_TOUCH_TARGET, height: MIN_TOUCH_TARGET, padding: spacing.xs },
  circle: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  plain: {},
  outlined: { borderWidth: 1, borderColor: colors.controlBorder },
  overlay: { backgroundColor: colors.scrim },
}));
