import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, radius, SCREEN_GUTTER, spacing } from '../../ui/theme';

/** A fixed height, so that no control moves under the finger when an option adds rows. */
const SNAP_POINTS = [740];

function Backdrop(backdropProps: BottomSheetBackdropProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={1}
        accessible={false}
        accessibilityRole={null}
        style={[backdropProps.style, styles.backdrop]}
      />
    </View>
  );
}

/** The library's background and handle are announced as sliders, in English. */
function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={[style, useStyles().background]} />;
}

function Header(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const sheet = useBottomSheet();
  return (
    <View>
      <View style={styles.dragIndicator} />
      <View style={styles.header}>
        <Text role="heading" variant="title" isUppercase style={styles.fill}>
          {t('checkout.title')}
        </Text>
        <IconButton icon={X} accessibilityLabel={t('common.close')} onPress={() => sheet.close()} />
      </View>
    </View>
  );
}

export function CheckoutSheet({
  onClose,
  children,
}: {
  onClose: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <GestureHandlerRootView
      role="dialog"
      aria-modal
      aria-label={t('checkout.title')}
      onAccessibilityEscape={onClose}
      style={styles.fill}
    >
      <BottomSheet
        snapPoints={SNAP_POINTS}
        topInset={insets.top + spacing.sm}
        enableDynamicSizing={false}
        enablePanDownToClose
        // Over-drag pads the sheet below the window, so a browser could scroll its header away.
        overDragResistanceFactor={0}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Header}
        onClose={onClose}
      >
        {children}
      </BottomSheet>
    </GestureHandlerRootView>
  );
}

export function CheckoutSheetContent({
  footer,
  children,
}: {
  footer?: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom }]}>
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        {children}
      </BottomSheetScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    borderWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: 0,
    borderColor: colors.border,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  dragIndicator: {
    alignSelf: 'center',
    width: spacing.xxl,
    height: spacing.xs,
    marginTop: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.controlBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SCREEN_GUTTER,
    paddingRight: spacing.xs,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
