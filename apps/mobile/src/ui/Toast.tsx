import { SECOND_MS } from '@escape-room/contract';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createRequiredContext } from '../createRequiredContext';
import { Text } from './Text';
import { createThemedStyles, radius, SCREEN_GUTTER, spacing } from './theme';
import { useAnnouncement } from './useAnnouncement';

const TOAST_DURATION_MS = 5 * SECOND_MS;
/** Clears the tab bar, or a footer with one button. */
const TOAST_BOTTOM_OFFSET = 84;

const [ToastContext, useToast] = createRequiredContext<(message: string) => void>('ToastContext');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // An object, so that repeating a message restarts its timeout.
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timeout = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      <View
        aria-live="polite"
        style={[styles.region, { bottom: insets.bottom + TOAST_BOTTOM_OFFSET }]}
      >
        {toast && (
          <View style={styles.toast}>
            <Text variant="small" color="background">
              {toast.message}
            </Text>
          </View>
        )}
      </View>
    </ToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  region: {
    position: 'absolute',
    left: SCREEN_GUTTER,
    right: SCREEN_GUTTER,
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
  },
}));
