import type { Translations } from '../translations';

const en = {
  city: 'City',
  allCities: 'All cities',
  useLocation: 'Use my location',
  useLocationDescription: 'Picks the nearest city and shows the closest rooms first.',
  locationUnavailable: "We couldn't get your location. Allow it in your settings, or pick a city.",
  search: 'Search rooms or venues',
  clearSearch: 'Clear search',
  hidePlayed: 'Hide played',
  pickDate: 'When?',
  anyDate: 'Any date',
  players: 'Players',
  anyPlayerCount: 'Any',
  roomType: 'Room type',
  allTypes: 'All',
  noOpenTimes: 'No open times for now',
  emptyTitle: 'No rooms match',
  emptyMessage: 'Try another date, type or number of players.',
  noMatch: 'Nothing found for “{{searchText}}”. Check the spelling or use fewer filters.',
  noMatchInCity: 'Nothing found for “{{searchText}}” in {{city}}.',
  searchAllCities: 'Search all cities',
  resetFilters: 'Reset filters',
};

const es: Translations<typeof en> = {
  city: 'Ciudad',
  allCities: 'Todo el país',
  useLocation: 'Usar mi ubicación',
  useLocationDescription: 'Te mostramos primero las salas que tenés más cerca.',
  locationUnavailable:
    'No pudimos obtener tu ubicación. Dale permiso en los ajustes o elegí una ciudad.',
  search: 'Buscá una sala o un local',
  clearSearch: 'Borrar búsqueda',
  hidePlayed: 'Ocultar jugadas',
  pickDate: '¿Cuándo?',
  anyDate: 'Cualquier día',
  players: 'Jugadores',
  anyPlayerCount: 'Todos',
  roomType: 'Tipo de sala',
  allTypes: 'Todas',
  noOpenTimes: 'Sin horarios libres por ahora',
  emptyTitle: 'No hay salas con esos filtros',
  emptyMessage: 'Probá con otra fecha, otro tipo u otra cantidad de jugadores.',
  noMatch: 'Revisá cómo se escribe “{{searchText}}” o usá menos filtros.',
  noMatchInCity: 'No encontramos “{{searchText}}” en {{city}}.',
  searchAllCities: 'Buscar en todo el país',
  resetFilters: 'Borrar filtros',
};

export const exploreText = { en, es };
