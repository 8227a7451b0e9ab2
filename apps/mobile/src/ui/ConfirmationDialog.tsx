import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { IconCircle } from './IconCircle';
import { ModalOverlay } from './ModalOverlay';
import { Text } from './Text';
import { spacing } from './theme';

interface ConfirmationDialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  icon?: LucideIcon;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** While true, the dialog cannot be dismissed. */
  isLoading?: boolean;
  /** The failure of the confirmed action. */
  error?: Error | null;
  onConfirm: () => unknown;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmationDialog({
  isVisible,
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error = null,
  onConfirm,
  onCancel,
  children,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const align = icon ? 'center' : undefined;

  function handleClose(): void {
    if (!isLoading) onCancel();
  }

  return (
    <ModalOverlay
      isVisible={isVisible}
      accessibilityLabel={title}
      position="center"
      onClose={handleClose}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        {icon && <IconCircle icon={icon} tone={isDestructive ? 'danger' : 'accent'} />}
        <View style={styles.group}>
          <Text role="heading" aria-level={2} variant="title" align={align}>
            {title}
          </Text>
          {message !== undefined && (
            <Text color="textMuted" align={align}>
              {message}
            </Text>
          )}
        </View>
        {children}
        <ErrorBanner error={error} />
        <View style={styles.group}>
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            variant="text"
            label={cancelLabel ?? t('common.cancel')}
            isDisabled={isLoading}
            onPress={onCancel}
          />
        </View>
      </ScrollView>
    </ModalOverlay>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.xl, paddingBottom: spacing.lg },
  group: { gap: spacing.sm },
});
