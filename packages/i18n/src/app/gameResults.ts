import type { Translations } from '../translations';

const en = {
  escaped: {
    headline: 'You escaped',
    option: 'Escaped',
    shareMessage: 'We escaped from {{roomName}} at {{venueName}} in {{duration}}!',
  },
  notEscaped: {
    headline: 'Not this time',
    option: "Didn't escape",
    shareMessage: '{{roomName}} at {{venueName}} beat us after {{duration}}. Can you get out?',
  },
  share: 'Share result',
  shareWithPhoto: 'Share photo and result',
  escapeRate: '{{percentage}}% of teams escape',
  totals: { resultCount: 'Timed games', escapeCount: 'Escapes', bestDuration: 'Best time' },
  form: {
    title: 'Game result',
    record: 'Record result',
    correct: '{{result}}. Correct result',
    outcomeRequired: 'Choose whether they escaped.',
    minutes: 'Minutes',
    seconds: 'Seconds',
    range: 'From 0 to {{max}}.',
    invalidDuration: 'Enter a time of up to {{max}} minutes.',
    hint: 'Time played, not time left.',
    save: 'Save result',
    saved: 'Result saved',
  },
};

const es: Translations<typeof en> = {
  escaped: {
    headline: '¡Escaparon!',
    option: 'Escaparon',
    shareMessage: '¡Escapamos de {{roomName}}, de {{venueName}}, en {{duration}}!',
  },
  notEscaped: {
    headline: 'Esta vez no se dio',
    option: 'No escaparon',
    shareMessage: '{{roomName}}, de {{venueName}}, nos ganó después de {{duration}}. ¿Te animás?',
  },
  share: 'Compartir resultado',
  shareWithPhoto: 'Compartir foto y resultado',
  escapeRate: 'Escapa el {{percentage}}% de los equipos',
  totals: { resultCount: 'Partidas', escapeCount: 'Escapes', bestDuration: 'Mejor tiempo' },
  form: {
    title: 'Resultado del juego',
    record: 'Cargar resultado',
    correct: '{{result}}. Corregir resultado',
    outcomeRequired: 'Elegí si escaparon o no.',
    minutes: 'Minutos',
    seconds: 'Segundos',
    range: 'De 0 a {{max}}.',
    invalidDuration: 'Ingresá un tiempo de hasta {{max}} minutos.',
    hint: 'El tiempo que jugaron, no el que les sobró.',
    save: 'Guardar resultado',
    saved: 'Resultado guardado',
  },
};

export const gameResultText = { en, es };
