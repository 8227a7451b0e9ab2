import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type ColorName } from './theme';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For the system font variants only: the display font has a single weight. */
  isBold?: boolean;
  isUppercase?: boolean;
  /** Gives every digit the same width, for times, countdowns and columns of amounts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  isBold,
  isUppercase,
  isTabular,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        isBold && styles.bold,
        isUppercase && styles.uppercase,
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  bold: { fontWeight: '600' },
  uppercase: { textTransform: 'uppercase', letterSpacing: 0.4 },
  tabular: { fontVariant: ['tabular-nums'] },
});
