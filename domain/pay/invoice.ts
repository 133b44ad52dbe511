import { MINUTE_MS } from '../core/durations';
import type { TransferAccount } from './agency-terms';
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
  /** The fee of the shift's booking. Absent means 0. */
  feeBasisPoints?: number;
}

export interface InvoiceParty {
  name: string;
  address: string;
}

interface PaymentReversal {
  /** The `paidAt` of the reversed payment. Absent in stored format 1. */
  paidAt?: number;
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
  /** `dueDate` and `transferAccount` are absent in stored format 1. */
  dueDate?: string;
  transferAccount?: TransferAccount;
  /** The pay run's week. A line that was approved late has an earlier date. */
  weekStart: string;
  isSupplementary: boolean;
  supplier: InvoiceParty & { vatNumber: string };
  customer: InvoiceParty;
  lines: InvoiceLine[];
  hours: number;
  status: InvoiceStatus;
  /** `paymentMethod`, `paymentRef` and `paidAt` are null unless `status` is `paid` and `totalPence` is above 0. */
  paymentMethod: PaymentMethod | null;
  paymentRef: string | null;
  paidAt: number | null;
  /** Set while `payInvoice` waits for the card provider. */
  paymentLockExpiresAt: number | null;
  reversals: PaymentReversal[];
  /** When the SMTP server accepted the invoice email. */
  emailedAt: number | null;
  /** When the SMTP server permanently refused the billing address. */
  emailRejectedAt?: number;
  /** In the future while `emailInvoice` is sending. */
  emailLockExpiresAt?: number;
  overdueRemindedAt?: number | null;
  createdAt: number;
}

/** Returns `HP-000042`. */
export function formatInvoiceNumber({ number }: Pick<Invoice, 'number'>): string {
  return `HP-${String(number).padStart(6, '0')}`;
}

/** An invoice without a `dueDate` is never overdue. */
export function isInvoiceOverdue(
  { status, dueDate }: Pick<Invoice, 'status' | 'dueDate'>,
  today: string,
): boolean {
  return UNPAID_INVOICE_STATUSES.includes(status) && dueDate !== undefined && dueDate < today;
}
