import { randomUUID } from 'node:crypto';
import {
  addMilliseconds,
  DAY_MS,
  groupSchema,
  HOUR_MS,
  MINUTE_MS,
  SHARE_CLAIM_DURATION_MS,
} from '@escape-room/contract';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import {
  approvePayment,
  createPendingBooking,
  createUserWithBalance,
  expectApiError,
  expectIntegrity,
  fetchBooking,
  fetchGroup,
  getBalanceCents,
  listInboxItems,
  payTestShare,
  requestSharePayment,
} from '../support/bookings';
import { createTestSlot, createTestUser } from '../support/factories';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const { clock, jobRunner } = server;
afterAll(() => server.close());
afterEach(() => expectIntegrity(server));

/** A total of 10,000. */
const createGroup = (shareCount, options = {}) =>
  createPendingBooking(server, { players: 5, shareCount, ...options });
const requestMembership = (user, group) => user.api.post(`/invites/${group.inviteToken}/members`);
const listInboxKinds = async (user) => (await listInboxItems(server, user)).map(({ kind }) => kind);

async function claimShare(group, balanceCents = 0) {
  const user = await (balanceCents
    ? createUserWithBalance(server, balanceCents)
    : createTestUser(server));
  const { status, body } = await requestSharePayment(user, group, true);
  expect(status).toBe(200);
  return { user, ...body };
}

describe('shares', () => {
  it.each([
    [3, [3334, 3333, 3333]],
    [6, [1670, 1666, 1666, 1666, 1666, 1666]],
  ])(
    'splits 10,000 into %i shares and starts the payment of the first',
    async (shareCount, expectedAmounts) => {
      const { user, booking, group, payment } = await createGroup(shareCount);
      expect(groupSchema.parse(group)).toEqual(await fetchGroup(user, group));
      expect(group.shares.map(({ amountCents }) => amountCents)).toEqual(expectedAmounts);
      expect(group).toMatchObject({
        status: 'open',
        deadline: addMilliseconds(clock.getCurrentTime(), DAY_MS).toISOString(),
        inviteUrl: `${server.url}/join/${group.inviteToken}`,
        shareAmountCents: expectedAmounts[1],
        availableShareCount: shareCount - 1,
      });
      expect(booking).toMatchObject({ groupId: group.id, holdUntil: group.deadline });
      expect(payment).toMatchObject({
        amountCents: expectedAmounts[0],
        shareId: group.shares[0].id,
      });
    },
  );

  it('confirms on the last share, paid by provider, by balance and by both', async () => {
    const { user, booking, group, payment } = await createGroup(3);
    const balancePayer = await claimShare(group, 5000);
    const mixedPayer = await claimShare(group, 1000);
    const unpaidMember = await createTestUser(server);
    await requestMembership(unpaidMember, group);
    expect(balancePayer.payment).toBeNull();
    expect(mixedPayer).toMatchObject({
      payment: { amountCents: 2333 },
      group: { claimBalanceUsedCents: 1000 },
    });
    await approvePayment(server, mixedPayer.payment.id);
    expect(await fetchGroup(user, group)).toMatchObject({
      status: 'open',
      paidShareCount: 2,
      unpaidMemberCount: 1,
    });
    expectApiError(await requestSharePayment(unpaidMember, group), 409, 'no_share_available');

    await approvePayment(server, payment.id);
    const fundedGroup = await fetchGroup(mixedPayer.user, group);
    expect(fundedGroup).toMatchObject({ status: 'funded', bookingStatus: 'confirmed' });
    expect(fundedGroup.shares.map(({ paymentRef }) => paymentRef)).toEqual([
      null,
      null,
      mixedPayer.payment.id,
    ]);
    expect(await listInboxKinds(user)).toEqual([
      'group_paid',
      'group_paid',
      'group_paid',
      'confirmation',
    ]);
    for (const member of [balancePayer.user, mixedPayer.user]) {
      expect((await fetchBooking(member, booking)).qrPayload).toContain(booking.code);
      expect(await listInboxKinds(member)).toEqual(['confirmation']);
      expectApiError(await requestSharePayment(member, group), 409, 'share_already_paid');
    }
    expectApiError(await unpaidMember.api.get(`/bookings/${booking.id}`), 404, 'not_found');
    expectApiError(await requestSharePayment(unpaidMember, group), 409, 'group_closed');
  });

  it("reserves the organiser's share after its claim expires", async () => {
    const { user, booking, group } = await createGroup(3, {
      user: await createUserWithBalance(server, 1000),
      applyBalance: true,
    });
    clock.advanceTime(SHARE_CLAIM_DURATION_MS);
    await claimShare(group);
    await claimShare(group);
    expectApiError(
      await requestSharePayment(await createTestUser(server), group),
      409,
      'no_share_available',
    );

    const requestRetry = () => user.api.post(`/bookings/${booking.id}/payments`);
    const { payment } = (await requestRetry()).body;
    expect(payment.amountCents).toBe(3334);
    await approvePayment(server, payment.id);
    expect(await getBalanceCents(server, user)).toBe(1000);
    expectApiError(await requestRetry(), 409, 'share_already_paid');
  });
});

