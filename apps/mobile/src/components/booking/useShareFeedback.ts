import { useTranslation } from 'react-i18next';
import type { ShareResult } from '../../device/DeviceServices';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useToast } from '../../ui/Toast';

/** Returns a function that reports a failed share, or one that showed no share sheet. */
export function useShareFeedback(): (pendingResult: Promise<ShareResult>) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const translateError = useErrorTranslator();
  return async (pendingResult) => {
    try {
      const result = await pendingResult;
      if (result === 'copied' || result === 'downloaded') showToast(t(`booking.share.${result}`));
    } catch (error) {
      showToast(translateError(error));
    }
  };
}
