import type { Translations } from '../translations';

const en = {
  productName: 'Escape Room Booking',
  withdrawalLink: 'Botón de Arrepentimiento (withdraw from a purchase)',
  contactLink: 'Contact',
  termsLink: 'Terms',
  privacyLink: 'Privacy',
  contactPage: {
    title: 'Contact',
    message: 'Write to us about a booking, a payment, a review or your personal data.',
  },
  emailError: 'Enter an email like name@example.com.',
  formFailures: {
    rateLimited: 'Too many requests, so this one wasn’t sent. Try again in an hour, or contact us.',
    unexpected: 'We couldn’t send your request. Try again in a moment.',
  },
  errorPages: {
    clientError: {
      title: 'This link doesn’t work',
      message: 'It may be incomplete or expired. Go back to where you found it and try again.',
    },
    serverError: {
      title: 'Something went wrong',
      message: 'The problem is on our side. Reload the page in a moment.',
    },
  },
};

const es: Translations<typeof en> = {
  productName: 'Escape Room Booking',
  withdrawalLink: 'Botón de Arrepentimiento',
  contactLink: 'Contacto',
  termsLink: 'Términos',
  privacyLink: 'Privacidad',
  contactPage: {
    title: 'Contacto',
    message: 'Escribinos por una reserva, un pago, una reseña o tus datos personales.',
  },
  emailError: 'Ingresá un email como nombre@ejemplo.com.',
  formFailures: {
    rateLimited: 'Hubo demasiados pedidos y este no se envió. Probá en una hora, o contactanos.',
    unexpected: 'No pudimos enviar tu pedido. Probá de nuevo en un momento.',
  },
  errorPages: {
    clientError: {
      title: 'Este enlace no funciona',
      message: 'Puede estar incompleto o vencido. Volvé a donde lo encontraste y probá de nuevo.',
    },
    serverError: {
      title: 'Algo salió mal',
      message: 'El problema es nuestro. Recargá la página en un momento.',
    },
  },
};

export const commonText = { en, es };
