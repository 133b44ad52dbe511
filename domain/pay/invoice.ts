import { MINUTE_MS } from '../core/durations';
import type { Charges } from './pay';
import type { PayLine } from './pay-statement';

/** Longer than the `payInvoice` timeout, so a lock expires only after its request has ended. */
export const PAYMENT_LOCK_MS = 2 * MINUTE_MS;

export type InvoiceStatus = 'issued' | 'paid' | 'failed';
export const UNPAID_INVOICE_STATUSES: InvoiceStatus[] = ['issued', 'failed'];

export type PaymentMethod = 'card' | 'bank_transfer';

export interface InvoiceLine extends PayLine {
  /** From `formatShortName`. */
  chefName: string;
}

export interface InvoiceParty {
  name: string;
  address: string;
}

interface PaymentReversal {
  paymentRef: string | null;
  reason: string;
  reversedAt: number;
}

/** `invoices/{id}`. It holds its own lines and parties, so it stays complete when an account is deleted. */
export interface Invoice extends Charges {
  id: string;
  payRunId: string;
  clientId: string;
  /** Sequential from 1, without gaps. */
  number: number;
  issueDate: string;
  /** The pay run's week. A line that was approved late has an earlier date. */
  weekStart: string;
  isSupplementary: boolean;
  supplier: InvoiceParty & { vatNumber: string };
  customer: InvoiceParty;
  lines: InvoiceLine[];
  hours: number;
  status: InvoiceStatus;
  /** These three are set while a payment stands. An invoice of £0 is `paid` without one. */
  paymentMethod: PaymentMethod | null;
  paymentRef: string | null;
  paidAt: number | null;
  /** Set while a card payment is with the provider. */
  paymentLockExpiresAt: number | null;
  reversals: PaymentReversal[];
  /** When the SMTP server accepted the invoice email. */
  emailedAt: number | null;
  createdAt: number;
}

/** Returns `HP-000042`. */
export function formatInvoiceNumber({ number }: Pick<Invoice, 'number'>): string {
  return `HP-${String(number).padStart(6, '0')}`;
}
