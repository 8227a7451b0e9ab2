import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { useToast } from './Toast';

/** For the failure of an action that has no ErrorBanner. A modal covers the toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const translateError = useErrorTranslator();
  return (error) => showToast(translateError(error));
}
