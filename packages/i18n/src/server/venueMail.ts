/** Venues are mailed in Spanish only. */
export const venueMailText = {
  bookerLabel: 'Reservó',
  phoneLabel: 'Teléfono',
  formatTimeChange: (previousStartsAt: string, startsAt: string): string =>
    `Esta reserva pasó del ${previousStartsAt} al ${startsAt}.`,
  events: {
    confirmed: {
      heading: 'Nueva reserva confirmada',
      message:
        'La reserva ya está paga. Cuando llegue el grupo, escaneá su código QR desde la app.',
    },
    cancelled: {
      heading: 'Reserva cancelada',
      message:
        'Esta reserva se canceló y su entrada ya no es válida. De la devolución nos ocupamos nosotros.',
    },
    rescheduled: {
      heading: 'Reserva reprogramada',
      message: 'El horario anterior quedó libre. El código y el total son los mismos.',
    },
    rescheduledThenCancelled: {
      heading: 'Reserva reprogramada y luego cancelada',
      message: 'Después se canceló, así que no ocupa ninguno de los dos horarios.',
    },
    confirmedThenCancelled: {
      heading: 'Reserva confirmada y luego cancelada',
      message: 'Esta reserva se canceló antes de que pudiéramos avisarte. No tenés que hacer nada.',
    },
  },
};
