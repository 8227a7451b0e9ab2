import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { CancellationDialog } from '../../components/booking/CancellationDialog';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { Button } from '../../ui/Button';
import { useToast } from '../../ui/Toast';

export function CancelGroupButton({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const translateError = useErrorTranslator();
  const { data: booking, refetch } = useBookingQuery(bookingId);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  async function handlePress(): Promise<void> {
    // The dialog must list a share that was paid since the last poll.
    const { error } = await refetch();
    if (error) showToast(translateError(error));
    else setIsDialogVisible(true);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('booking.cancellation.group.confirm')}
        onPress={handlePress}
      />
      {isDialogVisible && booking && (
        <CancellationDialog booking={booking} onClose={() => setIsDialogVisible(false)} />
      )}
    </>
  );
}
