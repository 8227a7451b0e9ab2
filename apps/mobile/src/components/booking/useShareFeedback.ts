import { useTranslation } from 'react-i18next';
import type { ShareResult } from '../../device/DeviceServices';
import { useToast } from '../../ui/Toast';
import { useErrorToast } from '../../ui/useErrorToast';

/** Returns a function that reports a failed share, or one that showed no share sheet. */
export function useShareFeedback(): (pendingResult: Promise<ShareResult>) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  return async (pendingResult) => {
    try {
      const result = await pendingResult;
      if (result === 'copied' || result === 'downloaded') showToast(t(`booking.share.${result}`));
    } catch (error) {
      showErrorToast(error);
    }
  };
}
