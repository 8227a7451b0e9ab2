import {
  calculateCancellationDeadline,
  canCancelBooking,
  type Booking,
  type Slot,
} from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApiError } from '../../api/ApiError';
import { useRescheduleBooking } from '../../api/bookings';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner } from '../../ui/Banner';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';

interface RescheduleDialogProps {
  booking: Booking;
  targetSlot: Slot;
  currentTime: Date;
  onClose: () => void;
}

export function RescheduleDialog({
  booking: { id, status, startsAt, groupId, venue },
  targetSlot,
  currentTime,
  onClose,
}: RescheduleDialogProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { mutate, isPending, error } = useRescheduleBooking();
  const nextDeadline = calculateCancellationDeadline(
    new Date(targetSlot.startsAt),
    venue.cancellationCutoffHours,
  );
  const isFinal = !canCancelBooking(status, nextDeadline, currentTime);

  function formatInstant(instant: Date | string): string {
    return formatDateTime(instant, venue.timeZone, language, 'shortDateTime');
  }

  function handleError({ code }: ApiError): void {
    if (code !== 'slot_unavailable') return;
    showToast(t('errors.codes.slot_unavailable'));
    onClose();
  }

  return (
    <ConfirmationDialog
      isVisible
      title={t('reschedule.confirmationTitle')}
      confirmLabel={t('reschedule.confirm')}
      cancelLabel={t('reschedule.keep')}
      isLoading={isPending}
      error={error}
      onConfirm={() =>
        mutate({ params: { id }, body: { slotId: targetSlot.id } }, { onError: handleError })
      }
      onCancel={onClose}
    >
      <View>
        <Text variant="small" color="textMuted">
          {t('reschedule.previousTime')}
        </Text>
        <Text color="textMuted" style={styles.previousTime}>
          {formatInstant(startsAt)}
        </Text>
      </View>
      <View>
        <Text variant="small" color="textMuted">
          {t('reschedule.newTime')}
        </Text>
        <Text variant="display" color="accentText" isUppercase>
          {formatInstant(targetSlot.startsAt)}
        </Text>
      </View>
      {isFinal && (
        <Banner
          tone="danger"
          icon={TriangleAlert}
          title={t('reschedule.finalTitle')}
          message={t('reschedule.finalMessage')}
        />
      )}
      <Text variant="small" color="textMuted">
        {t(groupId ? 'reschedule.unchangedForGroup' : 'reschedule.unchanged')}
        {!isFinal && ` ${t('reschedule.nextDeadline', { deadline: formatInstant(nextDeadline) })}`}
      </Text>
    </ConfirmationDialog>
  );
}

const styles = StyleSheet.create({ previousTime: { textDecorationLine: 'line-through' } });
