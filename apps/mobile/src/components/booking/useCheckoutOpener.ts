import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../api/useIsOnline';
import { useMainNavigation, type MainParamList } from '../../navigation/routes';
import { useToast } from '../../ui/Toast';

/** Shows a toast instead while offline: a browser caches a failed import of Checkout's chunk. */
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
