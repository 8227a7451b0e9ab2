import type { Translations } from '../translations';

const en = {
  emptyTitle: 'No notifications yet',
  emptyMessage: "Confirmations, reminders and your group's payments will show up here.",
  findRoom: 'Find a room',
  markAllRead: 'Mark all as read',
  unread: 'Unread',
  age: { now: 'Just now', minutes: '{{minutes}} min ago', hours: '{{hours}} h ago' },
  tabWithUnread: 'Notifications, {{unreadCount}} unread',
  push: {
    title: "Don't miss your game",
    explanation:
      "We'll remind you before you play and tell you when your friends pay. Your phone will ask for permission next.",
    off: "Push is off on this phone, so you'll only see notifications inside the app.",
    turnOn: 'Turn on',
  },
};

const es: Translations<typeof en> = {
  emptyTitle: 'Todavía no tenés avisos',
  emptyMessage: 'Acá vas a ver confirmaciones, recordatorios y los pagos de tu grupo.',
  findRoom: 'Buscar una sala',
  markAllRead: 'Marcar todo como leído',
  unread: 'Sin leer',
  age: { now: 'Recién', minutes: 'Hace {{minutes}} min', hours: 'Hace {{hours}} h' },
  tabWithUnread: 'Avisos, {{unreadCount}} sin leer',
  push: {
    title: 'Que no se te pase el juego',
    explanation:
      'Te avisamos antes de jugar y cuando pagan tus amigos. Ahora tu teléfono te va a pedir permiso.',
    off: 'Las notificaciones están desactivadas en este teléfono: solo vas a ver los avisos dentro de la app.',
    turnOn: 'Activar',
  },
};

export const inboxText = { en, es };
