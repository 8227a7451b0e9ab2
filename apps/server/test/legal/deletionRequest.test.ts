import { MINUTE_MS } from '@escape-room/contract';
import { afterAll, expect, it } from 'vitest';
import { insertSlotBooking } from '../support/catalog';
import { createTestSlot, createTestUser } from '../support/factories';
import { submitForm } from '../support/forms';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

async function requestLink(user) {
  await submitForm(server, '/delete-account', { email: ` ${user.email.toUpperCase()}` });
  await server.jobRunner.drainQueue();
  const [url, token] = /http\S+token=(\w+)/.exec(
    server.smtpServer.listMailsTo(user.email).at(-1).text,
  );
  return { url, token };
}

const submitConfirmation = (token) => submitForm(server, '/delete-account/confirm', { token });

async function countDeletionJobs(user) {
  const { rowCount } = await server.pool.query(
    `SELECT FROM graphile_worker.jobs JOIN graphile_worker._private_jobs USING (id)
     WHERE task_identifier = 'delete_account' AND payload->>'userId' = $1`,
    [user.id],
  );
  return rowCount;
}

it('enqueues one deletion, and only when the mailed link is confirmed', async () => {
  const user = await createTestUser(server, { balanceCents: 150_050 });
  for (const status of ['confirmed', 'cancelled']) {
    await insertSlotBooking(server, (await createTestSlot(server)).id, { userId: user.id, status });
  }
  const otherLink = await requestLink(user);
  const { url, token } = await requestLink(user);

  const { body: page } = await server.api.get(url);
  expect(page).toContain(user.email);
  expect(page).toContain('1.500,50');
  expect(page).toContain('Próximas reservas</dt><dd>1</dd>');
  expect(await countDeletionJobs(user)).toBe(0);

  const responses = await Promise.all([token, token, otherLink.token].map(submitConfirmation));
  expect(responses.map(({ status }) => status).sort()).toEqual([303, 400, 400]);
  expect(await countDeletionJobs(user)).toBe(1);
  expect((await server.api.get(url)).status).toBe(400);
});

it('refuses an unknown or expired token', async () => {
  const user = await createTestUser(server);
  const { token } = await requestLink(user);
  for (const unknownToken of ['', '\0', 'a'.repeat(64)]) {
    expect((await submitConfirmation(unknownToken)).status).toBe(400);
  }
  server.clock.advanceTime(30 * MINUTE_MS);
  expect((await submitConfirmation(token)).status).toBe(400);
  expect(await countDeletionJobs(user)).toBe(0);

  await server.jobRunner.runAllJobs();
  expect(await server.database.selectFrom('accountDeletionTokens').selectAll().execute()).toEqual(
    [],
  );
});

it('gives the same replies whether or not the account exists', async () => {
  const user = await createTestUser(server, { locale: 'es' });
  for (const email of [user.email, 'nobody@example.com']) {
    for (let index = 0; index < 5; index++) {
      const { headers } = await submitForm(server, '/delete-account', { email });
      expect(headers.get('location')).toBe('/delete-account/sent');
    }
    expect((await submitForm(server, '/delete-account', { email })).status).toBe(429);
  }
  await server.jobRunner.drainQueue();
  expect(server.smtpServer.listMailsTo('nobody@example.com')).toEqual([]);
  expect(server.smtpServer.listMailsTo(user.email)[0].subject).toBe(
    'Confirmá que querés eliminar tu cuenta',
  );
});
