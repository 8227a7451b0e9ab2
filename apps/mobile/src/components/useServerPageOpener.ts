import { useApiUrl } from '../api/apiContext';
import { useDeviceServices } from '../device/useDeviceServices';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { useToast } from '../ui/Toast';

export type ServerPage = 'terms' | 'privacy' | 'withdrawal' | 'contact';

/** Returns a function that opens one of the operator's pages outside the app. */
export function useServerPageOpener(): (page: ServerPage) => void {
  const apiUrl = useApiUrl();
  const { linkOpener } = useDeviceServices();
  const showToast = useToast();
  const translateError = useErrorTranslator();
  return (page) => {
    linkOpener.openUrl(`${apiUrl}/${page}`).catch((error) => showToast(translateError(error)));
  };
}
