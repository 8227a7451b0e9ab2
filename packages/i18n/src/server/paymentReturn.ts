import type { Translations } from '../translations';

const en = {
  title: 'Back to your booking',
  message: 'The result of your payment is in the app.',
  appAction: 'Open the app',
  browserAction: 'Continue in the browser',
};

const es: Translations<typeof en> = {
  title: 'Volvé a tu reserva',
  message: 'El resultado de tu pago está en la app.',
  appAction: 'Abrir la app',
  browserAction: 'Seguir en el navegador',
};

export const paymentReturnText = { en, es };
