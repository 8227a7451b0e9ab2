import { resolveLanguage, type Language } from '@escape-room/contract';
import type { FastifyRequest } from 'fastify';

/** Returns null if Accept-Language states no preference. */
export function findRequestLanguage(request: FastifyRequest): Language | null {
  const header = request.headers['accept-language'];
  return header && header !== '*' ? resolveLanguage(header) : null;
}

/** Link preview crawlers state no preference, and get the language of the launch country. */
export function getPageLanguage(request: FastifyRequest): Language {
  return findRequestLanguage(request) ?? 'es';
}
