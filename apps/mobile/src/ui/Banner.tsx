import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { radius, spacing, toneColors, useTheme, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

const ICON_BY_TONE = { neutral: Info, accent: Info, success: CircleCheck, danger: CircleAlert };

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ButtonAction;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  title,
  tone = 'neutral',
  icon,
  action,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[background] }, style]}
    >
      <Icon icon={icon ?? ICON_BY_TONE[tone]} color={foreground} />
      <View style={styles.text}>
        {title !== undefined && (
          <Text variant="small" isBold>
            {title}
          </Text>
        )}
        <Text variant="small">{message}</Text>
      </View>
      {action && <Button variant="text" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', marginHorizontal: -spacing.xs },
});
