import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../device/usePermission';
import { PermissionDialog } from './PermissionDialog';

export function PushPermissionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { requestPermission } = usePermission('push');
  return (
    <PermissionDialog
      isVisible
      icon={BellRing}
      title={t('inbox.push.title')}
      message={t('inbox.push.explanation')}
      onConfirm={() => requestPermission().finally(onClose)}
      onCancel={onClose}
    />
  );
}
