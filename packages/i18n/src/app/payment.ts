import type { Translations } from '../translations';

const en = {
  title: 'Payment',
  openCheckout: 'Go to payment · {{amount}}',
  retry: 'Try again · {{amount}}',
  checkAgain: 'Check again',
  viewBalance: 'View my balance',
  stages: {
    checking: {
      title: 'Checking your payment',
      message: "If you've already paid, this takes a few seconds. If not, you can still pay.",
    },
    pending: {
      title: 'Payment pending',
      message:
        "No result yet. If you've paid, don't pay again: you can leave, and we'll keep checking.",
    },
    amountChanged: {
      title: 'The amount has changed',
      message:
        'You now have {{amount}} left to pay, which differs from what you saw. Check it before you continue.',
    },
    rejected: {
      title: 'Payment rejected',
      message:
        "You weren't charged, and we're still holding your place. Try another card or method.",
    },
    unreachable: {
      title: "We couldn't start the payment",
      message: "The payment service didn't respond. We're still holding your place.",
    },
    paid: { title: 'Payment approved', message: 'Opening your booking…' },
    credited: {
      title: 'Payment added to your balance',
      message:
        'It arrived when it could no longer be used for this booking, so {{amount}} went to your balance.',
    },
    refunded: {
      title: 'Payment refunded',
      message: '{{amount}} was returned to the method you paid with.',
    },
    expired: {
      title: 'Time ran out',
      message:
        'The booking expired and the time was released. Any balance you used, or a payment that arrives late, goes to your balance.',
    },
    cancelled: {
      title: 'Booking cancelled',
      message: 'Any balance you used, or a payment that arrives late, goes to your balance.',
    },
    groupClosed: {
      title: 'This group has closed',
      message: 'Any balance you used, or a payment that arrives late, goes to your balance.',
    },
    claimExpired: {
      title: 'Time ran out',
      message:
        "We stopped holding your share, but the group is still open. If you haven't paid, start again from the group.",
    },
  },
};

const es: Translations<typeof en> = {
  title: 'Pago',
  openCheckout: 'Ir a pagar · {{amount}}',
  retry: 'Probar de nuevo · {{amount}}',
  checkAgain: 'Consultar de nuevo',
  viewBalance: 'Ver mi saldo',
  stages: {
    checking: {
      title: 'Verificando tu pago',
      message: 'Si ya pagaste, esto tarda unos segundos. Si no, todavía estás a tiempo.',
    },
    pending: {
      title: 'Pago pendiente',
      message:
        'Todavía no hay respuesta. Si ya pagaste, no pagues de nuevo: podés salir, lo seguimos verificando.',
    },
    amountChanged: {
      title: 'El importe cambió',
      message:
        'Ahora te queda por pagar {{amount}}, que no es lo que habías visto. Revisalo antes de seguir.',
    },
    rejected: {
      title: 'Pago rechazado',
      message:
        'No te cobramos y te seguimos guardando el lugar. Probá con otra tarjeta u otro medio.',
    },
    unreachable: {
      title: 'No pudimos iniciar el pago',
      message: 'El servicio de pagos no respondió. Te seguimos guardando el lugar.',
    },
    paid: { title: 'Pago aprobado', message: 'Abriendo tu reserva…' },
    credited: {
      title: 'El pago fue a tu saldo',
      message:
        'Llegó cuando ya no se podía usar para esta reserva, así que sumamos {{amount}} a tu saldo.',
    },
    refunded: {
      title: 'Pago devuelto',
      message: 'Devolvimos {{amount}} al medio con el que pagaste.',
    },
    expired: {
      title: 'Se acabó el tiempo',
      message:
        'La reserva venció y se liberó el horario. Si usaste saldo o tu pago llega tarde, va a tu saldo.',
    },
    cancelled: {
      title: 'Reserva cancelada',
      message: 'Si usaste saldo o tu pago llega tarde, va a tu saldo.',
    },
    groupClosed: {
      title: 'Este grupo ya cerró',
      message: 'Si usaste saldo o tu pago llega tarde, va a tu saldo.',
    },
    claimExpired: {
      title: 'Se acabó el tiempo',
      message:
        'Dejamos de guardar tu parte, pero el grupo sigue abierto. Si no pagaste, empezá de nuevo desde el grupo.',
    },
  },
};

export const paymentText = { en, es };
