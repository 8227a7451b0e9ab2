import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';

/** A button that starts a booking or a payment. Offline, it is disabled and states the reason. */
export function PayButton(
  buttonProps: Omit<ComponentProps<typeof Button>, 'isDisabled'>,
): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && <Banner icon={WifiOff} message={t('booking.offline')} />}
      <Button {...buttonProps} isDisabled={!isOnline} />
    </>
  );
}
