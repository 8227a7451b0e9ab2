import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueuedModal } from './QueuedModal';
import { createThemedStyles, MAX_COLUMN_WIDTH, radius, spacing } from './theme';

// react-native-web withholds the dialog role and the focus trap until its animation has ended.
const ANIMATION_TYPE = Platform.OS === 'web' ? 'none' : 'fade';
const MAX_DIALOG_WIDTH = 400;

interface ModalOverlayProps {
  isVisible: boolean;
  accessibilityLabel: string;
  position: 'center' | 'bottom';
  /** Called for a tap on the scrim, Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

/** The scrim and the panel that ConfirmationDialog and Sheet share. */
export function ModalOverlay({
  isVisible,
  accessibilityLabel,
  position,
  onClose,
  children,
}: ModalOverlayProps): ReactElement | null {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;
  const isCentered = position === 'center';
  const safeAreaStyle = isCentered
    ? { marginBottom: insets.bottom + spacing.xl }
    : { paddingBottom: insets.bottom };

  return (
    <QueuedModal
      animationType={ANIMATION_TYPE}
      aria-label={accessibilityLabel}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isCentered && styles.centeredOverlay]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={(event) => {
            // Suppresses the click that a browser would send to the control under the scrim.
            event.preventDefault();
            onClose();
          }}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            styles[position],
            { marginTop: insets.top + spacing.xl },
            safeAreaStyle,
          ]}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  centeredOverlay: { justifyContent: 'center', paddingHorizontal: spacing.lg },
  panel: {
    width: '100%',
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  center: { maxWidth: MAX_DIALOG_WIDTH, borderRadius: radius.sheet },
  bottom: {
    maxWidth: MAX_COLUMN_WIDTH,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
}));
