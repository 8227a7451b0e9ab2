import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppFrame } from '../../ui/AppFrame';
import { QueuedModal } from '../../ui/QueuedModal';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SCREEN_GUTTER, spacing, typography, useTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';

const ICON_TO_WINDOW_HEIGHT_RATIO = 0.15;
const TITLE_FONT_SIZE = 2 * typography.display.fontSize;

interface FullScreenMessageProps {
  color: 'success' | 'accent' | 'danger' | 'textMuted';
  icon: LucideIcon;
  title: string;
  message: string;
  actions: ReactNode;
  /** Called for Android's back button and the Escape key. */
  onClose: () => void;
  children?: ReactNode;
}

/** Render it in the dark color scheme, in which every color is light enough for onAccent text. */
export function FullScreenMessage({
  color,
  icon: Glyph,
  title,
  message,
  actions,
  onClose,
  children,
}: FullScreenMessageProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useAnnouncement(`${title}. ${message}`);

  return (
    <QueuedModal aria-label={title} onRequestClose={() => onClose()}>
      <AppFrame>
        <StatusBar barStyle="dark-content" />
        <Screen isScrollable={false} footer={actions}>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            style={{ backgroundColor: colors[color] }}
            contentContainerStyle={[styles.content, { paddingTop: insets.top + spacing.lg }]}
          >
            <View aria-hidden style={styles.icon}>
              <Glyph size={height * ICON_TO_WINDOW_HEIGHT_RATIO} color={colors.onAccent} />
            </View>
            <Text
              role="heading"
              variant="display"
              color="onAccent"
              align="center"
              isUppercase
              maxFontSizeMultiplier={1}
              style={styles.title}
            >
              {title}
            </Text>
            <Text variant="heading" color="onAccent" align="center">
              {message}
            </Text>
            {children}
          </ScrollView>
        </Screen>
      </AppFrame>
    </QueuedModal>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: SCREEN_GUTTER },
  icon: { alignSelf: 'center' },
  title: { fontSize: TITLE_FONT_SIZE, lineHeight: TITLE_FONT_SIZE + spacing.xs },
});
