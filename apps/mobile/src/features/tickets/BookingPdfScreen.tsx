import { isBookingPaid } from '@escape-room/contract';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { useIsOnline } from '../../api/useIsOnline';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useLanguage } from '../../i18n/useLanguage';
import type { MainScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { ErrorState } from '../../ui/ErrorState';
import { IconButton } from '../../ui/IconButton';
import { LoadingState } from '../../ui/LoadingState';
import { Screen } from '../../ui/Screen';
import { describePdf, type BookingFile } from './bookingFiles';
import { useBookingFile, useBookingFileSharing } from './useBookingFile';

function PdfDocument({ file }: { file: BookingFile }): ReactElement {
  const { t } = useTranslation();
  const { PdfViewer, fileCache } = useDeviceServices();
  const isOnline = useIsOnline();
  const { data: cachedFile, error, refetch } = useBookingFile(file);
  const [renderError, setRenderError] = useState<Error | null>(null);

  async function reloadFile(): Promise<void> {
    // The copy may be corrupt, but offline it is the only one.
    if (isOnline) await fileCache.deleteFile(file.fileName);
    await refetch();
    setRenderError(null);
  }

  if (error ?? renderError) return <ErrorState error={error ?? renderError} onRetry={reloadFile} />;
  if (!cachedFile) return <LoadingState />;
  return (
    <PdfViewer
      file={cachedFile}
      accessibilityLabel={t('tickets.pdfTitle')}
      onError={setRenderError}
    />
  );
}

export function BookingPdfScreen({
  route,
  navigation,
}: MainScreenProps<'BookingPdf'>): ReactElement {
  const { bookingId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const shareFile = useBookingFileSharing();
  const { data: booking, error, refetch } = useBookingQuery(bookingId);
  const file = booking && isBookingPaid(booking.status) ? describePdf(booking, language) : null;

  function renderContent(): ReactElement {
    if (file) return <PdfDocument key={file.fileName} file={file} />;
    if (!booking) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />;
    return (
      <EmptyState
        icon={FileX}
        title={t('tickets.noPdf')}
        message={t('errors.codes.booking_not_confirmed')}
        action={{
          label: t('booking.viewBooking'),
          onPress: () => navigation.popTo('BookingDetail', { bookingId }),
        }}
      />
    );
  }

  return (
    <Screen
      title={t('tickets.pdfTitle')}
      isScrollable={false}
      headerAction={
        file && (
          <IconButton
            icon={Share}
            accessibilityLabel={t('tickets.sharePdf')}
            onPress={() => void shareFile(file)}
          />
        )
      }
    >
      {renderContent()}
    </Screen>
  );
}
