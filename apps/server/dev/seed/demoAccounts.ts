export const DEMO_PASSWORD = 'demo1234';
export const DEMO_TIME_ZONE = 'America/Argentina/Buenos_Aires';

export const DEMO_ACCOUNTS = {
  player: {
    role: 'Player',
    name: 'Lucía Fernández',
    email: 'demo@example.com',
    description: 'Has a balance, tickets, a game to review and an open group.',
  },
  friend: {
    role: 'Friend',
    name: 'Mateo Acosta',
    email: 'friend@example.com',
    description: 'Can join that group and pay its last share.',
  },
  gameMaster: {
    role: 'Game Master',
    name: 'Martín Sosa',
    email: 'gm@example.com',
    description: 'Checks players in at the Buenos Aires venues.',
  },
};
