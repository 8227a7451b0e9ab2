import type { Translations } from '../translations';

const en = {
  productName: 'Escape Room Booking',
  withdrawalLink: 'Botón de Arrepentimiento (withdraw from a purchase)',
  contactLink: 'Contact',
};

const es: Translations<typeof en> = {
  productName: 'Escape Room Booking',
  withdrawalLink: 'Botón de Arrepentimiento',
  contactLink: 'Contacto',
};

export const commonText = { en, es };
