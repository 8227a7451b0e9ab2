import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { radius, spacing, toneColors, useTheme, type Tone } from './theme';

export function IconCircle({
  icon,
  tone = 'neutral',
}: {
  icon: LucideIcon;
  tone?: Tone;
}): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.circle, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} size="lg" color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignSelf: 'center', padding: spacing.lg + spacing.xs, borderRadius: radius.full },
});
