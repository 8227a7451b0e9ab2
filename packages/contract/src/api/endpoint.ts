import type * as z from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  /** `optional` is public, and identifies the caller if the token of a valid session is sent. */
  access: 'public' | 'optional' | 'user' | 'gameMaster';
  requiresIdempotencyKey?: true;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** The 200 body. An endpoint without one replies 204. */
  response?: z.ZodType;
}

type SchemaKey = 'params' | 'query' | 'body' | 'response';

/** The value that a caller supplies for one part of an endpoint. */
export type EndpointInput<E extends Endpoint, Key extends SchemaKey> = E[Key] extends z.ZodType
  ? z.input<E[Key]>
  : undefined;

/** The value of one part of an endpoint after validation. */
export type EndpointOutput<E extends Endpoint, Key extends SchemaKey> = E[Key] extends z.ZodType
  ? z.output<E[Key]>
  : void;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}
