import { hasSqlState } from './sqlState';

const SOCKET_ERROR_CODES = [
  'EAI_AGAIN',
  'ECONNREFUSED',
  'ECONNRESET',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EPIPE',
  'ETIMEDOUT',
];

/** pg gives these errors neither a class nor a code. */
const DRIVER_MESSAGE_PATTERN =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** True if a connection was lost or could not be opened, so that a later attempt can succeed. */
export function isConnectionError(error: unknown): error is Error {
  if (!(error instanceof Error)) return false;
  const { code = '', syscall, message }: NodeJS.ErrnoException = error;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.includes(code) ||
    DRIVER_MESSAGE_PATTERN.test(message) ||
    hasSqlState(error, 'adminShutdown', 'crashShutdown', 'cannotConnectNow', 'tooManyConnections')
  );
}
