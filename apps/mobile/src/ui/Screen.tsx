import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from './BackButton';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_TARGET, SCREEN_GUTTER, spacing } from './theme';
import { useRefreshControl } from './useRefreshControl';

interface ScreenProps {
  /** Without a title there is no header, and the content extends under the status bar. */
  title?: string;
  /** Defaults to true outside the tabs. */
  hasBackButton?: boolean;
  headerAction?: ReactNode;
  /** Pinned below the header. */
  banner?: ReactNode;
  /** Pinned above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false if the children scroll by themselves, as a list does. They then get no padding. */
  isScrollable?: boolean;
  /** Whether scrollable content has the gutter and a gap between its children. */
  isPadded?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  title,
  hasBackButton,
  headerAction,
  banner,
  footer,
  isScrollable = true,
  isPadded = true,
  onRefresh,
  scrollViewRef,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const isBackButtonShown = hasBackButton ?? !isTabScreen;
  const safeAreaPadding = {
    paddingTop: title === undefined ? 0 : insets.top,
    paddingBottom: isTabScreen ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && (
          <View style={[styles.header, !isBackButtonShown && styles.leadingHeader]}>
            {isBackButtonShown && <BackButton />}
            <Text
              role="heading"
              variant={isBackButtonShown ? 'title' : 'display'}
              isUppercase
              numberOfLines={2}
              style={isBackButtonShown ? styles.fill : styles.leadingTitle}
            >
              {title}
            </Text>
            {headerAction}
          </View>
        )}
        {banner}
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.content, isPadded && styles.paddedContent]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: {
    minHeight: MIN_TOUCH_TARGET + spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  // With a large font, headerAction wraps below the title.
  leadingHeader: { flexWrap: 'wrap', alignContent: 'center', paddingLeft: SCREEN_GUTTER },
  leadingTitle: { flexGrow: 1, flexShrink: 1 },
  content: { flexGrow: 1, paddingBottom: spacing.xl },
  paddedContent: { gap: spacing.lg, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
