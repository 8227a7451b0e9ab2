import pg from 'pg';

const SQL_STATES = {
  uniqueViolation: '23505',
  exclusionViolation: '23P01',
  unknownDatabase: '3D000',
  undefinedTable: '42P01',
  duplicateDatabase: '42P04',
  tooManyConnections: '53300',
  lockNotAvailable: '55P03',
  adminShutdown: '57P01',
  crashShutdown: '57P02',
  cannotConnectNow: '57P03',
} as const;

export function hasSqlState(
  error: unknown,
  ...stateNames: (keyof typeof SQL_STATES)[]
): error is pg.DatabaseError {
  return (
    error instanceof pg.DatabaseError && stateNames.some((name) => SQL_STATES[name] === error.code)
  );
}
