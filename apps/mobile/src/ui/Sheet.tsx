import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';
import { SCREEN_GUTTER, spacing } from './theme';

interface SheetProps {
  isVisible: boolean;
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet without gestures, which keeps Reanimated out of the first load. */
export function Sheet({ isVisible, title, footer, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalOverlay
      isVisible={isVisible}
      accessibilityLabel={title}
      position="bottom"
      onClose={onClose}
    >
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" isUppercase style={styles.title}>
          {title}
        </Text>
        <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.content}>{footer}</View> : null}
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: spacing.lg },
});
