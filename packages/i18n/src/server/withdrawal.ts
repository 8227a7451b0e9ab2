import type { Translations } from '../translations';

const en = {
  labels: {
    name: 'Full name',
    email: 'Email',
    bookingCode: 'Booking code',
    comment: 'Comment',
    requestCode: 'Request code',
    receivedAt: 'Received',
  },
  form: {
    title: 'Botón de Arrepentimiento',
    message:
      'Changed your mind? Ask to withdraw from a purchase within 10 calendar days of making it. You don’t need an account or a reason.',
    formatOptionalLabel: (label: string): string => `${label} (optional)`,
    emailHint: 'The one you booked with.',
    bookingCodeHint: 'It’s on your ticket and in the confirmation email.',
    formatNameError: (maxLength: number): string =>
      `Enter your name, in up to ${maxLength} characters.`,
    formatLengthError: (maxLength: number): string => `Use up to ${maxLength} characters.`,
    action: 'Send request',
  },
  receiptPage: {
    title: 'We got your request',
    message: 'Keep this request code. We’re also sending it to your email.',
  },
  nextSteps:
    'We’ll write to you to finish the withdrawal and arrange the refund. Your booking stays active until then.',
  receiptMail: {
    formatSubject: (requestCode: string): string => `We got your withdrawal request ${requestCode}`,
    footnote: 'If it wasn’t you, reply to this email to let us know.',
  },
  noticeMail: {
    formatSubject: (requestCode: string): string => `Withdrawal request ${requestCode}`,
    instructions:
      'The form needs no account, so these details are not verified. Reply to this email to confirm them with the requester before you cancel the booking.',
  },
};

const es: Translations<typeof en> = {
  labels: {
    name: 'Nombre y apellido',
    email: 'Email',
    bookingCode: 'Código de reserva',
    comment: 'Comentario',
    requestCode: 'Código de trámite',
    receivedAt: 'Recibido',
  },
  form: {
    title: 'Botón de Arrepentimiento',
    message:
      '¿Te arrepentiste? Pedí revocar una compra dentro de los 10 días corridos de haberla hecho. No necesitás una cuenta ni dar un motivo.',
    formatOptionalLabel: (label) => `${label} (opcional)`,
    emailHint: 'El que usaste para reservar.',
    bookingCodeHint: 'Está en tu entrada y en el mail de confirmación.',
    formatNameError: (maxLength) => `Ingresá tu nombre, de hasta ${maxLength} caracteres.`,
    formatLengthError: (maxLength) => `Usá hasta ${maxLength} caracteres.`,
    action: 'Enviar pedido',
  },
  receiptPage: {
    title: 'Recibimos tu pedido',
    message: 'Guardá este código de trámite. También te lo mandamos por mail.',
  },
  nextSteps:
    'Te vamos a escribir para completar la revocación y coordinar el reintegro. Hasta entonces, tu reserva sigue activa.',
  receiptMail: {
    formatSubject: (requestCode) => `Recibimos tu pedido de arrepentimiento ${requestCode}`,
    footnote: 'Si no fuiste vos, respondé este mail para avisarnos.',
  },
  noticeMail: {
    formatSubject: (requestCode) => `Pedido de arrepentimiento ${requestCode}`,
    instructions:
      'El formulario no requiere una cuenta, así que estos datos no están verificados. Respondé este mail para confirmarlos con quien hizo el pedido antes de cancelar la reserva.',
  },
};

export const withdrawalText = { en, es };
