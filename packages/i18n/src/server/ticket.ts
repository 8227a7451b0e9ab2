import type { Translations } from '../translations';

const en = {
  formatDocumentTitle: (code: string): string => `Ticket ${code}`,
  formatFileName: (code: string): string => `ticket-${code}.pdf`,
  formatEventTitle: (roomName: string): string => `Escape room: ${roomName}`,
  instructions: 'Show this code at the door. It covers your group.',
  labels: {
    code: 'Code',
    room: 'Room',
    date: 'Date',
    time: 'Time',
    players: 'Players',
    minutes: 'Minutes',
    total: 'Total',
    venue: 'Venue',
    address: 'Address',
  },
  mail: {
    heading: 'Booking confirmed',
    introduction: 'Your ticket is attached, and it’s in the app too. Show its QR code at the door.',
    rescheduleHeading: 'Your game has a new time',
    formatRescheduleIntroduction: (previousStartsAt: string): string =>
      `This booking was for ${previousStartsAt}. Your updated ticket is attached; its QR code is the same.`,
    formatCancellationDeadline: (deadline: string): string =>
      `You can cancel until ${deadline}. Refunds go to your balance.`,
    notCancellable: 'This booking can no longer be cancelled.',
    memberTerms: 'If the booking is cancelled, your share goes back to your balance.',
  },
};

const es: Translations<typeof en> = {
  formatDocumentTitle: (code) => `Entrada ${code}`,
  formatFileName: (code) => `entrada-${code}.pdf`,
  formatEventTitle: (roomName) => `Sala de escape: ${roomName}`,
  instructions: 'Mostrá este código al llegar. Vale para todo el grupo.',
  labels: {
    code: 'Código',
    room: 'Sala',
    date: 'Fecha',
    time: 'Hora',
    players: 'Jugadores',
    minutes: 'Minutos',
    total: 'Total',
    venue: 'Local',
    address: 'Dirección',
  },
  mail: {
    heading: 'Reserva confirmada',
    introduction: 'Tu entrada va adjunta y también está en la app. Mostrá el código QR al llegar.',
    rescheduleHeading: 'Tu juego cambió de horario',
    formatRescheduleIntroduction: (previousStartsAt) =>
      `Esta reserva era para el ${previousStartsAt}. Va adjunta tu entrada actualizada; el código QR es el mismo.`,
    formatCancellationDeadline: (deadline) =>
      `Podés cancelar hasta el ${deadline}. La devolución va a tu saldo.`,
    notCancellable: 'Esta reserva ya no se puede cancelar.',
    memberTerms: 'Si la reserva se cancela, tu parte vuelve a tu saldo.',
  },
};

export const ticketText = { en, es };
