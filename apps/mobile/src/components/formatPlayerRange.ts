import type { RoomSummary } from '@escape-room/contract';
import type { TFunction } from 'i18next';

export function formatPlayerRange({ minPlayers, maxPlayers }: RoomSummary, t: TFunction): string {
  return minPlayers === maxPlayers
    ? t('common.playerCount', { count: minPlayers })
    : t('room.playerRange', { min: minPlayers, max: maxPlayers });
}
