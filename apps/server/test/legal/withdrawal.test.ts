import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@escape-room/contract';
import { afterAll, expect, it } from 'vitest';
import { submitForm } from '../support/forms';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const createFields = (overrides = {}) => ({
  name: 'Ana Núñez',
  email: `${randomUUID()}@example.com`,
  bookingCode: 'K7M2P9QX',
  comment: '<b>No puedo ir</b>',
  ...overrides,
});
const listStoredRequests = (email) =>
  server.database.selectFrom('withdrawalRequests').selectAll().where('email', '=', email).execute();

it.each([
  ['es-AR', 'Recibimos tu pedido'],
  ['en-US', 'We got your'],
])('shows a request code and mails it to both parties in %s', async (locale, expectedText) => {
  const fields = createFields();
  const headers = { 'accept-language': locale };
  const response = await submitForm(server, '/withdrawal', fields, headers);
  expect(response.status).toBe(303);
  const { body: page } = await server.api.get(response.headers.get('location'), undefined, headers);
  expect(page).toContain(expectedText);
  const [requestCode] = /ARR-\d+/.exec(page);
  await server.jobRunner.drainQueue();

  const [receipt, ...otherReceipts] = server.smtpServer.listMailsTo(fields.email);
  expect(otherReceipts).toEqual([]);
  expect(receipt.subject).toMatch(new RegExp(`^${expectedText}.*${requestCode}$`));
  expect(receipt.text).toContain('11/01/2027, 12:00');

  const notice = server.smtpServer.listMailsTo('operator@example.com').at(-1);
  expect(notice.subject).toBe(`Pedido de arrepentimiento ${requestCode}`);
  expect(notice.replyTo.text).toBe(fields.email);
  expect(notice.html).toContain('&lt;b&gt;No puedo ir');
  for (const value of [fields.name, fields.bookingCode, fields.comment]) {
    expect(notice.text).toContain(value);
    expect(receipt.text).not.toContain(value);
  }
  expect(await listStoredRequests(fields.email)).toEqual([]);
});

it.each([
  ['name', ' '],
  ['email', 'ana@'],
  ['bookingCode', 'K7\0'],
  ['comment', 'x'.repeat(1001)],
])('shows an invalid %s at its field and keeps the input', async (fieldName, value) => {
  const fields = createFields({ comment: 'No puedo ir', [fieldName]: value });
  const { status, body } = await submitForm(server, '/withdrawal', fields);

  expect(status).toBe(400);
  expect(body.match(/\w+(?=-description" class="error")/g)).toEqual([fieldName]);
  for (const fieldValue of Object.values(fields)) expect(body).toContain(fieldValue);
  expect(await listStoredRequests(fields.email)).toEqual([]);
});

it('returns the form for a body that is absent or repeats a field', async () => {
  expect((await server.api.post('/withdrawal')).status).toBe(400);
  const response = await submitForm(server, '/withdrawal', 'name=A&name=B&email=a@example.com');
  expect(response).toMatchObject({ status: 400, body: expect.stringContaining('a@example.com') });
});

it.each([
  ['email', 5, { email: 'limited@example.com' }, {}],
  ['client address', 20, {}, { 'x-forwarded-for': '203.0.113.7' }],
])('limits requests per %s and keeps the input', async (_subject, maxCount, overrides, headers) => {
  const submitRequest = () => submitForm(server, '/withdrawal', createFields(overrides), headers);
  for (let index = 0; index < maxCount; index++) expect((await submitRequest()).status).toBe(303);

  const { status, body } = await submitRequest();
  expect(status).toBe(429);
  expect(body).toContain('demasiados pedidos');
  expect(body).toContain('value="Ana Núñez"');
});

it('deletes a request that was never delivered after 30 days', async () => {
  const fields = createFields();
  await server.database
    .insertInto('withdrawalRequests')
    .values({ ...fields, language: 'es', createdAt: server.clock.getCurrentTime() })
    .execute();
  server.clock.advanceTime(30 * DAY_MS);
  await server.jobRunner.runAllJobs();
  expect(await listStoredRequests(fields.email)).toHaveLength(1);
  server.clock.advanceTime(1);
  await server.jobRunner.runAllJobs();
  expect(await listStoredRequests(fields.email)).toEqual([]);
});
