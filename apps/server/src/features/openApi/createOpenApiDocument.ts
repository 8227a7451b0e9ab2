import * as contract from '@escape-room/contract';
import { errorResponseSchema, idSchema, type Endpoint } from '@escape-room/contract';
import * as z from 'zod';
import {
  NON_CONTRACT_ROUTES,
  SIGNATURE_SECURITY_SCHEMES,
  type RouteDescription,
} from './nonContractRoutes';

const API_VERSION = '1';
const ENDPOINT_TABLE_SUFFIX = 'Endpoints';

const SECURITY_BY_ACCESS: Record<Endpoint['access'], object[]> = {
  public: [],
  optional: [{}, { session: [] }],
  user: [{ session: [] }],
  gameMaster: [{ session: ['gameMaster'] }],
};

const idempotencyHeadersSchema = z.object({
  'Idempotency-Key': idSchema.describe('A repeated key returns the first response'),
});

function convertSchema(schema: z.ZodType): z.core.JSONSchema.BaseSchema {
  // The output form forbids additional properties, which would make a new field a breaking change.
  return { ...z.toJSONSchema(schema, { io: 'input' }), $schema: undefined };
}

function describeContent(schema: z.ZodType): object {
  return { 'application/json': { schema: convertSchema(schema) } };
}

function describeParameters(location: string, schema: z.ZodObject | undefined): object[] {
  if (!schema) return [];
  const { properties = {}, required = [] } = convertSchema(schema);
  return Object.entries(properties).map(([name, propertySchema]) => ({
    name,
    in: location,
    required: required.includes(name),
    schema: propertySchema,
  }));
}

function describeOperation(
  tag: string,
  operationId: string,
  endpoint: Endpoint,
): RouteDescription['operation'] {
  const { summary, access, requiresIdempotencyKey, params, query, body, response } = endpoint;
  return {
    tags: [tag],
    operationId,
    summary,
    security: SECURITY_BY_ACCESS[access],
    parameters: [
      ...describeParameters('path', params),
      ...describeParameters('query', query),
      ...describeParameters('header', requiresIdempotencyKey && idempotencyHeadersSchema),
    ],
    requestBody: body && { required: true, content: describeContent(body) },
    responses: response
      ? { 200: { description: 'Success', content: describeContent(response) } }
      : { 204: { description: 'Success' } },
  };
}

/** Describes every `*Endpoints` table that the contract exports. */
function describeContractRoutes(): RouteDescription[] {
  return Object.entries(contract)
    .filter(([exportName]) => exportName.endsWith(ENDPOINT_TABLE_SUFFIX))
    .flatMap(([exportName, table]) => {
      const tag = exportName.slice(0, -ENDPOINT_TABLE_SUFFIX.length);
      return Object.entries(table as Record<string, Endpoint>).map(([operationId, endpoint]) => ({
        method: endpoint.method,
        path: endpoint.path,
        operation: describeOperation(tag, operationId, endpoint),
      }));
    });
}

export function createOpenApiDocument(publicUrl: string): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const { method, path, operation } of [...describeContractRoutes(), ...NON_CONTRACT_ROUTES]) {
    const pathItem = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {});
    pathItem[method.toLowerCase()] = {
      ...operation,
      responses: { ...operation.responses, default: { $ref: '#/components/responses/Error' } },
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Escape Room Booking API', version: API_VERSION },
    servers: [{ url: publicUrl }],
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer' },
        ...SIGNATURE_SECURITY_SCHEMES,
      },
      responses: { Error: { description: 'Error', content: describeContent(errorResponseSchema) } },
    },
  };
}
