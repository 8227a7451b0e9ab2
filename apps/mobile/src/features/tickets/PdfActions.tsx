import type { Booking } from '@escape-room/contract';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme';
import { describePdf } from './bookingFiles';
import { useBookingFileSharing } from './useBookingFile';

export function PdfActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const shareFile = useBookingFileSharing();
  return (
    <View style={styles.actions}>
      <Button
        variant="secondary"
        icon={FileText}
        label={t('tickets.openPdf')}
        onPress={() => navigation.navigate('BookingPdf', { bookingId: booking.id })}
        style={styles.action}
      />
      <Button
        variant="secondary"
        icon={Share}
        label={t('tickets.sharePdf')}
        onPress={() => shareFile(describePdf(booking, language))}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
