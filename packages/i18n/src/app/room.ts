import type { Translations } from '../translations';

const en = {
  title: 'Room',
  rating_one: 'Rated {{rating}} from {{count}} review',
  rating_other: 'Rated {{rating}} from {{count}} reviews',
  playerRange: '{{min}}–{{max}} players',
  minutes: '{{minutes}} min',
  kilometres: '{{kilometres}} km',
  perPlayer: 'per\u00A0player',
  photo: 'Photo {{number}} of {{total}}',
  previousPhoto: 'Previous photo',
  nextPhoto: 'Next photo',
  difficulty: 'Difficulty {{level}}/{{max}}',
  favourite: 'Favourite',
  favouriteRoom: 'Favourite: {{roomName}}',
  played: 'Already played',
  showTimes: 'View times',
  location: 'Location',
  openInMaps: 'Open in maps',
  cancellation: 'Cancellation',
  cancellationTerms_zero: 'Cancel until the game starts. The refund goes to your balance.',
  cancellationTerms_one:
    'Cancel up to {{count}} hour before the game. The refund goes to your balance.',
  cancellationTerms_other:
    'Cancel up to {{count}} hours before the game. The refund goes to your balance.',
  inactive: "This room isn't taking bookings.",
  unknownTitle: "We couldn't find this room",
  unknownMessage: 'The link may be incomplete or out of date.',
  exploreRooms: 'Explore rooms',
};

const es: Translations<typeof en> = {
  title: 'Sala',
  rating_one: 'Puntaje de {{rating}} en {{count}} reseña',
  rating_other: 'Puntaje de {{rating}} en {{count}} reseñas',
  playerRange: '{{min}}–{{max}} jugadores',
  minutes: '{{minutes}} min',
  kilometres: '{{kilometres}} km',
  perPlayer: 'por\u00A0jugador',
  photo: 'Foto {{number}} de {{total}}',
  previousPhoto: 'Foto anterior',
  nextPhoto: 'Foto siguiente',
  difficulty: 'Dificultad {{level}}/{{max}}',
  favourite: 'Favorita',
  favouriteRoom: 'Favorita: {{roomName}}',
  played: 'Ya la jugué',
  showTimes: 'Ver horarios',
  location: 'Ubicación',
  openInMaps: 'Abrir en el mapa',
  cancellation: 'Cancelación',
  cancellationTerms_zero: 'Podés cancelar hasta que empiece el juego. La devolución va a tu saldo.',
  cancellationTerms_one:
    'Podés cancelar hasta {{count}} hora antes del juego. La devolución va a tu saldo.',
  cancellationTerms_other:
    'Podés cancelar hasta {{count}} horas antes del juego. La devolución va a tu saldo.',
  inactive: 'Esta sala no está tomando reservas.',
  unknownTitle: 'No encontramos esta sala',
  unknownMessage: 'Puede que el link esté incompleto o desactualizado.',
  exploreRooms: 'Explorar salas',
};

export const roomText = { en, es };
