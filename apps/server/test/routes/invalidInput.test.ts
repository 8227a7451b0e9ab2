import * as contract from '@escape-room/contract';
import { afterAll, expect, it } from 'vitest';
import { listStoredFiles, readAllTables } from '../support/storedData';
import { startTestServer } from '../support/testServer';
import { ROUTE_CASES } from './routeCases';
import { listRequestFields, replaceRequestField, sendRouteRequest } from './routeRequest';

const server = await startTestServer();
afterAll(() => server.close());

/** No field accepts either value. */
const INVALID_TEXT = 'a\0b';
const INVALID_OBJECT = { unexpected: true };

const ENDPOINTS = Object.entries(contract)
  .filter(([exportName]) => exportName.endsWith('Endpoints'))
  .flatMap(([, endpoints]) => Object.values(endpoints));

function listContractFields(routeName) {
  const endpoint = ENDPOINTS.find(({ method, path }) => `${method} ${path}` === routeName) ?? {};
  return listRequestFields({
    params: endpoint.params?.shape,
    query: endpoint.query?.shape,
    body: endpoint.body?.shape,
    headers: endpoint.requiresIdempotencyKey && { 'idempotency-key': true },
  });
}

/** Returns, in lower case, the names of the fields that an error response reports. */
function listReportedFields({ body }) {
  if (typeof body === 'string') {
    const controls = body.match(/<[^>]*aria-invalid="true"[^>]*>/g);
    // A page without an invalid control reports its link, whose only input is the token.
    return controls?.map((tag) => / name="(\w+)"/.exec(tag)[1].toLowerCase()) ?? ['token'];
  }
  const { code, message, fieldErrors = {} } = body.error;
  return code === 'invalid_signed_url'
    ? message.split(/\W+/)
    : Object.keys(fieldErrors).map((fieldPath) => fieldPath.split('.')[0].toLowerCase());
}

const readStoredData = () => Promise.all([readAllTables(server), listStoredFiles(server)]);

it.each(Object.entries(ROUTE_CASES))(
  '%s names each invalid field and changes nothing',
  async (routeName, [, createRequest]) => {
    const request = await createRequest(server);
    const fields = listRequestFields(request);
    expect(fields).toEqual(expect.arrayContaining(listContractFields(routeName)));
    const invalidRequests = fields.flatMap((field) => {
      const [part, fieldName] = field;
      return (part === 'body' ? [INVALID_TEXT, INVALID_OBJECT] : [INVALID_TEXT]).map((value) => [
        fieldName === '*' ? 'url' : fieldName,
        // HTTP cannot carry NUL in a header.
        replaceRequestField(request, field, part === 'headers' ? encodeURI(value) : value),
      ]);
    });
    if (request.body) {
      invalidRequests.push(
        ['body', { ...request, rawBody: Buffer.from('{"a":') }],
        ['body', { ...request, rawBody: Buffer.alloc(contract.MAX_JSON_BODY_BYTES + 1, ' ') }],
        ['content-type', replaceRequestField(request, ['headers', 'content-type'], 'text/xml')],
      );
    }
    // Any authenticated request can record the use of its session.
    await request.caller?.api.get('/me');
    const initialData = await readStoredData();

    for (const [fieldName, invalidRequest] of invalidRequests) {
      const response = await sendRouteRequest(server, routeName, invalidRequest);
      if (request.ignoresInvalidInput && response.status === 200) continue;
      expect(String(response.status), fieldName).toMatch(/^4/);
      expect(listReportedFields(response)).toContain(fieldName.toLowerCase());
    }
    if (request.image) {
      const { status, body } = await sendRouteRequest(server, routeName, {
        ...request,
        rawBody: Buffer.from('text'),
      });
      expect([status, body.error.code]).toEqual([400, 'invalid_image']);
    }

    expect(await readStoredData()).toEqual(initialData);
    expect((await sendRouteRequest(server, routeName, request)).status).toBeLessThan(400);
  },
);
