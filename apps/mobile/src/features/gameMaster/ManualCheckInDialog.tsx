import type { CheckInResult, GameMasterBooking } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCheckIn } from '../../api/gameMaster';
import { Banner } from '../../ui/Banner';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { Divider } from '../../ui/Divider';
import { useToast } from '../../ui/Toast';
import { BookingSummary } from './BookingSummary';
import { useResultTranslator } from './useResultTranslator';

interface ManualCheckInDialogProps {
  booking: GameMasterBooking;
  onClose: () => void;
}

export function ManualCheckInDialog({ booking, onClose }: ManualCheckInDialogProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const translateResult = useResultTranslator();
  const { data: result, error, isPending, mutate } = useCheckIn();

  function handleResult({ checkInStatus }: CheckInResult): void {
    if (checkInStatus !== 'checked_in') return;
    showToast(t('gameMaster.manualCheckIn.success', { name: booking.bookerName ?? booking.code }));
    onClose();
  }

  return (
    <ConfirmationDialog
      isVisible
      title={t('gameMaster.manualCheckIn.title')}
      message={t('gameMaster.manualCheckIn.message')}
      confirmLabel={t('gameMaster.manualCheckIn.action')}
      cancelLabel={t('common.back')}
      isLoading={isPending}
      error={error}
      onConfirm={() => mutate({ body: { bookingId: booking.id } }, { onSuccess: handleResult })}
      onCancel={onClose}
    >
      <Divider />
      <BookingSummary booking={booking} />
      {result && result.checkInStatus !== 'checked_in' && (
        <Banner tone="danger" {...translateResult(result)} />
      )}
    </ConfirmationDialog>
  );
}
