import type { Translations } from '../translations';

const en = {
  title: 'My alerts',
  offer: 'Tell me if a time opens',
  offDescription: 'One notification, for this day.',
  onDescription: 'Alert on for this day.',
  explanation: 'We’ll tell you once when a time opens on these days. An alert doesn’t hold it.',
  remove: 'Remove the alert for {{roomName}}, {{date}}',
  emptyTitle: 'No alerts',
  emptyMessage: 'When the time you want is taken, turn on an alert for that day in the room.',
};

const es: Translations<typeof en> = {
  title: 'Mis alertas',
  offer: 'Avisame si se libera un horario',
  offDescription: 'Te avisamos una vez, solo por este día.',
  onDescription: 'Activada para este día.',
  explanation:
    'Te avisamos una vez cuando se libere un horario en estos días. La alerta no lo reserva.',
  remove: 'Quitar la alerta de {{roomName}}, {{date}}',
  emptyTitle: 'No tenés alertas',
  emptyMessage: 'Si el horario que querés está ocupado, activá una alerta para ese día en la sala.',
};

export const slotAlertText = { en, es };
