import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from './ConfirmationDialog';

interface DiscardConfirmationProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function DiscardConfirmation({
  onConfirm,
  onCancel,
}: DiscardConfirmationProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationDialog
      isVisible
      isDestructive
      title={t('common.discardChanges.title')}
      message={t('common.discardChanges.message')}
      confirmLabel={t('common.discardChanges.confirm')}
      cancelLabel={t('common.discardChanges.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