describe('claims', () => {
  it('resumes a claim without extending it or debiting again', async () => {
    const { group } = await createGroup(3);
    const firstClaim = await claimShare(group, 1000);
    clock.advanceTime(MINUTE_MS);
    const { body } = await requestSharePayment(firstClaim.user, group, false);
    expect(body.payment).toMatchObject({ amountCents: 2333, shareId: firstClaim.payment.shareId });
    expect(body.group.shares[1].claimedUntil).toBe(firstClaim.group.shares[1].claimedUntil);

    await approvePayment(server, firstClaim.payment.id);
    await approvePayment(server, body.payment.id);
    expect((await fetchGroup(firstClaim.user, group)).paidShareCount).toBe(1);
    expect(await getBalanceCents(server, firstClaim.user)).toBe(2333);
  });

  it('repeats the first response for one key', async () => {
    const { group } = await createGroup(2);
    const user = await createUserWithBalance(server, 10_000);
    const headers = { 'idempotency-key': randomUUID() };
    const sendRequest = async () =>
      (
        await user.api.post(
          `/invites/${group.inviteToken}/payments`,
          { applyBalance: true },
          headers,
        )
      ).body;
    expect(await sendRequest()).toEqual(await sendRequest());
    expect(await getBalanceCents(server, user)).toBe(5000);
  });

  it('restores the debit of an expired claim once, and credits its late partial charge', async () => {
    const { user, group } = await createGroup(2);
    const member = await claimShare(group, 1000);
    clock.advanceTime(SHARE_CLAIM_DURATION_MS);
    await jobRunner.runAllJobs();
    expect(await listInboxItems(server, member.user)).toMatchObject([
      { kind: 'balance_credit', details: { amountCents: 1000 } },
    ]);

    await approvePayment(server, member.payment.id);
    expect(await fetchGroup(user, group)).toMatchObject({
      paidShareCount: 0,
      availableShareCount: 1,
    });
    await user.api.post(`/bookings/${group.bookingId}/cancel`);
    expect(await getBalanceCents(server, member.user)).toBe(5000);
  });

  it('asks the provider before giving an overdue claim to another member', async () => {
    const { user, group } = await createGroup(2);
    const member = await claimShare(group, 1000);
    await approvePayment(server, member.payment.id, { sendWebhook: false });
    clock.advanceTime(SHARE_CLAIM_DURATION_MS);
    expectApiError(
      await requestSharePayment(await createTestUser(server), group),
      409,
      'no_share_available',
    );
    expect((await fetchGroup(user, group)).shares[1]).toMatchObject({
      status: 'paid',
      userId: member.user.id,
    });
  });

  it.each([
    {
      description: 'pays an unclaimed share',
      shareCount: 3,
      delayMs: 0,
      paidShareCount: 1,
      balances: [0, 0],
    },
    {
      description: 'is credited if every share is claimed',
      shareCount: 2,
      delayMs: 0,
      paidShareCount: 0,
      balances: [5000, 0],
    },
    {
      description: 'takes over an overdue claim',
      shareCount: 2,
      delayMs: SHARE_CLAIM_DURATION_MS,
      paidShareCount: 1,
      balances: [0, 1000],
    },
  ])(
    'an approval after its claim expired $description',
    async ({ shareCount, delayMs, paidShareCount, balances }) => {
      const { user, group } = await createGroup(shareCount);
      const firstClaim = await claimShare(group);
      clock.advanceTime(SHARE_CLAIM_DURATION_MS);
      const secondClaim = await claimShare(group, 1000);
      clock.advanceTime(delayMs);
      await approvePayment(server, firstClaim.payment.id);
      expect([
        await getBalanceCents(server, firstClaim.user),
        await getBalanceCents(server, secondClaim.user),
      ]).toEqual(balances);
      expect((await fetchGroup(user, group)).paidShareCount).toBe(paidShareCount);
    },
  );
});

