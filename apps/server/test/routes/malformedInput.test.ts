import { MAX_JSON_BODY_BYTES } from '@escape-room/contract';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer';
import { ROUTE_CASES } from './routeCases';
import { listRequestFields, replaceRequestField, sendRouteRequest } from './routeRequest';

const server = await startTestServer();
afterAll(() => server.close());

const SEED = Number(process.env.PROPERTY_TEST_SEED ?? 20270111);
const RANDOM_RUN_COUNT = Number(process.env.PROPERTY_TEST_RUN_COUNT ?? 15);
const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const NUMBERS = [
  0,
  -1,
  0.5,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1 - 2 ** 53,
  2 ** 63,
  1e-170,
  Number.MAX_VALUE,
  Number.MIN_VALUE,
];
const DATES = [
  '2027-02-30',
  '0000-01-01',
  '2999-12-31',
  '9999-12-31',
  'infinity',
  '2027-02-30T25:61:61Z',
  '0000-01-01T00:00:00Z',
  '2999-12-31T23:59:59.999Z',
  '+275760-09-13T00:00:00Z',
  '2027-01-11T15:00Z',
  `2027-01-11T15:00:00.${'9'.repeat(200)}Z`,
];
const TEXTS = [
  '',
  ' ',
  '\0',
  '\uD800',
  'a\uDC00b',
  '😀'.repeat(100),
  'a'.repeat(5000),
  'NaN',
  '1e999',
  `'"\\%_;--`,
  '{a,b}',
  '__proto__',
  'a\r\nb',
  MAX_UUID,
];
const VALUES = [
  ...NUMBERS,
  ...DATES,
  ...TEXTS,
  undefined,
  null,
  true,
  [],
  ['a', 'b'],
  [null],
  {},
  { toString: 1 },
];

/** Well-formed cursors of both shapes that the lists use. */
const CURSORS = [...NUMBERS, ...DATES, '\0', null]
  .flatMap((value) => [value, [value, MAX_UUID]])
  .map((sortKey) => Buffer.from(JSON.stringify(sortKey)).toString('base64url'));

const HEADER_NAMES = [
  'accept',
  'accept-encoding',
  'accept-language',
  'authorization',
  'content-encoding',
  'content-type',
  'cookie',
  'idempotency-key',
  'if-match',
  'if-modified-since',
  'range',
  'sec-fetch-dest',
  'x-forwarded-for',
];
const HEADER_VALUES = [
  undefined,
  '',
  ',;=',
  'ÿ%00',
  'a'.repeat(5000),
  '__proto__',
  'document',
  'Bearer a.b.c',
  'bytes=99999999-',
  'es;q=NaN',
  'fe80::1%eth0',
  'text/plain',
  'application/json; charset=utf-16',
];

const RAW_BODIES = [
  '',
  '{',
  'null',
  '[]',
  '"a"',
  '1e999',
  '{"__proto__":{"a":1}}',
  '%=%&%FF',
  [0xff, 0xd8, 0xff, 0],
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
  'a'.repeat(MAX_JSON_BODY_BYTES + 1),
].map((content) => Buffer.from(content));

function listValues([part, fieldName]) {
  if (part === 'headers') return HEADER_VALUES;
  return fieldName === 'cursor' ? [...TEXTS, ...CURSORS] : VALUES;
}

function createMutationArbitrary(fields) {
  return fc.constantFrom(...fields).chain((field) =>
    fc.record({
      field: fc.constant(field),
      value: fc.oneof(
        fc.constantFrom(...listValues(field)),
        field[0] === 'headers' ? fc.string() : fc.jsonValue({ stringUnit: 'binary', maxDepth: 2 }),
      ),
    }),
  );
}

const applyMutation = (request, { field, value, rawBody }) =>
  field ? replaceRequestField(request, field, value) : { ...request, rawBody };

it.each(Object.entries(ROUTE_CASES))(
  '%s returns no 5xx for malformed input',
  async (routeName, [, createRequest]) => {
    let request = await createRequest(server);
    const isWrite = !routeName.startsWith('GET');
    const fields = listRequestFields(request);
    // Each listed value is tried alone in each field; the random runs then combine values and headers.
    const examples = [
      ...fields.flatMap((field) => listValues(field).map((value) => ({ field, value }))),
      ...(isWrite ? RAW_BODIES.map((rawBody) => ({ rawBody })) : []),
    ].map((mutation) => [[mutation]]);
    const mutationArbitrary = createMutationArbitrary([
      ...fields,
      ...HEADER_NAMES.map((name) => ['headers', name]),
    ]);

    await fc.assert(
      fc.asyncProperty(
        fc.array(mutationArbitrary, { minLength: 1, maxLength: 3 }),
        async (mutations) => {
          server.logs.length = 0;
          const { status } = await sendRouteRequest(
            server,
            routeName,
            mutations.reduce(applyMutation, request),
          );
          expect(status, server.logs.find(({ err }) => err)?.err.message).toBeLessThan(500);
          // An accepted write can consume its session, token or slot.
          if (isWrite && status < 400) request = await createRequest(server);
        },
      ),
      { seed: SEED, examples, numRuns: examples.length + RANDOM_RUN_COUNT },
    );
  },
);
