import type { Group } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRemindMembers } from '../../api/groups';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { Text } from '../../ui/Text';
import { useInviteSharing } from './useInviteSharing';

export function RemindButton({
  group,
  currentTime,
}: {
  group: Group;
  currentTime: Date;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const reminder = useRemindMembers();
  const shareInvite = useInviteSharing(group);
  const [result, setResult] = useState<'sent' | 'noMembers' | null>(null);
  const { id, nextReminderAt, unpaidMemberCount, venue } = group;
  const isRateLimited = nextReminderAt !== null && currentTime < new Date(nextReminderAt);

  function handlePress(): void {
    // A reminder without recipients would only use up the hourly limit.
    if (unpaidMemberCount === 0) setResult('noMembers');
    else reminder.mutate({ params: { id } }, { onSuccess: () => setResult('sent') });
  }

  return (
    <>
      <ErrorBanner error={reminder.error} />
      <Button
        variant="secondary"
        icon={BellRing}
        label={t('groups.remind')}
        isLoading={reminder.isPending}
        isDisabled={isRateLimited}
        onPress={handlePress}
      />
      {isRateLimited && (
        <Text variant="small" color="textMuted" align="center">
          {t('groups.nextReminder', {
            time: formatDateTime(nextReminderAt, venue.timeZone, language, 'time'),
          })}
        </Text>
      )}
      {result && (
        <ConfirmationDialog
          isVisible
          icon={BellRing}
          title={t(`groups.reminderResults.${result}.title`)}
          message={t(`groups.reminderResults.${result}.message`)}
          confirmLabel={t('groups.shareLink')}
          cancelLabel={t('common.notNow')}
          // iOS dismisses a share sheet together with the modal that presents it.
          onConfirm={() => shareInvite().then(() => setResult(null))}
          onCancel={() => setResult(null)}
        />
      )}
    </>
  );
}