describe('deadline', () => {
  it('fails the group, refunds each payer and releases the slot', async () => {
    const { user, slot, booking, group, payment } = await createGroup(4);
    await approvePayment(server, payment.id);
    const payer = await payTestShare(server, group, {
      user: await createUserWithBalance(server, 1000),
      applyBalance: true,
    });
    clock.advanceTime(DAY_MS - MINUTE_MS);
    const claimant = await claimShare(group, 700);
    clock.advanceTime(MINUTE_MS);
    await jobRunner.runAllJobs();
    await jobRunner.runAllJobs();

    for (const [member, amountCents] of [
      [user, 2500],
      [payer.user, 2500],
      [claimant.user, 700],
    ]) {
      expect(await getBalanceCents(server, member)).toBe(amountCents);
      const items = await listInboxItems(server, member);
      expect(items.filter(({ kind }) => kind !== 'group_paid')).toMatchObject([
        { kind: 'group_failed', refId: group.id, details: { amountCents } },
      ]);
    }
    const failedGroup = await fetchGroup(user, group);
    expect(failedGroup.status).toBe('failed');
    expect(failedGroup.shares.map(({ status }) => status)).toEqual([
      'refunded',
      'refunded',
      'unpaid',
      'unpaid',
    ]);
    expect((await fetchBooking(user, booking)).status).toBe('expired');
    expectApiError(await requestSharePayment(payer.user, group), 409, 'group_closed');
    expectApiError(
      await requestMembership(await createTestUser(server), group),
      409,
      'group_closed',
    );
    await createPendingBooking(server, { slot });
  });

  it.each([
    [true, 'funded'],
    [false, 'failed'],
  ])(
    'asks the provider when an overdue group is read; isApproved %s gives %s',
    async (isApproved, expectedStatus) => {
      const { user, group, payment } = await createGroup(2);
      await payTestShare(server, group);
      if (isApproved) await approvePayment(server, payment.id, { sendWebhook: false });
      clock.advanceTime(DAY_MS);
      expect((await fetchGroup(user, group)).status).toBe(expectedStatus);
    },
  );

  it('warns the organiser once, 1 hour before', async () => {
    const { user, group } = await createGroup(3);
    clock.advanceTime(23 * HOUR_MS - 1);
    await jobRunner.runAllJobs();
    expect(await listInboxKinds(user)).toEqual([]);
    clock.advanceTime(1);
    await Promise.all([jobRunner.runAllJobs(), jobRunner.runAllJobs()]);
    const items = await listInboxItems(server, user);
    expect(items).toMatchObject([
      {
        kind: 'group_reminder',
        details: { deadline: group.deadline, paidShareCount: 0, shareCount: 3 },
      },
    ]);
    expect(items[0].details).not.toHaveProperty('amountCents');
  });

  it('skips the warning of a group that lasts under 1 hour', async () => {
    const slot = await createTestSlot(server, {
      startsAt: addMilliseconds(clock.getCurrentTime(), 6.75 * HOUR_MS),
    });
    const { user } = await createGroup(2, { slot });
    await jobRunner.runAllJobs();
    expect(await listInboxKinds(user)).toEqual([]);
  });
});

