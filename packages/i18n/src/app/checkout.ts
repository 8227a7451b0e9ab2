import type { Translations } from '../translations';

const en = {
  title: 'Checkout',
  pricePerPlayer: '{{amount}} each',
  paymentMode: 'How to pay',
  payAll: 'Pay all',
  split: 'Split with group',
  payAllInstead: 'Pay all instead',
  memberShare_one: 'Your friend pays',
  memberShare_other: '{{count}} friends, each',
  confirm: 'Confirm · {{amount}}',
  confirmWithBalance: 'Confirm · {{amount}} from balance',
  priceChanged: 'The price has changed. The new total is {{amount}}.',
  alreadyBooked: 'This time is already yours.',
  alreadyHeld: 'This time is already on hold for you. Pick up where you left off.',
  splitRestrictions: {
    tooLate: "It's too close to the game to split: your friends wouldn't have time to pay.",
    singlePlayer: 'This room is for one player, so there is nothing to split.',
    country: "Splitting isn't available in this country.",
  },
  unavailable: {
    title: 'This time is no longer available',
    closed: 'The venue is no longer taking bookings for it.',
  },
};

const es: Translations<typeof en> = {
  title: 'Reservar',
  pricePerPlayer: '{{amount}} c/u',
  paymentMode: 'Cómo pagar',
  payAll: 'Pagar todo',
  split: 'Dividir en grupo',
  payAllInstead: 'Mejor pago todo',
  memberShare_one: 'La otra persona paga',
  memberShare_other: 'Otras {{count}} personas, c/u',
  confirm: 'Confirmar · {{amount}}',
  confirmWithBalance: 'Confirmar · {{amount}} de tu saldo',
  priceChanged: 'El precio cambió. El nuevo total es {{amount}}.',
  alreadyBooked: 'Este horario ya es tuyo.',
  alreadyHeld: 'Ya te estamos guardando este horario. Seguí desde donde dejaste.',
  splitRestrictions: {
    tooLate: 'Falta muy poco para el juego como para dividir: tu grupo no llegaría a pagar.',
    singlePlayer: 'Esta sala es para una sola persona, así que no hay nada para dividir.',
    country: 'En este país no se puede dividir el pago.',
  },
  unavailable: {
    title: 'Este horario ya no está disponible',
    closed: 'El local ya no toma reservas para ese horario.',
  },
};

export const checkoutText = { en, es };
