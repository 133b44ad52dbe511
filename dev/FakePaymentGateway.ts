import type { PaymentGateway, PaymentResult } from '../functions/src/gateways/types';

export type PaymentOutcome = PaymentResult['status'];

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
    return { status, paymentRef: `test_${invoiceId}` };
  }
}
