import { useApiUrl } from '../api/apiContext';
import { useDeviceServices } from '../device/useDeviceServices';
import { useErrorToast } from '../ui/useErrorToast';

export type ServerPage = 'terms' | 'privacy' | 'withdrawal' | 'contact';

/** Returns a function that opens one of the operator's pages outside the app. */
export function useServerPageOpener(): (page: ServerPage) => void {
  const apiUrl = useApiUrl();
  const { linkOpener } = useDeviceServices();
  const showErrorToast = useErrorToast();
  return (page) => {
    linkOpener.openUrl(`${apiUrl}/${page}`).catch(showErrorToast);
  };
}
