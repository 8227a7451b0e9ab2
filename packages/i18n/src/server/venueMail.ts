/** Venues are mailed in Spanish only. */
export const venueMailText = {
  bookerLabel: 'Reservó',
  phoneLabel: 'Teléfono',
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
    confirmedThenCancelled: {
      heading: 'Reserva confirmada y luego cancelada',
      message: 'Esta reserva se canceló antes de que pudiéramos avisarte. No tenés que hacer nada.',
    },
  },
};
