import type { Translations } from '../translations';

const en = {
  title: 'Group payment',
  joinTitle: 'Join group',
  organisedBy: 'Organised by {{name}}',
  organiser: '{{name}} (organiser)',
  shareNumber: 'Share {{number}}',
  shareStatuses: { paid: 'Paid', claimed: 'Paying now', unpaid: 'Unpaid', refunded: 'Refunded' },
  payShare: 'Pay my share · {{amount}}',
  payShareWithBalance: 'Pay my share · {{amount}} from balance',
  shareLink: 'Share link',
  inviteText:
    "Let's play {{roomName}} on {{startsAt}}! Your share is {{amount}}. Pay it here by {{deadline}}:",
  viewTicket: 'View ticket',
  bookWithPayAll: 'Book this time with “Pay all”',
  remind: 'Remind',
  nextReminder: 'You can send another reminder at {{time}}.',
  reminderResults: {
    sent: {
      title: 'Reminder sent',
      message:
        "We told everyone who joined and hasn't paid. For anyone else, share the link again.",
    },
    noMembers: {
      title: 'Send them the link',
      message:
        "The friends who still have to pay haven't opened the invite, so we can't notify them.",
    },
  },
  notices: {
    paid: {
      title: "You've already paid your share",
      message: 'There is nothing more for you to pay.',
    },
    confirmed: {
      title: 'Booking confirmed',
      message: 'Every share is paid, and everyone who paid has the ticket.',
    },
    allClaimed: {
      title: 'Others are paying every remaining share',
      message: "If someone doesn't finish, their share opens up here in a few minutes.",
    },
    reserved: {
      title: "Only the organiser's share is left",
      message: 'Every other share is paid, so there is nothing for you to pay.',
    },
    funded: {
      title: 'This group is fully paid',
      message: 'There are no shares left. Ask the organiser for the ticket.',
    },
    closed: {
      title: 'This group has closed',
      message: 'It no longer takes payments. Ask the organiser about the plan.',
    },
    cancelled: {
      title: 'This group has closed',
      message: "The booking was cancelled. Paid shares go back to each payer's balance.",
    },
    expired: {
      title: 'This group has closed',
      message:
        "It wasn't fully paid by the deadline, so the time was released. Paid shares go back to each payer's balance.",
    },
  },
  unknownLink: {
    title: "We couldn't find this invite",
    message: 'The link may be incomplete. Ask the organiser to send it again.',
  },
};

const es: Translations<typeof en> = {
  title: 'Pago en grupo',
  joinTitle: 'Sumate al grupo',
  organisedBy: 'Organiza {{name}}',
  organiser: '{{name}} (organiza)',
  shareNumber: 'Parte {{number}}',
  shareStatuses: {
    paid: 'Pagada',
    claimed: 'Pagando ahora',
    unpaid: 'Sin pagar',
    refunded: 'Devuelta',
  },
  payShare: 'Pagar mi parte · {{amount}}',
  payShareWithBalance: 'Pagar mi parte · {{amount}} de saldo',
  shareLink: 'Compartir link',
  inviteText:
    '¡Vamos a jugar {{roomName}} el {{startsAt}}! Tu parte es {{amount}}. Pagala acá antes del {{deadline}}:',
  viewTicket: 'Ver entrada',
  bookWithPayAll: 'Reservar y pagar todo',
  remind: 'Enviar recordatorio',
  nextReminder: 'Podés enviar otro recordatorio a las {{time}}.',
  reminderResults: {
    sent: {
      title: 'Recordatorio enviado',
      message:
        'Les avisamos a quienes se sumaron y no pagaron. Para el resto, compartí el link de nuevo.',
    },
    noMembers: {
      title: 'Mandales el link',
      message:
        'Quienes tienen que pagar todavía no abrieron la invitación, así que no podemos avisarles.',
    },
  },
  notices: {
    paid: { title: 'Ya pagaste tu parte', message: 'No te queda nada por pagar.' },
    confirmed: {
      title: 'Reserva confirmada',
      message: 'Todas las partes están pagas y quienes pagaron ya tienen la entrada.',
    },
    allClaimed: {
      title: 'Otras personas están pagando las partes que quedan',
      message: 'Si alguien no termina, su parte se libera acá en unos minutos.',
    },
    reserved: {
      title: 'Solo falta la parte de quien organiza',
      message: 'Las demás ya están pagas, así que no tenés nada que pagar.',
    },
    funded: {
      title: 'Este grupo ya pagó todo',
      message: 'No quedan partes. Pedile la entrada a quien organiza.',
    },
    closed: {
      title: 'Este grupo ya cerró',
      message: 'Ya no acepta pagos. Preguntale a quien organiza cómo sigue el plan.',
    },
    cancelled: {
      title: 'Este grupo ya cerró',
      message: 'La reserva se canceló. Las partes pagas vuelven al saldo de cada persona.',
    },
    expired: {
      title: 'Este grupo ya cerró',
      message:
        'No se completó el pago a tiempo y se liberó el horario. Las partes pagas vuelven al saldo de cada persona.',
    },
  },
  unknownLink: {
    title: 'No encontramos esta invitación',
    message: 'Puede que el link esté incompleto. Pedile a quien organiza que te lo mande de nuevo.',
  },
};

export const groupsText = { en, es };
