import type { Translations } from '../translations';

const en = {
  title: 'Change time',
  deadline: 'Free until {{deadline}}',
  pickTime: 'Pick a new time',
  confirmationTitle: 'Move your booking?',
  previousTime: 'Current time',
  newTime: 'New time',
  unchanged: 'The price and the QR code stay the same.',
  unchangedForGroup: "The price and the QR code stay the same. We'll tell everyone who paid.",
  nextDeadline: 'You can change or cancel it until {{deadline}}.',
  finalTitle: 'This change is final',
  finalMessage: "The new time is so close that you won't be able to cancel or change it again.",
  confirm: 'Move booking',
  keep: 'Keep my time',
  success: 'Booking moved to {{startsAt}}',
  organiserOnly: 'Only the organiser can change the time.',
  unavailableTitle: "The time can't be changed",
  viewBooking: 'View booking',
};

const es: Translations<typeof en> = {
  title: 'Cambiar horario',
  deadline: 'Sin costo hasta el {{deadline}}',
  pickTime: 'Elegí el nuevo horario',
  confirmationTitle: '¿Cambiar el horario?',
  previousTime: 'Horario actual',
  newTime: 'Nuevo horario',
  unchanged: 'El precio y el código QR no cambian.',
  unchangedForGroup: 'El precio y el código QR no cambian. Les avisamos a quienes pagaron.',
  nextDeadline: 'Podés cambiar o cancelar la reserva hasta el {{deadline}}.',
  finalTitle: 'Este cambio es definitivo',
  finalMessage: 'Falta tan poco que no vas a poder cancelar ni volver a cambiar el horario.',
  confirm: 'Confirmar cambio',
  keep: 'Mantener mi horario',
  success: 'Tu reserva pasó al {{startsAt}}',
  organiserOnly: 'Solo quien organiza puede cambiar el horario.',
  unavailableTitle: 'No se puede cambiar el horario',
  viewBooking: 'Ver reserva',
};

export const rescheduleText = { en, es };
