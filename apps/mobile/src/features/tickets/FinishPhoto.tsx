import type { Booking } from '@escape-room/contract';
import { useQuery } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { ErrorState } from '../../ui/ErrorState';
import { Skeleton, SkeletonGroup } from '../../ui/Skeleton';
import { radius, spacing } from '../../ui/theme';
import { describeFinishPhoto } from './bookingFiles';
import { useBookingFile, useBookingFileSharing } from './useBookingFile';

const CAMERA_ASPECT_RATIO = 4 / 3;

function readAspectRatio(uri: string): Promise<number> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve(width / height), reject);
  });
}

/** Has the photo's own aspect ratio, so that nobody is cropped out. */
function UncroppedPhoto({ uri }: { uri: string }): ReactElement {
  const { t } = useTranslation();
  const { data: aspectRatio = CAMERA_ASPECT_RATIO } = useQuery({
    queryKey: ['aspectRatio', uri],
    queryFn: () => readAspectRatio(uri),
  });
  return (
    <View accessible role="img" aria-label={t('tickets.finishPhoto')}>
      <Image source={{ uri }} style={[styles.photo, { aspectRatio }]} />
    </View>
  );
}

export function FinishPhoto({
  booking,
  updatedAt,
  resultMessage,
}: {
  booking: Booking;
  updatedAt: string;
  /** Shared together with the photo. */
  resultMessage?: string;
}): ReactElement {
  const { t } = useTranslation();
  const file = describeFinishPhoto(booking, updatedAt);
  const { data: cachedFile, error, refetch } = useBookingFile(file);
  const shareFile = useBookingFileSharing();

  if (cachedFile) {
    return (
      <View style={styles.container}>
        <UncroppedPhoto uri={cachedFile.uri} />
        <Button
          variant="secondary"
          icon={Share}
          label={t(resultMessage ? 'gameResults.shareWithPhoto' : 'tickets.sharePhoto')}
          onPress={() => shareFile(file, resultMessage)}
        />
      </View>
    );
  }
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <SkeletonGroup>
      <Skeleton aspectRatio={CAMERA_ASPECT_RATIO} borderRadius={radius.picture} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  photo: { width: '100%', borderRadius: radius.picture },
});
