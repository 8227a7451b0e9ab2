import type { LucideIcon } from 'lucide-react-native';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  stateStyles,
  useTheme,
  type ColorName,
} from './theme';

const LABEL_COLOR_BY_VARIANT = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'danger',
  text: 'text',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  /** If it returns a promise, the button is loading and ignores presses until that settles. */
  onPress: () => unknown;
  variant?: keyof typeof LABEL_COLOR_BY_VARIANT;
  icon?: LucideIcon;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces label for screen readers, where label is ambiguous without its surroundings. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export interface ButtonAction {
  label: string;
  onPress: () => unknown;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  // The ref blocks a second press that arrives before the state has been rendered.
  const isAwaitingRef = useRef(false);
  const [isAwaiting, setIsAwaiting] = useState(false);
  const isBusy = isLoading || isAwaiting;
  const labelColor = LABEL_COLOR_BY_VARIANT[variant];

  function updateIsAwaiting(nextValue: boolean): void {
    isAwaitingRef.current = nextValue;
    setIsAwaiting(nextValue);
  }

  function handlePress(): void {
    if (isAwaitingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    updateIsAwaiting(true);
    void result.finally(() => updateIsAwaiting(false));
  }

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.button,
        styles[variant],
        pressed && stateStyles.pressed,
        isDisabled && !isBusy && stateStyles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={labelColor} />}
      <Text isBold color={labelColor} align="center" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.dangerSurface },
  text: { paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
