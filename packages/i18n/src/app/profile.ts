import type { Translations } from '../translations';

const en = {
  edit: 'Edit profile',
  saved: 'Profile saved',
  notSaved: "Your change wasn't saved. {{reason}}",
  phone: 'Phone (optional)',
  phoneHint: 'With area code, like 011 15-2345-6789.',
  invalidPhone: 'Enter a number with its area code, like 011 15-2345-6789.',
  avatar: {
    title: 'Profile photo',
    failed: "We couldn't use that photo. Try another one, or check the camera permission.",
    camera: 'Take a photo',
    library: 'Choose a photo',
    remove: 'Remove photo',
  },
  gameMaster: 'Game Master panel',
  gameMasterDescription: "Today's bookings and check-in",
  preferences: {
    title: 'Preferences',
    language: 'Language',
    languages: {
      device: 'Same as device',
      es: 'Español',
      en: 'English',
    },
    players: 'Usual players',
    anyPlayers: 'Any',
    favouriteTypes: 'Favourite types',
    favouriteTypesDescription: 'They come first in Explore.',
  },
  notifications: {
    title: 'Notifications',
    categories: {
      reminders: {
        label: 'Reminders',
        description: '24 and 2 hours before you play',
      },
      groups: {
        label: 'Groups',
        description: 'Payments and deadlines in your groups',
      },
      reviews: {
        label: 'Reviews',
        description: 'An invitation to rate the room after playing',
      },
      marketing: {
        label: 'News and offers',
        description: 'New rooms and promotions',
      },
    },
    channel: 'Contact channel',
    channels: {
      push: 'Push',
      email: 'Email',
    },
    pushDescription: 'On phones where you use the app',
    alwaysSent: 'Confirmations, cancellations and refunds always show in Notifications.',
  },
  help: 'Help and legal',
  withdrawalDescription: 'Withdraw from a purchase',
  account: 'Account',
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Tickets and anything else saved on this device will be removed from it. Your bookings and balance stay in your account.',
    finishPhotoWarning: "Any finish photo that hasn't been uploaded yet will be lost.",
  },
  balance: {
    label: 'Balance',
    history: 'Balance history',
    description: 'Refunds land here. Use it to pay a booking or your share.',
    emptyTitle: 'No activity yet',
    emptyMessage: 'Refunds and payments made with your balance will be listed here.',
    sources: {
      booking: 'Booking payment',
      share_claim: 'Your share of a group',
      restoration: 'Balance returned',
      charge: 'Payment refunded',
      adjustment: 'Balance adjustment',
    },
  },
  deletion: {
    title: 'Delete my data',
    introduction: "This closes your account and signs you out on every device. It can't be undone.",
    balanceTitle: 'Remaining balance',
    balanceWarning: "You'll lose your balance of {{amount}}. Use it or contact us first.",
    noBalance: 'You have no balance left.',
    bookingsTitle: 'Upcoming bookings',
    noBookings: 'You have no upcoming bookings.',
    moreBookings: 'You have more bookings in Tickets.',
    paidBooking: "You'll lose this ticket, with no refund",
    unpaidBooking: 'It will be cancelled, and each payer refunded',
    erasedTitle: 'What we erase',
    erasedMessage:
      'Within 24 hours: your name, email, phone, photos, reviews, saved rooms, notifications and PDFs.',
    keptMessage:
      'Booking and payment records are kept without your personal data. Your friends keep their tickets.',
    confirmTitle: 'Delete your data for good?',
    confirmMessage: "You'll lose your account and your tickets.",
    confirmMessageWithBalance:
      "You'll lose your account, your tickets and your balance of {{amount}}.",
    confirm: 'Delete for good',
    keep: 'Keep my account',
  },
};

