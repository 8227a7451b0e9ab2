import { randomUUID } from 'node:crypto';

/**
 * Each method takes `(path, body?, headers?)` and resolves to `{status, headers, body}`. A JSON
 * body is parsed, a text body is a string, and any other is a Buffer. A POST gets a new
 * Idempotency-Key unless headers has one; a header set to undefined is omitted.
 */
export function createApiClient(baseUrl, token = undefined) {
  const createMethod =
    (method) =>
    async (path, body = undefined, headers = {}) => {
      const isJson = body !== undefined && !Buffer.isBuffer(body);
      const requestHeaders = {
        authorization: token && `Bearer ${token}`,
        'content-type': isJson ? 'application/json' : undefined,
        'idempotency-key': method === 'POST' ? randomUUID() : undefined,
        ...headers,
      };
      const response = await fetch(new URL(path, baseUrl), {
        method,
        headers: Object.entries(requestHeaders).filter(([, value]) => value !== undefined),
        body: isJson ? JSON.stringify(body) : body,
        redirect: 'manual',
      });
      return { status: response.status, headers: response.headers, body: await readBody(response) };
    };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

async function readBody(response) {
  const contentType = response.headers.get('content-type') ?? '';
  if (contentType.includes('json')) return response.json();
  if (contentType.startsWith('text/')) return response.text();
  return Buffer.from(await response.arrayBuffer());
}
