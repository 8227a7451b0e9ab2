import { HTTPError } from 'ky';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';
import * as z from 'zod';
import { ApiError } from '../http/ApiError';

const MAX_CAUSE_DEPTH = 5;
const IDENTIFIER_PATTERN = /^[\w .:-]{1,64}$/;
const STACK_FRAME_PATTERN = /^ {4}at /;
/** The SQLSTATE classes whose messages quote identifiers and never a value. */
const VALUE_FREE_SQL_STATE_PATTERN = /^(?:08|2[358]|3D|4[02]|5[3578])/;
const VALUE_FREE_MESSAGE_PATTERNS = [
  /^Cannot read properties of (?:undefined|null)/,
  /^[\w.]+ is not (?:a function|defined)$/,
  // The connection failures of pg, which have no code.
  /^(?:Connection terminated[a-z ]*|timeout exceeded when trying to connect)$/,
  // The enhanced status code of an SMTP reply, such as 5.7.1.
  /(?<=: [45]\d\d[ -])[45]\.\d{1,3}\.\d{1,3}(?= )/,
];

/** Fields of system, PostgreSQL and SMTP errors that never hold a user's data. */
const DIAGNOSTIC_FIELD_NAMES = [
  'code',
  'syscall',
  'hostname',
  'address',
  'port',
  'table',
  'column',
  'constraint',
  'routine',
  'command',
  'responseCode',
];

function listStackFrames({ stack = '', message }: Error): string[] {
  const messageLines = message.split('\n');
  return stack
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line) && !messageLines.includes(line))
    .map((line) => line.trim());
}

/** Returns the part of the message that is known to quote no value. */
function getSafeMessage(error: Error): string | undefined {
  if (error instanceof ApiError) return error.message;
  if (error instanceof pg.DatabaseError) {
    return VALUE_FREE_SQL_STATE_PATTERN.test(error.code ?? '') ? error.message : undefined;
  }
  if (error instanceof z.ZodError) {
    return error.issues.map(({ path, code }) => `${path.join('.')}: ${code}`).join(', ');
  }
  return VALUE_FREE_MESSAGE_PATTERNS.map((pattern) => pattern.exec(error.message)?.[0]).find(
    Boolean,
  );
}

/**
 * An allowlist: libraries put rejected values, recipients, URLs and request headers in an error's
 * message and properties.
 */
function serializeError(error: unknown, depth = 0): object | undefined {
  if (error === undefined || depth > MAX_CAUSE_DEPTH) return undefined;
  if (!(error instanceof Error)) return { type: typeof error };
  const diagnosticFields = Object.entries(error).filter(
    ([name, value]) => DIAGNOSTIC_FIELD_NAMES.includes(name) && IDENTIFIER_PATTERN.test(`${value}`),
  );
  return {
    type: error instanceof DOMException ? error.name : error.constructor.name,
    message: getSafeMessage(error),
    responseCode: error instanceof HTTPError ? error.response.status : undefined,
    ...Object.fromEntries(diagnosticFields),
    stack: listStackFrames(error),
    cause: serializeError(
      error instanceof AggregateError ? error.errors[0] : error.cause,
      depth + 1,
    ),
  };
}

/** Writes JSON lines without tokens, signed URLs or personal data. Log an error as `err`. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino(
    {
      level,
      timestamp: pino.stdTimeFunctions.isoTime,
      serializers: {
        err: (error) => serializeError(error),
        // Fastify's serializer includes the URL and the client's address.
        req: ({ method }: { method: string }) => ({ method }),
      },
      hooks: {
        // pino and Fastify both use an error's message as the message of its record.
        logMethod(parameters, writeRecord) {
          const [subject, message] = parameters as unknown[];
          const fields = (subject instanceof Error ? { err: subject } : subject) as
            { err?: unknown } | undefined;
          if (
            fields?.err instanceof Error &&
            (message ?? fields.err.message) === fields.err.message
          ) {
            return writeRecord.call(this, fields, 'error');
          }
          return writeRecord.apply(this, parameters);
        },
      },
    },
    destination,
  );
}
