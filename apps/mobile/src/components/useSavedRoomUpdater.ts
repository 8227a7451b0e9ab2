import { useSavedRoomMutation, type SavedList } from '../api/savedRooms';
import { useErrorTranslator } from '../i18n/useErrorTranslator';
import { useToast } from '../ui/Toast';

/** The change is shown at once. If the request fails, it is reverted and a toast says why. */
export function useSavedRoomUpdater(list: SavedList): ReturnType<typeof useSavedRoomMutation> {
  const showToast = useToast();
  const translateError = useErrorTranslator();
  return useSavedRoomMutation(list, (error) => showToast(translateError(error)));
}
