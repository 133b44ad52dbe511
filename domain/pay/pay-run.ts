import type { Shift } from '../shifts/shift';
import type { Charges } from './pay';
import type { PayStatement } from './pay-statement';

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

/** The maximum length of each list of exceptions in a run or its preview. */
export const MAX_LISTED_COUNT = 20;

/** `changed` means that the shift was reopened or corrected between the confirmation and the claim. */
export type SetAsideReason = 'chef_deleted' | 'invalid_record' | 'changed';

export interface SetAsideShift {
  shiftId: string;
  reason: SetAsideReason;
}

/** The shifts that a run did not pay. Absent fields mean none. */
export interface SetAsideSummary {
  setAsideCount?: number;
  /** The first `MAX_LISTED_COUNT`. */
  setAsideShifts?: SetAsideShift[];
}

/** `payRuns/{id}` */
export interface PayRun extends PayRunTotals, SetAsideSummary {
  id: string;
  /** Sequential from 1. */
  number: number;
  weekStart: string;
  /** True when an earlier run has the same `weekStart`. */
  isSupplementary: boolean;
  /** Identifies the lines that were confirmed. Absent in stored format 1. */
  previewHash?: string;
  status: PayRunStatus;
  /** The number of shifts claimed so far. */
  shiftCount: number;
  /** Renewed by each step. An unfinished run past this time is interrupted, and can be resumed. */
  leaseExpiresAt: number;
  createdBy: string;
  createdAt: number;
  exportedAt: number | null;
  /** True from the first export until the app reports that the file reached the share sheet. */
  isAwaitingShare?: boolean;
  /** The statements that the latest export left out: without readable bank details, or paid directly. */
  omittedStatementIds?: string[];
  paidAt: number | null;
}

/** `payRunBatches/{payRunId}_{index}`: one page of a run's confirmed shifts, deleted when they are claimed. */
export interface PayRunBatch {
  payRunId: string;
  shifts: Pick<Shift, 'id' | 'grossPence'>[];
}

/** `counters/{name}` */
export interface Counter {
  value: number;
}

export function isPayRunStep(status: PayRunStatus): status is PayRunStep {
  return PAY_RUN_STEPS.some((step) => step === status);
}

export function isPayrollShared({ exportedAt, isAwaitingShare }: PayRun): boolean {
  return exportedAt !== null && !isAwaitingShare;
}

/** A `sent` statement was in an earlier payroll file, so a direct payment could pay it twice. */
export function canPayDirectly({ id, status }: PayStatement, { omittedStatementIds = [] }: PayRun): boolean {
  return status === 'draft' && omittedStatementIds.includes(id);
}

export function addSetAsideShifts(
  { setAsideCount = 0, setAsideShifts = [] }: SetAsideSummary,
  shifts: readonly SetAsideShift[],
): Required<SetAsideSummary> {
  return {
    setAsideCount: setAsideCount + shifts.length,
    setAsideShifts: [...setAsideShifts, ...shifts].slice(0, MAX_LISTED_COUNT),
  };
}
