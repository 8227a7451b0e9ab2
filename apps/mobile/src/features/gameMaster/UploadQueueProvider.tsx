import { gameMasterEndpoints } from '@escape-room/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/apiContext';
import { invalidateEndpoints } from '../../api/queryKeys';
import { createRequiredContext } from '../../createRequiredContext';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useAccountStorage } from '../../session/sessionContext';
import { useToast } from '../../ui/Toast';
import { createUploadQueue, type UploadQueue } from './createUploadQueue';

const [UploadQueueContext, useUploadQueue] =
  createRequiredContext<UploadQueue>('UploadQueueContext');

export { useUploadQueue };

/** Stays mounted for the whole session, so that an upload continues on any screen. */
export function UploadQueueProvider({ children }: { children: ReactNode }): ReactElement {
  const { i18n } = useTranslation();
  const { photoStore } = useDeviceServices();
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const storage = useAccountStorage();
  const showToast = useToast();
  const [uploadQueue] = useState(() =>
    createUploadQueue({
      apiClient,
      photoStore,
      storage,
      async onUploaded() {
        showToast(i18n.t('gameMaster.photo.uploaded'));
        await invalidateEndpoints(queryClient, [gameMasterEndpoints.listTodayBookings]);
      },
      onFailed: () => showToast(i18n.t('gameMaster.photo.failureToast')),
    }),
  );

  useEffect(() => {
    void uploadQueue.restoreUploads();
    return uploadQueue.stopUploads;
  }, [uploadQueue]);

  return <UploadQueueContext value={uploadQueue}>{children}</UploadQueueContext>;
}
