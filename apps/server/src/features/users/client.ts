import type { Language } from '@escape-room/contract';
import type { FastifyRequest } from 'fastify';
import { getClientNetwork } from '../../http/rateLimiter';
import { findRequestLanguage } from '../../http/requestLanguage';

/** The sender of a request that has no session. */
export interface Client {
  network: string;
  deviceLanguage: Language | null;
}

export function getClient(request: FastifyRequest): Client {
  return { network: getClientNetwork(request.ip), deviceLanguage: findRequestLanguage(request) };
}
