import type { Translations } from '../translations';

const en = {
  link: 'Ask to delete your account',
  consequences: {
    erasedData:
      'Within 24 hours we erase your name, email, phone, photos, reviews, saved rooms, notifications and ticket PDFs.',
    retainedData:
      'We keep bookings, payments and balance movements without your personal details, for our accounting. Your friends keep their tickets.',
  },
  form: {
    title: 'Delete your account',
    message:
      'We’ll email you a link to check that the account is yours. Nothing is deleted until you confirm.',
    emailLabel: 'Account email',
    action: 'Send me the link',
  },
  linkSent: {
    title: 'Check your email',
    message:
      'If there is an account with that email, we sent it a link to continue. Check your spam folder too.',
  },
  mail: {
    subject: 'Confirm that you want to delete your account',
    formatInstructions: (minuteCount: number): string =>
      `We got a request to delete your account. This link works once, and expires in ${minuteCount} minutes.`,
    action: 'Review and confirm',
    footnote: 'If it wasn’t you, ignore this email. Your account stays as it is.',
  },
  confirmation: {
    title: 'Delete this account?',
    message:
      'This can’t be undone. You lose your balance and access to your tickets, and your unpaid bookings are cancelled.',
    accountLabel: 'Account',
    balanceLabel: 'Balance',
    bookingsLabel: 'Upcoming bookings',
    action: 'Delete my account',
  },
  confirmed: {
    title: 'We’re deleting your account',
    message: 'Your data will be erased within 24 hours. You don’t need to do anything else.',
  },
  invalidLink: {
    title: 'This link no longer works',
    message: 'It expired or was already used.',
    action: 'Get a new link',
  },
};

const es: Translations<typeof en> = {
  link: 'Pedir la eliminación de tu cuenta',
  consequences: {
    erasedData:
      'Dentro de las 24 horas borramos tu nombre, email, teléfono, fotos, reseñas, salas guardadas, notificaciones y los PDF de tus entradas.',
    retainedData:
      'Conservamos las reservas, los pagos y los movimientos de saldo sin tus datos personales, por motivos contables. Tus amigos conservan sus entradas.',
  },
  form: {
    title: 'Eliminá tu cuenta',
    message:
      'Te mandamos un enlace por mail para comprobar que la cuenta es tuya. No borramos nada hasta que confirmes.',
    emailLabel: 'Email de la cuenta',
    action: 'Enviarme el enlace',
  },
  linkSent: {
    title: 'Revisá tu mail',
    message:
      'Si hay una cuenta con ese email, le mandamos un enlace para seguir. Fijate también en el correo no deseado.',
  },
  mail: {
    subject: 'Confirmá que querés eliminar tu cuenta',
    formatInstructions: (minuteCount) =>
      `Recibimos un pedido para eliminar tu cuenta. Este enlace sirve una sola vez y vence en ${minuteCount} minutos.`,
    action: 'Revisar y confirmar',
    footnote: 'Si no fuiste vos, ignorá este mail. Tu cuenta queda como está.',
  },
  confirmation: {
    title: '¿Eliminar esta cuenta?',
    message:
      'No se puede deshacer. Perdés tu saldo y el acceso a tus entradas, y se cancelan tus reservas sin pagar.',
    accountLabel: 'Cuenta',
    balanceLabel: 'Saldo',
    bookingsLabel: 'Próximas reservas',
    action: 'Eliminar mi cuenta',
  },
  confirmed: {
    title: 'Estamos eliminando tu cuenta',
    message: 'Tus datos se borran dentro de las 24 horas. No tenés que hacer nada más.',
  },
  invalidLink: {
    title: 'Este enlace ya no sirve',
    message: 'Venció o ya se usó.',
    action: 'Pedir otro enlace',
  },
};

export const deletionRequestText = { en, es };
