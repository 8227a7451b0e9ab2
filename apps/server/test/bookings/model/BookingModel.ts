// The booking rules as in-memory arithmetic. It imports nothing, so that a fault in the server's
// or the contract's version of a rule is not repeated here. Users and slots are array indexes.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

export class BookingModel {
  bookings = [];
  payments = [];

  constructor({ currentTime, balances, slots }) {
    Object.assign(this, { currentTime, slots, balances: [...balances] });
  }

  /** Each request method returns its outcome: an error code, or a name that starts with `ok`. */
  createBooking(user, slot, { players, shareCount, applyBalance }) {
    const { startsAt, pricePerPlayerCents } = this.slots[slot];
    const listOwnHolds = () =>
      this.listBookings('pending_payment').filter(({ booker }) => booker === user);
    const heldBooking = listOwnHolds().find(
      (booking) => booking.slot === slot && booking.holdUntil > this.currentTime,
    );
    const affectedBookings = this.listBookings('pending_payment').filter((booking) =>
      booking.booker === user
        ? booking === heldBooking || this.isOverdue(booking)
        : this.isOverdueHoldOn(booking, slot),
    );
    for (const booking of affectedBookings) this.recordCharges(booking);
    const expireAffectedBookings = () =>
      affectedBookings.forEach((booking) => this.expireBooking(booking));

    if (heldBooking) {
      expireAffectedBookings();
      if (!heldBooking.shares[0].isPaid) this.startPayment(heldBooking, user, applyBalance);
      return 'ok_resumed';
    }

    if (!this.isSlotOpen(slot)) return 'slot_unavailable';
    const holdUntil = shareCount
      ? Math.min(this.currentTime + 24 * HOUR_MS, startsAt - 6 * HOUR_MS)
      : this.currentTime + 10 * MINUTE_MS;
    if (shareCount && holdUntil < this.currentTime + 30 * MINUTE_MS) return 'split_unavailable';
    const ownHolds = listOwnHolds().filter((booking) => this.isActive(booking));
    if (ownHolds.length >= 3) return 'too_many_pending_bookings';

    const totalCents = pricePerPlayerCents * players;
    const shares = Array.from({ length: shareCount ?? 1 }, () => ({
      amountCents: Math.floor(totalCents / (shareCount ?? 1)),
      debitCents: 0,
    }));
    shares[0].amountCents = totalCents - shares[0].amountCents * (shares.length - 1);
    shares[0].owner = user;
    if (
      shareCount &&
      ownHolds.some((hold) => hold.isGroup && hold.shares.every((share) => !share.isPaid))
    ) {
      const availableCents = this.balances[user] + this.sumOverdueFunds(affectedBookings, user);
      if (!applyBalance || availableCents < shares[0].amountCents) return 'too_many_unpaid_groups';
    }

    expireAffectedBookings();
    const booking = {
      booker: user,
      slot,
      holdUntil,
      shares,
      status: 'pending_payment',
      isGroup: Boolean(shareCount),
      members: new Set([user]),
    };
    this.bookings.push(booking);
    this.startPayment(booking, user, applyBalance);
    return 'ok';
  }

  retryPayment(booking) {
    this.expireBooking(booking);
    this.recordCharges(booking, booking.booker);
    if (booking.status !== 'pending_payment') return 'booking_not_payable';
    if (booking.shares[0].isPaid) return 'share_already_paid';
    this.startPayment(booking, booking.booker, false);
    return 'ok';
  }

  joinGroup(booking, user) {
    this.expireBooking(booking);
    if (!booking.members.has(user) && booking.status !== 'pending_payment') return 'group_closed';
    booking.members.add(user);
    return 'ok';
  }

  payShare(booking, user, applyBalance) {
    this.expireBooking(booking);
    this.recordCharges(booking, user);
    const share = this.findShare(booking, user);
    if (['cancelled', 'expired'].includes(booking.status)) return 'group_closed';
    if (share?.isPaid) return 'share_already_paid';
    if (booking.status === 'confirmed') return 'group_closed';
    if (!share) return 'no_share_available';
    booking.members.add(user);
    this.startPayment(booking, user, applyBalance);
    return 'ok';
  }

  cancelBooking(booking) {
    this.expireBooking(booking);
    const { status } = booking;
    if (status === 'confirmed') this.recordCharges(booking);
    if (status === 'expired' || (status === 'confirmed' && this.isPastCutoff(booking)))
      return 'cancellation_not_allowed';
    if (status !== 'cancelled') this.closeBooking(booking, 'cancelled');
    return `ok_${status}`;
  }

  rescheduleBooking(booking, slot) {
    this.expireBooking(booking);
    if (booking.status !== 'confirmed' || this.isPastCutoff(booking))
      return 'reschedule_not_allowed';
    if (this.slots[slot].room !== this.slots[booking.slot].room) return 'invalid_input';
    if (slot === booking.slot) return 'slot_unchanged';
    if (!this.isSlotOpen(slot, booking)) return 'slot_unavailable';

    const overdueHolds = this.bookings.filter((hold) => this.isOverdueHoldOn(hold, slot));
    for (const hold of overdueHolds) this.recordCharges(hold);
    if (!this.isSlotOpen(slot, booking)) return 'slot_unavailable';
    for (const hold of overdueHolds) this.expireBooking(hold);
    booking.slot = slot;
    return overdueHolds.length > 0 ? 'ok_hold_expired' : 'ok';
  }

