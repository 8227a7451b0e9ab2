import type { Translations } from '../translations';

const en = {
  lists: { favourites: 'Favourites', played: 'Played' },
  emptyTitle: 'Nothing saved yet',
  emptyMessages: {
    favourites: 'Tap the heart on a room to keep it here.',
    played: 'Rooms that you play show up here. You can also mark the ones you played before.',
  },
  remove: 'Remove {{roomName}}',
};

const es: Translations<typeof en> = {
  lists: { favourites: 'Favoritas', played: 'Jugadas' },
  emptyTitle: 'Todavía no guardaste nada',
  emptyMessages: {
    favourites: 'Tocá el corazón de una sala para tenerla acá.',
    played: 'Acá aparecen las salas que jugás. También podés marcar las que jugaste antes.',
  },
  remove: 'Quitar {{roomName}}',
};

export const savedText = { en, es };