const es: Translations<typeof en> = {
  edit: 'Editar perfil',
  saved: 'Perfil guardado',
  notSaved: 'No se guardó el cambio. {{reason}}',
  phone: 'Teléfono (opcional)',
  phoneHint: 'Con código de área, como 011 15-2345-6789.',
  invalidPhone: 'Ingresá un número con código de área, como 011 15-2345-6789.',
  avatar: {
    title: 'Foto de perfil',
    failed: 'No pudimos usar esa foto. Probá con otra o revisá el permiso de la cámara.',
    camera: 'Sacar una foto',
    library: 'Elegir una foto',
    remove: 'Quitar foto',
  },
  gameMaster: 'Panel de Game Master',
  gameMasterDescription: 'Reservas de hoy y control de entradas',
  preferences: {
    title: 'Preferencias',
    language: 'Idioma',
    languages: {
      device: 'El del dispositivo',
      es: 'Español',
      en: 'English',
    },
    players: 'Jugadores habituales',
    anyPlayers: 'Varía',
    favouriteTypes: 'Tipos favoritos',
    favouriteTypesDescription: 'Aparecen primero en Explorar.',
  },
  notifications: {
    title: 'Avisos',
    categories: {
      reminders: {
        label: 'Recordatorios',
        description: '24 y 2 horas antes de jugar',
      },
      groups: {
        label: 'Grupos',
        description: 'Pagos y vencimientos de tus grupos',
      },
      reviews: {
        label: 'Reseñas',
        description: 'Una invitación a opinar después de jugar',
      },
      marketing: {
        label: 'Novedades y ofertas',
        description: 'Salas nuevas y promociones',
      },
    },
    channel: 'Canal de contacto',
    channels: {
      push: 'Push',
      email: 'Email',
    },
    pushDescription: 'En los teléfonos donde usás la app',
    alwaysSent: 'Las confirmaciones, cancelaciones y devoluciones siempre aparecen en Avisos.',
  },
  help: 'Ayuda y legales',
  withdrawalDescription: 'Si te arrepentiste de una compra',
  account: 'Cuenta',
  signOut: {
    label: 'Cerrar sesión',
    title: '¿Cerrar sesión?',
    message:
      'Se borran de este dispositivo las entradas y todo lo guardado. Tus reservas y tu saldo quedan en tu cuenta.',
    finishPhotoWarning: 'Si quedó alguna foto final sin subir, se pierde.',
  },
  balance: {
    label: 'Saldo',
    history: 'Movimientos',
    description: 'Acá llegan las devoluciones. Usalo para pagar una reserva o tu parte.',
    emptyTitle: 'Todavía no hay movimientos',
    emptyMessage: 'Acá vas a ver las devoluciones y los pagos que hagas con tu saldo.',
    sources: {
      booking: 'Pago de una reserva',
      share_claim: 'Tu parte de un grupo',
      restoration: 'Saldo devuelto',
      charge: 'Devolución de un pago',
      adjustment: 'Ajuste de saldo',
    },
  },
  deletion: {
    title: 'Eliminar mis datos',
    introduction:
      'Esto cierra tu cuenta y tu sesión en todos los dispositivos. No se puede deshacer.',
    balanceTitle: 'Saldo restante',
    balanceWarning: 'Vas a perder tu saldo de {{amount}}. Usalo o contactanos antes.',
    noBalance: 'No te queda saldo.',
    bookingsTitle: 'Próximas reservas',
    noBookings: 'No tenés próximas reservas.',
    moreBookings: 'Tenés más reservas en Entradas.',
    paidBooking: 'Perdés esta entrada, sin devolución',
    unpaidBooking: 'Se cancela y se devuelve a cada uno lo que pagó',
    erasedTitle: 'Qué borramos',
    erasedMessage:
      'Dentro de las 24 horas: tu nombre, email, teléfono, fotos, reseñas, salas guardadas, avisos y PDF.',
    keptMessage:
      'Los registros de reservas y pagos se conservan sin tus datos personales. Tus amigos conservan sus entradas.',
    confirmTitle: '¿Eliminar tus datos para siempre?',
    confirmMessage: 'Vas a perder tu cuenta y tus entradas.',
    confirmMessageWithBalance: 'Vas a perder tu cuenta, tus entradas y tu saldo de {{amount}}.',
    confirm: 'Eliminar para siempre',
    keep: 'Conservar mi cuenta',
  },
};

export const profileText = { en, es };
