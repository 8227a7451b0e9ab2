import type { Translations } from '../translations';

const en = {
  formatInvitation: (organiserName: string) => `${organiserName} invited you to play`,
  anonymousInvitation: 'You’re invited to play',
  formatPreview: (game: string, amount: string, deadline: string) =>
    `${game}. Your share is ${amount}. Pay by ${deadline}.`,
  formatGameFacts: (playerCount: number, durationMin: number) =>
    `${playerCount} ${playerCount === 1 ? 'player' : 'players'} · ${durationMin} min`,
  yourShare: 'Your share',
  payBy: 'Pay by',
  formatProgress: (paidShareCount: number, shareCount: number) =>
    `${paidShareCount} of ${shareCount} shares paid`,
  payShare: 'Pay my share',
  viewGroup: 'View group',
  findRoom: 'Find a room',
  openApp: 'Open in the app',
  formatDeadlineTerms: (deadline: string) =>
    `Every share must be paid by ${deadline}. Otherwise the time is released and your share is refunded.`,
  formatCancellationTerms: (deadline: string) =>
    `The organiser can cancel the confirmed booking until ${deadline}.`,
  noCancellationTerms: 'Once it’s confirmed, this booking can’t be cancelled.',
  refundTerms: 'Refunds go to your balance in the app, not to your card.',
  notices: {
    claimed: {
      title: 'No share is free right now',
      body: 'Others are paying the remaining shares. If someone doesn’t finish, theirs opens up again. Already started paying? Continue from the group.',
    },
    reserved: {
      title: 'Only the organiser’s share is left',
      body: 'Every other share is paid. The booking is confirmed as soon as the organiser pays.',
    },
    funded: {
      title: 'Everyone has paid',
      body: 'The booking is confirmed. If you paid a share, your ticket is ready.',
    },
    closed: {
      title: 'This group has closed',
      body: 'It can’t be paid any more. If you paid a share, the money is back in your balance.',
    },
    unknown: {
      title: 'We couldn’t find this invite',
      body: 'The link may be incomplete. Ask whoever invited you to send it again.',
    },
  },
};

const es: Translations<typeof en> = {
  formatInvitation: (organiserName) => `${organiserName} te invitó a jugar`,
  anonymousInvitation: 'Te invitaron a jugar',
  formatPreview: (game, amount, deadline) =>
    `${game}. Tu parte es de ${amount}. Podés pagar hasta el ${deadline}.`,
  formatGameFacts: (playerCount, durationMin) =>
    `${playerCount} ${playerCount === 1 ? 'jugador' : 'jugadores'} · ${durationMin} min`,
  yourShare: 'Tu parte',
  payBy: 'Pagá hasta el',
  formatProgress: (paidShareCount, shareCount) =>
    `${paidShareCount} de ${shareCount} partes pagadas`,
  payShare: 'Pagar mi parte',
  viewGroup: 'Ver grupo',
  findRoom: 'Buscar una sala',
  openApp: 'Abrir en la app',
  formatDeadlineTerms: (deadline) =>
    `Hay tiempo de pagar hasta el ${deadline}. Si falta alguna parte, el horario se libera y te devolvemos la tuya.`,
  formatCancellationTerms: (deadline) =>
    `Quien organiza puede cancelar la reserva confirmada hasta el ${deadline}.`,
  noCancellationTerms: 'Una vez confirmada, esta reserva no se puede cancelar.',
  refundTerms: 'Las devoluciones van a tu saldo en la app, no a tu tarjeta.',
  notices: {
    claimed: {
      title: 'Por ahora no quedan partes libres',
      body: 'Otras personas están pagando las partes que faltan. Si alguien no termina, la suya se libera. ¿Ya empezaste a pagar? Seguí desde el grupo.',
    },
    reserved: {
      title: 'Solo falta la parte de quien organiza',
      body: 'Las demás ya están pagadas. La reserva se confirma apenas pague la suya.',
    },
    funded: {
      title: 'Ya pagaron todos',
      body: 'La reserva está confirmada. Si pagaste una parte, tu entrada ya está lista.',
    },
    closed: {
      title: 'Este grupo ya cerró',
      body: 'Ya no se puede pagar. Si pagaste una parte, la plata volvió a tu saldo.',
    },
    unknown: {
      title: 'No encontramos esta invitación',
      body: 'Puede que el link esté incompleto. Pedile a quien te invitó que lo mande de nuevo.',
    },
  },
};

export const inviteText = { en, es };
