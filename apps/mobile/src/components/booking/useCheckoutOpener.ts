import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { useMainNavigation, type MainParamList } from '../../navigation/routes';
import { useToast } from '../../ui/Toast';

/** Offline it only shows a message: a browser would cache the failed import of Checkout's chunk. */
export function useCheckoutOpener(): (params: MainParamList['Checkout']) => void {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  return (params) => {
    if (isOnline) navigation.navigate('Checkout', params);
    else showToast(t('booking.offline'));
  };
}
