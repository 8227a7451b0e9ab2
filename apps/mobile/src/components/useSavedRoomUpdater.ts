import { useSavedRoomMutation, type SavedList } from '../api/savedRooms';
import { useErrorToast } from '../ui/useErrorToast';

/** The change is shown at once. If the request fails, it is reverted and a toast says why. */
export function useSavedRoomUpdater(list: SavedList): ReturnType<typeof useSavedRoomMutation> {
  const showErrorToast = useErrorToast();
  return useSavedRoomMutation(list, showErrorToast);
}
