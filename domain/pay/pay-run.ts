import type { Charges } from './pay';

/** The steps of a run, in order. */
export const PAY_RUN_STEPS = ['claiming', 'issuing_statements', 'issuing_invoices'] as const;
export type PayRunStep = (typeof PAY_RUN_STEPS)[number];

/** After its steps a run is `issued`, then `exported` with the payroll CSV, then `paid` when staff confirm it. */
export type PayRunStatus = PayRunStep | 'issued' | 'exported' | 'paid';

/** Sums over statements or invoices. `vatPence` is 0 for statements. */
export interface DocumentTotals extends Charges {
  documentCount: number;
  shiftCount: number;
  hours: number;
}

export interface PayRunTotals {
  statementTotals: DocumentTotals;
  invoiceTotals: DocumentTotals;
}

/** `payRuns/{id}` */
export interface PayRun extends PayRunTotals {
  id: string;
  /** Sequential from 1. */
  number: number;
  weekStart: string;
  /** True when an earlier run has the same `weekStart`. */
  isSupplementary: boolean;
  status: PayRunStatus;
  /** The shifts claimed so far. */
  shiftCount: number;
  /** Renewed by each step. An unfinished run past this time is interrupted, and can be resumed. */
  leaseExpiresAt: number;
  createdBy: string;
  createdAt: number;
  exportedAt: number | null;
  paidAt: number | null;
}

/** `counters/{name}` */
export interface Counter {
  value: number;
}

export function isPayRunStep(status: PayRunStatus): status is PayRunStep {
  return PAY_RUN_STEPS.some((step) => step === status);
}
