import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { CancellationDialog } from '../../components/booking/CancellationDialog';
import { Button } from '../../ui/Button';
import { useErrorToast } from '../../ui/useErrorToast';

export function CancelGroupButton({ bookingId }: { bookingId: string }): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { data: booking, refetch } = useBookingQuery(bookingId, { enabled: isDialogVisible });

  async function handlePress(): Promise<void> {
    // The dialog must list a share that was paid since the last poll.
    const { error } = await refetch();
    if (error) showErrorToast(error);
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
