import type { Translations } from '../translations';

const en = {
  formatSubject: (roomName: string): string => `Reported review: ${roomName}`,
  instructions: 'A player reported this review. It is still visible. To hide it, run:',
  venue: 'Venue',
  stars: 'Stars',
  reviewText: 'Review text',
};

const es: Translations<typeof en> = {
  formatSubject: (roomName) => `Reseña denunciada: ${roomName}`,
  instructions: 'Un jugador denunció esta reseña. Sigue visible. Para ocultarla, ejecutá:',
  venue: 'Local',
  stars: 'Estrellas',
  reviewText: 'Texto de la reseña',
};

export const reviewReportText = { en, es };
