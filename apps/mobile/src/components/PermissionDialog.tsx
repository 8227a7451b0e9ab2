import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../ui/ConfirmationDialog';

interface PermissionDialogProps {
  isVisible: boolean;
  icon: LucideIcon;
  title: string;
  message: string;
  /** Requests the permission. */
  onConfirm: () => unknown;
  onCancel: () => void;
}

/** Explains a permission before the system's own prompt. */
export function PermissionDialog(props: PermissionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      {...props}
      confirmLabel={t('common.continue')}
      cancelLabel={t('common.notNow')}
    />
  );
}
