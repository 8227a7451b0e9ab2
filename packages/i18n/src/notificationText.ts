import type {
  Language,
  Notification,
  NotificationDetails,
  NotificationKind,
} from '@escape-room/contract';
import { formatDateTime, formatMoney } from './format';
import type { Translations } from './translations';

const en = {
  titles: {
    confirmation: 'Booking confirmed',
    reminder: 'Your game is coming up',
    group_paid: 'A share was paid',
    group_failed: 'The group didn’t finish paying',
    group_reminder: 'Your share is still unpaid',
    review_prompt: 'How was your game?',
    booking_rescheduled: 'Your game has a new time',
    booking_cancelled: 'Booking cancelled',
    booking_expired: 'Your booking expired',
    balance_credit: 'Money added to your balance',
    slot_available: 'A time opened up',
  } satisfies Record<NotificationKind, string>,
  organiserWarningTitle: 'Your group closes soon',
  ticketReady: 'Your ticket is ready.',
  arrivalAdvice: 'Have your QR code ready at the door.',
  slotReleased: 'That time is no longer held.',
  bookingInvitation: 'It goes to whoever books first.',
  reviewInvitation: 'Rate the room and help others choose.',
  formatGame: (roomName: string, startsAt: string): string => `${roomName} · ${startsAt}.`,
  formatPreviousStart: (startsAt: string): string => `It was on ${startsAt}.`,
  formatRefund: (amount: string): string => `${amount} went back to your balance.`,
  formatCredit: (amount: string): string =>
    `We added ${amount} to your balance, for your next booking.`,
  formatUnusedPayment: (roomName: string): string => `We couldn’t apply a payment to ${roomName}.`,
  formatProgress: (paidShareCount: number, shareCount: number): string =>
    `${paidShareCount} of ${shareCount} shares paid.`,
  formatShare: (amount: string): string => `Your share is ${amount}.`,
  formatDeadline: (deadline: string): string => `Payments close on ${deadline}.`,
};

const es: Translations<typeof en> = {
  titles: {
    confirmation: 'Reserva confirmada',
    reminder: 'Se acerca tu juego',
    group_paid: 'Se pagó una parte',
    group_failed: 'El grupo no completó el pago',
    group_reminder: 'Falta pagar tu parte',
    review_prompt: '¿Qué tal estuvo el juego?',
    booking_rescheduled: 'Tu juego cambió de horario',
    booking_cancelled: 'Reserva cancelada',
    booking_expired: 'Tu reserva venció',
    balance_credit: 'Tenés saldo a favor',
    slot_available: 'Se liberó un horario',
  },
  organiserWarningTitle: 'Tu grupo está por cerrar',
  ticketReady: 'Tu entrada ya está lista.',
  arrivalAdvice: 'Tené a mano tu código QR al llegar.',
  slotReleased: 'El horario se liberó.',
  bookingInvitation: 'Se lo queda quien reserve primero.',
  reviewInvitation: 'Calificá la sala y ayudá a otros a elegir.',
  formatGame: (roomName, startsAt) => `${roomName} · ${startsAt}.`,
  formatPreviousStart: (startsAt) => `Antes era el ${startsAt}.`,
  formatRefund: (amount) => `Te devolvimos ${amount} a tu saldo.`,
  formatCredit: (amount) => `Sumamos ${amount} a tu saldo, para tu próxima reserva.`,
  formatUnusedPayment: (roomName) => `No pudimos aplicar un pago a ${roomName}.`,
  formatProgress: (paidShareCount, shareCount) =>
    `${paidShareCount} de ${shareCount} partes pagadas.`,
  formatShare: (amount) => `Tu parte es de ${amount}.`,
  formatDeadline: (deadline) => `Hay tiempo para pagar hasta el ${deadline}.`,
};

const notificationText = { en, es };

/** A sentence is undefined if details lacks one of its values. */
function listSentences(
  kind: NotificationKind,
  details: NotificationDetails,
  language: Language,
): (string | undefined)[] {
  const text = notificationText[language];
  const { roomName, timeZone, amountCents, paidShareCount = 0, shareCount } = details;
  const formatInstant = (instant: string | undefined): string | undefined =>
    instant && timeZone && formatDateTime(instant, timeZone, language, 'longDateTime');
  const startsAt = formatInstant(details.startsAt);
  const previousStartsAt = formatInstant(details.previousStartsAt);
  const deadline = formatInstant(details.deadline);
  const amount = amountCents ? formatMoney(amountCents, language) : undefined;
  const game = roomName && startsAt && text.formatGame(roomName, startsAt);
  const progress = shareCount ? text.formatProgress(paidShareCount, shareCount) : undefined;
  const refund = amount && text.formatRefund(amount);

  switch (kind) {
    case 'confirmation':
      return [game, text.ticketReady];
    case 'booking_rescheduled':
      return [game, previousStartsAt && text.formatPreviousStart(previousStartsAt)];
    case 'reminder':
      return [game, text.arrivalAdvice];
    case 'review_prompt':
      return [game, text.reviewInvitation];
    case 'slot_available':
      return [game, text.bookingInvitation];
    case 'group_paid':
      return [game, progress];
    case 'group_reminder':
      return [
        game,
        amount ? text.formatShare(amount) : progress,
        deadline && text.formatDeadline(deadline),
      ];
    case 'group_failed':
    case 'booking_expired':
      return [game, text.slotReleased, refund];
    case 'booking_cancelled':
      return [game, refund];
    case 'balance_credit':
      return [roomName && text.formatUnusedPayment(roomName), amount && text.formatCredit(amount)];
  }
}

/** Dates are absolute, because an inbox item or a mail can be read days later. */
export function formatNotification(
  { kind, details }: Pick<Notification, 'kind' | 'details'>,
  language: Language,
): { title: string; body: string } {
  const text = notificationText[language];
  const isOrganiserWarning = kind === 'group_reminder' && details.amountCents === undefined;
  return {
    title: isOrganiserWarning ? text.organiserWarningTitle : text.titles[kind],
    body: listSentences(kind, details, language).filter(Boolean).join(' '),
  };
}
