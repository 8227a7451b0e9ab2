import type { Translations } from '../translations';

const en = {
  bookingLink: 'View booking',
  groupLink: 'View group',
  reviewLink: 'Write review',
  balanceLink: 'View balance',
  roomLink: 'See open times',
  footnote: 'You can choose which notifications you get, and how, in your profile.',
};

const es: Translations<typeof en> = {
  bookingLink: 'Ver reserva',
  groupLink: 'Ver grupo',
  reviewLink: 'Escribir reseña',
  balanceLink: 'Ver saldo',
  roomLink: 'Ver horarios',
  footnote: 'En tu perfil podés elegir qué avisos recibís y por qué medio.',
};

export const notificationMailText = { en, es };
