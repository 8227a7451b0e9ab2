import {
  catalogEndpoints,
  savedRoomEndpoints,
  type Page,
  type RoomSummary,
  type SavedRoomIds,
} from '@escape-room/contract';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useApiClient } from './apiContext';
import { filterPageItems } from './pageItems';
import { getPagedQueryKey, getQueryKey, invalidateEndpoints } from './queryKeys';
import { useApiQuery, usePagedApiQuery, type PagedQueryResult } from './useApiQuery';

const LIST_DEFINITIONS = {
  favourites: {
    idsField: 'favouriteRoomIds',
    listEndpoint: savedRoomEndpoints.listFavourites,
    addEndpoint: savedRoomEndpoints.addFavourite,
    removeEndpoint: savedRoomEndpoints.removeFavourite,
  },
  played: {
    idsField: 'playedRoomIds',
    listEndpoint: savedRoomEndpoints.listPlayed,
    addEndpoint: savedRoomEndpoints.addPlayed,
    removeEndpoint: savedRoomEndpoints.removePlayed,
  },
} as const;
const LIST_INPUT = { query: {} };

export type SavedList = keyof typeof LIST_DEFINITIONS;
type RoomPages = InfiniteData<Page<RoomSummary>>;

interface SavedRoomChange {
  roomId: string;
  isSaved: boolean;
}

function applyConfirmedChange(
  queryClient: QueryClient,
  list: SavedList,
  { roomId, isSaved }: SavedRoomChange,
): void {
  const { idsField, listEndpoint } = LIST_DEFINITIONS[list];
  queryClient.setQueryData<SavedRoomIds>(
    getQueryKey(savedRoomEndpoints.getSavedRoomIds),
    (savedIds) =>
      savedIds && {
        ...savedIds,
        [idsField]: savedIds[idsField].filter((id) => id !== roomId).concat(isSaved ? roomId : []),
      },
  );
  queryClient.setQueryData<RoomPages>(
    getPagedQueryKey(listEndpoint, LIST_INPUT),
    (data) => data && filterPageItems(data, ({ id }) => id !== roomId || isSaved),
  );
  void invalidateEndpoints(queryClient, [savedRoomEndpoints.getSavedRoomIds, listEndpoint]);
  if (list === 'played') {
    const queryKey = getQueryKey(catalogEndpoints.searchRooms, { query: { excludePlayed: true } });
    void queryClient.invalidateQueries({ queryKey });
  }
}

/**
 * Returns isSaved by room id. Pending changes are applied over the cache and never written to it,
 * so a failure needs no rollback and nothing unconfirmed is persisted.
 */
function usePendingChanges(list: SavedList): Map<string, boolean> {
  const changes = useMutationState({
    filters: { mutationKey: [list], status: 'pending' },
    select: ({ state }) => state.variables as SavedRoomChange,
  });
  return new Map(changes.map(({ roomId, isSaved }) => [roomId, isSaved]));
}

export function useSavedRoomPredicate(list: SavedList): (roomId: string) => boolean {
  const { data: savedIds } = useApiQuery(savedRoomEndpoints.getSavedRoomIds, {});
  const pendingChanges = usePendingChanges(list);
  const roomIds = savedIds?.[LIST_DEFINITIONS[list].idsField] ?? [];
  return (roomId) => pendingChanges.get(roomId) ?? roomIds.includes(roomId);
}

export function useSavedRoomsQuery(list: SavedList): PagedQueryResult<Page<RoomSummary>> {
  const pendingChanges = usePendingChanges(list);
  return usePagedApiQuery(LIST_DEFINITIONS[list].listEndpoint, LIST_INPUT, {
    select: (data) => filterPageItems(data, ({ id }) => pendingChanges.get(id) !== false),
  });
}

/** Keeps both lists in the cache, so that they are readable offline before Saved is opened. */
export function useSavedRoomsPrefetch(): void {
  const options = { subscribed: true, notifyOnChangeProps: [] };
  usePagedApiQuery(savedRoomEndpoints.listFavourites, LIST_INPUT, options);
  usePagedApiQuery(savedRoomEndpoints.listPlayed, LIST_INPUT, options);
}

export function useSavedRoomMutation(
  list: SavedList,
  onError: (error: Error) => void,
): (change: SavedRoomChange) => void {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const { addEndpoint, removeEndpoint } = LIST_DEFINITIONS[list];
  return useMutation({
    mutationKey: [list],
    // Mutations of one scope run in order, so the last tap decides the stored state.
    scope: { id: list },
    mutationFn: ({ roomId, isSaved }: SavedRoomChange) =>
      apiClient.sendRequest(isSaved ? addEndpoint : removeEndpoint, { params: { roomId } }),
    onSuccess: (_response, change) => applyConfirmedChange(queryClient, list, change),
    onError,
  }).mutate;
}
