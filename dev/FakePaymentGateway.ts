import { createHash } from 'node:crypto';

import type { PaymentGateway, PaymentResult } from '../functions/src/gateways/types';

export type PaymentOutcome = PaymentResult['status'];

/** Returns a reference in a card provider's style, such as `PAY-3F9A21C07B`. */
function buildPaymentRef(invoiceId: string): string {
  return `PAY-${createHash('sha256').update(invoiceId).digest('hex').slice(0, 10).toUpperCase()}`;
}

/** Answers each `pay` with the outcome that `getOutcome` returns, and records the successful charges. */
export class FakePaymentGateway implements PaymentGateway {
  readonly chargedInvoiceIds: string[] = [];

  constructor(
    public getOutcome: (invoiceId: string) => PaymentOutcome | Promise<PaymentOutcome> = () => 'paid',
  ) {}

  async pay(invoiceId: string): Promise<PaymentResult> {
    const status = await this.getOutcome(invoiceId);
    if (status === 'declined') return { status };
    if (status === 'error') return { status, reason: 'provider_error' };
    this.chargedInvoiceIds.push(invoiceId);
    return { status, paymentRef: buildPaymentRef(invoiceId) };
  }
}