  runJobs() {
    for (const booking of this.bookings) {
      this.recordCharges(booking);
      this.expireBooking(booking);
    }
  }

  /** The server learns of the payment's charges. */
  recordPayment({ booking, user, amountCents, charges }) {
    for (const charge of charges.filter(({ isRecorded }) => !isRecorded)) {
      charge.isRecorded = true;
      if (charge.refundedCents > 0) continue;
      const share =
        this.findShare(booking, user) ??
        booking.shares.slice(1).find((item) => this.isClaimOverdue(item));
      const debitCents = share?.owner === user ? share.debitCents : 0;
      const isApplicable =
        booking.status === 'pending_payment' &&
        charge.amountCents === amountCents &&
        !share?.isPaid &&
        amountCents + debitCents === share?.amountCents;
      if (!isApplicable) {
        this.balances[user] += charge.amountCents;
        continue;
      }
      if (share.owner !== user && this.isClaimOverdue(share)) this.releaseClaim(booking, share);
      this.markSharePaid(booking, Object.assign(share, { owner: user, charge }));
    }
  }

  expireBooking(booking) {
    if (!this.isOverdue(booking)) return;
    this.recordCharges(booking);
    if (booking.status !== 'pending_payment') return;
    if (booking.holdUntil <= this.currentTime) return this.closeBooking(booking, 'expired');
    for (const share of booking.shares)
      if (this.isClaimOverdue(share)) this.releaseClaim(booking, share);
  }

  listBookings(status) {
    return this.bookings.filter((booking) => booking.status === status);
  }

  isActive({ status, holdUntil }) {
    return status === 'confirmed' || (status === 'pending_payment' && holdUntil > this.currentTime);
  }

  isOverlapping(booking, slot) {
    const [bookedSlot, targetSlot] = [this.slots[booking.slot], this.slots[slot]];
    return (
      bookedSlot.room === targetSlot.room &&
      Math.abs(bookedSlot.startsAt - targetSlot.startsAt) < HOUR_MS
    );
  }

  isOverdueHoldOn(booking, slot) {
    return (
      booking.status === 'pending_payment' &&
      !this.isActive(booking) &&
      this.isOverlapping(booking, slot)
    );
  }

  isSlotOpen(slot, ignoredBooking = undefined) {
    return (
      this.slots[slot].startsAt >= this.currentTime + 10 * MINUTE_MS &&
      !this.bookings.some(
        (booking) =>
          booking !== ignoredBooking && this.isActive(booking) && this.isOverlapping(booking, slot),
      )
    );
  }

  isPastCutoff({ slot }) {
    return this.currentTime > this.slots[slot].startsAt - 24 * HOUR_MS;
  }

  findShare({ shares }, user) {
    return (
      shares.find(({ owner }) => owner === user) ?? shares.find(({ owner }) => owner === undefined)
    );
  }

  isClaimOverdue({ claimedUntil }) {
    return claimedUntil <= this.currentTime;
  }

  isOverdue({ status, holdUntil, shares }) {
    return (
      status === 'pending_payment' &&
      (holdUntil <= this.currentTime || shares.some((share) => this.isClaimOverdue(share)))
    );
  }

  getRefundCents({ debitCents, charge }) {
    return debitCents + (charge && charge.refundedCents === 0 ? charge.amountCents : 0);
  }

  /** Returns what expiring the bookings would return to the user. */
  sumOverdueFunds(bookings, user) {
    return bookings
      .filter(({ status }) => status === 'pending_payment')
      .flatMap(({ holdUntil, shares }) =>
        shares.filter(
          (share) =>
            share.owner === user && (holdUntil <= this.currentTime || this.isClaimOverdue(share)),
        ),
      )
      .reduce((totalCents, share) => totalCents + this.getRefundCents(share), 0);
  }

  recordCharges(booking, user = undefined) {
    for (const payment of this.payments) {
      if (payment.booking === booking && payment.user === (user ?? payment.user))
        this.recordPayment(payment);
    }
  }

  startPayment(booking, user, applyBalance) {
    const share = this.findShare(booking, user);
    if (!share.claimedUntil) {
      share.owner = user;
      share.claimedUntil = Math.min(this.currentTime + 10 * MINUTE_MS, booking.holdUntil);
      share.debitCents = applyBalance ? Math.min(this.balances[user], share.amountCents) : 0;
      this.balances[user] -= share.debitCents;
    }
    const amountCents = share.amountCents - share.debitCents;
    if (amountCents === 0) this.markSharePaid(booking, share);
    else
      this.payments.push({ booking, user, amountCents, createdAt: this.currentTime, charges: [] });
  }

  markSharePaid(booking, share) {
    Object.assign(share, { isPaid: true, claimedUntil: undefined });
    if (booking.shares.every(({ isPaid }) => isPaid)) booking.status = 'confirmed';
  }

  releaseClaim(booking, share) {
    this.balances[share.owner] += share.debitCents;
    Object.assign(share, { debitCents: 0, claimedUntil: undefined });
    if (share !== booking.shares[0]) share.owner = undefined;
  }

  closeBooking(booking, status) {
    booking.status = status;
    for (const share of booking.shares) {
      if (share.owner !== undefined) this.balances[share.owner] += this.getRefundCents(share);
    }
  }
}
