import formBody from '@fastify/formbody';
import type { FastifyInstance, RouteHandlerMethod } from 'fastify';
import { PUBLIC_ROUTE } from './publicRoute';

/** Registers a public POST that accepts an HTML form; API routes accept JSON only. */
export function registerFormRoute(
  server: FastifyInstance,
  path: string,
  handleForm: RouteHandlerMethod,
): void {
  server.register(async (scope) => {
    await scope.register(formBody);
    scope.post(path, PUBLIC_ROUTE, handleForm);
  });
}
