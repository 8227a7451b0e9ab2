import type { Translations } from '../translations';

const en = {
  title: 'Pick a time',
  date: 'Date',
  today: 'Today',
  tomorrow: 'Tomorrow',
  openCalendar: 'Open calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  dateWithoutTimes: '{{date}}, no open times',
  statuses: { held: 'Taken', booked: 'Taken', closed: 'Closed', own: 'Yours' },
  noTimesOnDate: 'No open times on this day.',
  noTimes: 'No open times in the next {{dayCount}} days.',
  showDate: 'See {{date}}',
};

const es: Translations<typeof en> = {
  title: 'Elegí un horario',
  date: 'Fecha',
  today: 'Hoy',
  tomorrow: 'Mañana',
  openCalendar: 'Abrir calendario',
  previousMonth: 'Mes anterior',
  nextMonth: 'Mes siguiente',
  dateWithoutTimes: '{{date}}, sin horarios libres',
  statuses: { held: 'Ocupado', booked: 'Ocupado', closed: 'Cerrado', own: 'Tuyo' },
  noTimesOnDate: 'No hay horarios libres este día.',
  noTimes: 'No hay horarios libres en los próximos {{dayCount}} días.',
  showDate: 'Ver el {{date}}',
};

export const slotText = { en, es };
