import BellOff from 'lucide-react-native/icons/bell-off';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../api/profile';
import { useDeviceServices } from '../device/useDeviceServices';
import { usePermission } from '../device/usePermission';
import { Banner } from '../ui/Banner';
import { PushPermissionDialog } from './PushPermissionDialog';

/** Renders only if the account's contact channel is push and this phone does not permit it. */
export function PushPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { linkOpener } = useDeviceServices();
  const { contactChannel } = useProfile();
  const { status } = usePermission('push');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  if (contactChannel !== 'push' || !status || status === 'granted') return null;

  const action =
    status === 'denied'
      ? { label: t('common.openSettings'), onPress: () => linkOpener.openSettings?.() }
      : { label: t('inbox.push.turnOn'), onPress: () => setIsDialogVisible(true) };
  return (
    <>
      <Banner icon={BellOff} message={t('inbox.push.off')} action={action} />
      {isDialogVisible && <PushPermissionDialog onClose={() => setIsDialogVisible(false)} />}
    </>
  );
}
