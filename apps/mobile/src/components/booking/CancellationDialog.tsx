import type { Booking } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCancelBooking } from '../../api/bookings';
import { useUserId } from '../../session/sessionContext';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { AmountRow } from './AmountRow';

interface CancellationDialogProps {
  booking: Booking;
  onClose: () => void;
}

export function CancellationDialog({ booking, onClose }: CancellationDialogProps): ReactElement {
  const { t } = useTranslation();
  const userId = useUserId();
  const cancellation = useCancelBooking();
  const { id, payers, groupId, status } = booking;
  const subject = groupId !== null && status === 'pending_payment' ? 'group' : 'booking';
  const hasRefunds = payers.length > 0;

  return (
    <ConfirmationDialog
      isVisible
      isDestructive
      title={t(`booking.cancellation.${subject}.title`)}
      message={t(`booking.cancellation.${hasRefunds ? 'withRefunds' : 'withoutRefunds'}`)}
      confirmLabel={t(`booking.cancellation.${subject}.confirm`)}
      cancelLabel={t(`booking.cancellation.${subject}.keep`)}
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate({ params: { id } }, { onSuccess: onClose })}
      onCancel={onClose}
    >
      {hasRefunds && (
        <View>
          {payers.map((payer) => (
            <AmountRow
              key={payer.userId}
              isEmphasized
              label={
                payer.userId === userId
                  ? t('booking.you')
                  : (payer.firstName ?? t('booking.deletedUser'))
              }
              amountCents={payer.amountCents}
            />
          ))}
        </View>
      )}
    </ConfirmationDialog>
  );
}