describe('membership', () => {
  it('shows the group to members only, and lists it to each while it is open', async () => {
    const { user: organiser, group, payment } = await createGroup(3);
    const { group: laterGroup } = await createGroup(3);
    const member = await createTestUser(server);
    const listOpenGroups = async (query) => (await member.api.get(`/me/open-groups?${query}`)).body;
    expectApiError(await member.api.get(`/groups/${group.id}`), 404, 'not_found');
    await requestMembership(member, group);
    clock.advanceTime(MINUTE_MS);
    await requestMembership(member, laterGroup);
    expect((await requestMembership(member, group)).body).toMatchObject({
      unpaidMemberCount: 1,
      availableShareCount: 2,
    });

    const { items, nextCursor } = await listOpenGroups('limit=1');
    expect(items).toEqual([await fetchGroup(member, group)]);
    const lastPage = { items: [{ id: laterGroup.id }], nextCursor: null };
    expect(await listOpenGroups(`cursor=${nextCursor}`)).toMatchObject(lastPage);
    expect((await organiser.api.get('/me/open-groups')).body.items).toEqual([
      await fetchGroup(organiser, group),
    ]);
    await payTestShare(server, group, { user: member });
    expect((await listOpenGroups('')).items).toMatchObject([
      { id: group.id, paidShareCount: 1 },
      { id: laterGroup.id },
    ]);
    await payTestShare(server, group);
    await approvePayment(server, payment.id);
    expect(await listOpenGroups('')).toMatchObject(lastPage);
  });

  it('returns 404 for an unknown token', async () => {
    const user = await createTestUser(server);
    expectApiError(await requestMembership(user, { inviteToken: 'unknown' }), 404, 'not_found');
    expectApiError(await requestSharePayment(user, { inviteToken: 'unknown' }), 404, 'not_found');
  });

  it('lets the organiser remind unpaid members once an hour', async () => {
    const { user, group } = await createGroup(3);
    const requestReminder = ({ api }) => api.post(`/groups/${group.id}/reminders`);
    const payer = await payTestShare(server, group);
    expect((await requestReminder(user)).status).toBe(204);
    const member = await createTestUser(server);
    await requestMembership(member, group);

    expectApiError(await requestReminder(member), 404, 'not_found');
    expect((await requestReminder(user)).status).toBe(204);
    clock.advanceTime(HOUR_MS - 1);
    expectApiError(await requestReminder(user), 429, 'rate_limited');
    clock.advanceTime(1);
    await requestReminder(user);
    expect(await listInboxItems(server, member)).toMatchObject(
      Array(2).fill({
        kind: 'group_reminder',
        refId: group.id,
        details: { amountCents: 3333, deadline: group.deadline },
      }),
    );
    expect(await listInboxKinds(payer.user)).toEqual([]);
    clock.advanceTime(DAY_MS);
    expectApiError(await requestReminder(user), 409, 'group_closed');
  });
});

it("includes the group, and not the booking, with a member's payment", async () => {
  const { group } = await createPendingBooking(server, { shareCount: 2 });
  const member = await createTestUser(server);
  const {
    body: { payment },
  } = await member.api.post(`/invites/${group.inviteToken}/payments`, { applyBalance: false });
  expect((await member.api.get(`/payments/${payment.id}?include=game`)).body).toEqual({
    ...payment,
    group: await fetchGroup(member, group),
  });
});
