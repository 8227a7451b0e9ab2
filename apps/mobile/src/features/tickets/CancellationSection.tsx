import { canCancelBooking, type Booking } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CancellationDialog } from '../../components/booking/CancellationDialog';
import { useLanguage } from '../../i18n/useLanguage';
import { useUserId } from '../../session/sessionContext';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

/** For a booking that is unpaid or confirmed. */
export function CancellationSection({
  booking,
  currentTime,
}: {
  booking: Booking;
  currentTime: Date;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const { status, cancellationDeadline, venue } = booking;
  const isBooker = booking.userId === useUserId();
  const isCancellable = canCancelBooking(status, new Date(cancellationDeadline), currentTime);

  function getExplanation(): string {
    const deadline = formatDateTime(cancellationDeadline, venue.timeZone, language, 'longDateTime');
    if (!isCancellable) return t('tickets.cancellation.tooLate', { deadline });
    if (!isBooker) return t('tickets.cancellation.organiserOnly');
    if (status === 'pending_payment') return t('tickets.cancellation.unpaid');
    return `${t('booking.terms.bookerCancels', { deadline })} ${t('booking.terms.refunds')}`;
  }

  return (
    <Section title={t('tickets.cancellation.title')}>
      <Text color="textMuted">{getExplanation()}</Text>
      {isBooker && isCancellable && (
        <Button
          variant="danger"
          label={t('booking.cancellation.booking.confirm')}
          onPress={() => setIsDialogVisible(true)}
          style={styles.button}
        />
      )}
      {isDialogVisible && (
        <CancellationDialog booking={booking} onClose={() => setIsDialogVisible(false)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { marginTop: spacing.md } });
