import { randomUUID } from 'node:crypto';

/** Advances only when a test moves it. */
export class FakeClock {
  currentTime = new Date('2027-01-11T15:00:00Z');

  getCurrentTime() {
    return this.currentTime;
  }

  setCurrentTime(currentTime) {
    this.currentTime = new Date(currentTime);
  }

  advanceTime(durationMs) {
    this.setCurrentTime(this.currentTime.getTime() + durationMs);
  }
}

export class FakePaymentProvider {
  minimumChargeCents = 0;
  isUnreachable = false;
  checkouts = new Map();
  chargesByPaymentId = new Map();
  rejectedPaymentIds = new Set();

  async createCheckout(paymentId, amountCents, options) {
    this.assertReachable();
    this.checkouts.set(paymentId, { amountCents, ...options });
    return {
      providerRef: `ref-${paymentId}`,
      checkoutUrl: `https://provider.example/${paymentId}`,
    };
  }

  async getStatus(paymentId, amountCents) {
    this.assertReachable();
    const charges = structuredClone(this.chargesByPaymentId.get(paymentId) ?? []);
    if (charges.some((charge) => charge.refundedCents === 0 && charge.amountCents === amountCents))
      return { status: 'approved', charges };
    if (charges.some((charge) => charge.refundedCents > 0)) return { status: 'refunded', charges };
    return { status: this.rejectedPaymentIds.has(paymentId) ? 'rejected' : 'pending', charges };
  }

  async parseWebhook({ body }) {
    return this.checkouts.has(body?.paymentId) ? body.paymentId : null;
  }

  /** Each call is a separate charge. */
  addCharge(paymentId, amountCents = this.checkouts.get(paymentId).amountCents) {
    const charge = { providerChargeId: randomUUID(), amountCents, refundedCents: 0 };
    this.chargesByPaymentId.set(paymentId, [
      ...(this.chargesByPaymentId.get(paymentId) ?? []),
      charge,
    ]);
    return charge;
  }

  refundCharge(charge, refundedCents = charge.amountCents) {
    charge.refundedCents = refundedCents;
  }

  rejectPayment(paymentId) {
    this.rejectedPaymentIds.add(paymentId);
  }

  assertReachable() {
    if (this.isUnreachable) throw new Error('payment provider is unreachable');
  }
}

export class FakeGoogleIdentity {
  accountsByIdToken = new Map();

  async verifyIdToken(idToken) {
    return this.accountsByIdToken.get(idToken) ?? null;
  }

  issueIdToken(account) {
    const idToken = randomUUID();
    this.accountsByIdToken.set(idToken, account);
    return idToken;
  }
}

export class FakePushSender {
  platforms = ['android', 'ios'];
  result = { status: 'sent' };
  pushes = [];

  async sendPush(deviceToken, message) {
    this.pushes.push({ ...deviceToken, ...message });
    return this.result;
  }
}
