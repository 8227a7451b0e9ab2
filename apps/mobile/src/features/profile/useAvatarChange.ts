import { userEndpoints } from '@escape-room/contract';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient } from '../../api/apiContext';
import { invalidateEndpoints } from '../../api/queryKeys';
import type { PhotoSource } from '../../device/DeviceServices';
import { useDeviceServices } from '../../device/useDeviceServices';

const AVATAR_UPLOAD_MAX_SIDE_PX = 1024;

/** The variable is the source of the new photo, or null to remove the avatar. */
export function useAvatarChange(): UseMutationResult<void, Error, PhotoSource | null> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { photoStore } = useDeviceServices();

  async function uploadAvatar(source: PhotoSource): Promise<void> {
    const photoKey = await photoStore.capturePhoto(source, AVATAR_UPLOAD_MAX_SIDE_PX);
    if (photoKey === null) return;
    try {
      const { url } = await apiClient.sendRequest(userEndpoints.createAvatarUploadUrl);
      const status = await photoStore.uploadPhoto(photoKey, url);
      if (status >= 300) throw new Error(`The avatar upload returned HTTP status ${status}`);
    } finally {
      await photoStore.deletePhoto(photoKey);
    }
  }

  return useMutation({
    mutationFn: async (source) => {
      await (source ? uploadAvatar(source) : apiClient.sendRequest(userEndpoints.removeAvatar));
    },
    onSuccess: () => invalidateEndpoints(queryClient, [userEndpoints.getProfile]),
  });
}
