import type { Group } from '@escape-room/contract';
import { formatDateTime, formatMoney } from '@escape-room/i18n';
import { useTranslation } from 'react-i18next';
import { useShareFeedback } from '../../components/booking/useShareFeedback';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useLanguage } from '../../i18n/useLanguage';

export function useInviteSharing(group: Group): () => Promise<void> {
  const { t } = useTranslation();
  const language = useLanguage();
  const { shareSheet } = useDeviceServices();
  const reportShareResult = useShareFeedback();
  const { timeZone } = group.venue;
  return () => {
    const text = t('groups.inviteText', {
      roomName: group.room.name,
      startsAt: formatDateTime(group.startsAt, timeZone, language, 'longDateTime'),
      amount: formatMoney(group.shareAmountCents, language),
      deadline: formatDateTime(group.deadline, timeZone, language, 'longDateTime'),
    });
    return reportShareResult(shareSheet.shareText(`${text}\n${group.inviteUrl}`));
  };
}
