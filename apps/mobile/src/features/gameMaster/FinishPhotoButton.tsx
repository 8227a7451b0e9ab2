import { FINISH_PHOTO_MAX_SIDE_PX, type GameMasterBooking } from '@escape-room/contract';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermissionDialog } from '../../components/PermissionDialog';
import type { PermissionStatus } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/useDeviceServices';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { useToast } from '../../ui/Toast';
import { useUploadQueue } from './UploadQueueProvider';

export function FinishPhotoButton({ booking }: { booking: GameMasterBooking }): ReactElement {
  const { t } = useTranslation();
  const { photoStore, qrScanner, linkOpener } = useDeviceServices();
  const { startUpload } = useUploadQueue();
  const showToast = useToast();
  const [blockingStatus, setBlockingStatus] = useState<PermissionStatus | null>(null);
  const hasPhoto = booking.finishPhotoUpdatedAt !== null;

  async function capturePhoto(): Promise<void> {
    try {
      const photoKey = await photoStore.capturePhoto('camera', FINISH_PHOTO_MAX_SIDE_PX);
      if (photoKey === null) return;
      const { id, room, startsAt, venue } = booking;
      void startUpload({
        bookingId: id,
        photoKey,
        roomName: room.name,
        startsAt,
        timeZone: venue.timeZone,
      });
    } catch {
      if ((await getCameraStatus()) === 'denied') setBlockingStatus('denied');
      else showToast(t('gameMaster.photo.captureFailed'));
    }
  }

  /** A browser, which has no openSettings, uses a file input that needs no permission. */
  async function getCameraStatus(): Promise<PermissionStatus> {
    return linkOpener.openSettings ? qrScanner.getPermissionStatus() : 'granted';
  }

  async function handlePress(): Promise<void> {
    const status = await getCameraStatus();
    if (status === 'granted') await capturePhoto();
    else setBlockingStatus(status);
  }

  function closeDialog(): void {
    setBlockingStatus(null);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={hasPhoto ? RefreshCw : Camera}
        label={t(hasPhoto ? 'gameMaster.photo.replace' : 'gameMaster.photo.upload')}
        onPress={handlePress}
      />
      <PermissionDialog
        isVisible={blockingStatus === 'undetermined'}
        icon={Camera}
        title={t('gameMaster.camera.explanationTitle')}
        message={t('gameMaster.camera.explanation')}
        onConfirm={() => {
          closeDialog();
          void capturePhoto();
        }}
        onCancel={closeDialog}
      />
      <ConfirmationDialog
        isVisible={blockingStatus === 'denied'}
        icon={CameraOff}
        title={t('gameMaster.camera.deniedPhotoTitle')}
        message={t('gameMaster.camera.allowInSettings')}
        confirmLabel={t('common.openSettings')}
        onConfirm={() => {
          closeDialog();
          void linkOpener.openSettings?.();
        }}
        onCancel={closeDialog}
      />
    </>
  );
}
