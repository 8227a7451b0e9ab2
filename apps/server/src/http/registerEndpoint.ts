import type { Endpoint, EndpointOutput } from '@escape-room/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Caller } from './accessControl';
import { parseIdempotentRequest, type IdempotentRequest } from './idempotency';
import { parseInput } from './parseInput';

interface CallerByAccess {
  public: null;
  optional: Caller | null;
  user: Caller;
  gameMaster: Caller;
}

interface EndpointRequest<E extends Endpoint> {
  params: EndpointOutput<E, 'params'>;
  query: EndpointOutput<E, 'query'>;
  body: EndpointOutput<E, 'body'>;
  caller: CallerByAccess[E['access']];
  idempotentRequest: E['requiresIdempotencyKey'] extends true ? IdempotentRequest : undefined;
  request: FastifyRequest;
}

/** A string is a response that PostgreSQL has already serialized as JSON. */
type EndpointResult<E extends Endpoint> = EndpointOutput<E, 'response'> | string;

/** Fastify compiles a serializer from this schema, which also omits undeclared fields. */
function buildSerializerSchema(response: z.ZodType, isReplayable: boolean): object {
  return z.toJSONSchema(response, {
    target: 'openapi-3.0',
    override({ jsonSchema }) {
      // A stored response lacks the fields that later releases add, and must still serialize.
      if (isReplayable) delete jsonSchema.required;
    },
  });
}

export function registerEndpoint<E extends Endpoint>(
  server: FastifyInstance,
  endpoint: E,
  handleRequest: (request: EndpointRequest<E>) => EndpointResult<E> | Promise<EndpointResult<E>>,
): void {
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    config: { access: endpoint.access },
    schema: endpoint.response && {
      response: {
        200: buildSerializerSchema(endpoint.response, endpoint.requiresIdempotencyKey ?? false),
      },
    },
    async handler(request, reply: FastifyReply) {
      const { caller } = request;
      const input = {
        params: endpoint.params && parseInput(endpoint.params, request.params, 'params'),
        query: endpoint.query && parseInput(endpoint.query, request.query, 'query'),
        body: endpoint.body && parseInput(endpoint.body, request.body, 'body'),
      };
      const idempotentRequest =
        endpoint.requiresIdempotencyKey && caller
          ? parseIdempotentRequest(request, caller.userId, input)
          : undefined;
      const result = await handleRequest({
        ...input,
        caller,
        idempotentRequest,
        request,
      } as EndpointRequest<E>);
      return endpoint.response
        ? reply.type('application/json; charset=utf-8').send(result)
        : reply.code(204).send();
    },
  });
}
