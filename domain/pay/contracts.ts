import * as z from 'zod';

import { getWeekday } from '../core/calendar';
import type { CallableContract } from '../core/contract';
import { createNameField, createRequiredTextField, dateField, idField, uuidField } from '../core/fields';
import { MAX_SHIFT_HOURS } from '../core/limits';
import type { Shift } from '../shifts/shift';
import type { PayAdjustment } from './adjustment';
import type { AgencyTerms } from './agency-terms';
import type { PayRunTotals, SetAsideSummary } from './pay-run';

const BATCH_TIMEOUT_SECONDS = 540;
const PDF_TIMEOUT_SECONDS = 60;
const MAX_ADJUSTMENT_REASON_LENGTH = 300;

const adjustmentReasonField = createRequiredTextField('the reason', MAX_ADJUSTMENT_REASON_LENGTH);
const weekStartField = dateField.refine((date) => getWeekday(date) === 1, 'Choose a Monday');

type WaitingShift = Pick<Shift, 'id' | 'date' | 'status' | 'chefName' | 'venueName'>;

/** A statement or an invoice that the run would issue. */
export interface PreviewDocument {
  name: string;
  shiftCount: number;
  adjustmentCount: number;
  hours: number;
  totalPence: number;
}

export interface PayRunPreview extends PayRunTotals, SetAsideSummary {
  /** Identifies the previewed lines and amounts. */
  previewHash: string;
  statements: PreviewDocument[];
  invoices: PreviewDocument[];
  isSupplementary: boolean;
  /** Approved shifts from before the week. */
  lateShiftCount: number;
  unapprovedCount: number;
  disputedCount: number;
  /** The oldest of the unapproved and disputed shifts. */
  waitingShifts: WaitingShift[];
  waitingAdjustmentCount: number;
  /** The oldest of the adjustments that no document of this run can absorb. */
  waitingAdjustments: PayAdjustment[];
}

export interface PayrollFile {
  name: string;
  content: string;
}

export interface PdfFile {
  pdfBase64: string;
}

export interface UnpaidInvoiceTotals {
  invoiceCount: number;
  totalPence: number;
}

export type PayInvoiceOutcome = 'paid' | 'declined' | 'error' | 'not_configured';

/** `feeBasisPoints` is absent for a chef. */
export type VisibleAgencyTerms = Pick<AgencyTerms, 'payWeekday'> &
  Partial<Pick<AgencyTerms, 'feeBasisPoints'>>;

const emptySchema = z.object({});
const previewPayRunSchema = z.object({ weekStart: weekStartField });
const runPayRunSchema = z.object({
  payRunId: uuidField,
  weekStart: weekStartField,
  /** From `previewPayRun`. Only a request that resumes a run can omit it. */
  previewHash: z.hash('sha256').optional(),
});
const payRunSchema = z.object({ payRunId: idField });
const invoiceSchema = z.object({ invoiceId: idField });
const statementSchema = z.object({ statementId: idField });

export const adjustPaidShiftSchema = z.object({
  id: uuidField,
  shiftId: idField,
  hours: z.number().min(0).max(MAX_SHIFT_HOURS).multipleOf(0.25),
  reason: adjustmentReasonField,
});

export const writeOffAdjustmentSchema = z.object({ adjustmentId: idField, reason: adjustmentReasonField });

export type RunPayRunRequest = z.output<typeof runPayRunSchema>;
export type AdjustPaidShiftRequest = z.output<typeof adjustPaidShiftSchema>;

export const recordBankTransferSchema = z.object({
  invoiceId: idField,
  paymentRef: createNameField('the transfer’s reference'),
});

export const reversePaymentSchema = z.object({
  invoiceId: idField,
  /** Identifies the payment, so that a repeated request cannot reverse a later one. */
  paidAt: z.int(),
  reason: createRequiredTextField('the reason'),
});

export const getAgencyTermsContract: CallableContract<typeof emptySchema, VisibleAgencyTerms> = {
  name: 'getAgencyTerms',
  access: ['chef', 'client', 'recruiter'],
  schema: emptySchema,
};

export const previewPayRunContract: CallableContract<typeof previewPayRunSchema, PayRunPreview> = {
  name: 'previewPayRun',
  access: ['recruiter'],
  schema: previewPayRunSchema,
  timeoutSeconds: 60,
};

/** Starts the run, or resumes it if `payRunId` exists. */
export const runPayRunContract: CallableContract<typeof runPayRunSchema, void> = {
  name: 'runPayRun',
  access: ['recruiter'],
  schema: runPayRunSchema,
  timeoutSeconds: BATCH_TIMEOUT_SECONDS,
};

export const exportPayrollContract: CallableContract<typeof payRunSchema, PayrollFile> = {
  name: 'exportPayroll',
  access: ['recruiter'],
  schema: payRunSchema,
  timeoutSeconds: BATCH_TIMEOUT_SECONDS,
};

export const confirmPayrollContract: CallableContract<typeof payRunSchema, void> = {
  name: 'confirmPayroll',
  access: ['recruiter'],
  schema: payRunSchema,
  timeoutSeconds: BATCH_TIMEOUT_SECONDS,
};

export const recordDirectPaymentContract: CallableContract<typeof statementSchema, void> = {
  name: 'recordDirectPayment',
  access: ['recruiter'],
  schema: statementSchema,
};

export const payInvoiceContract: CallableContract<typeof invoiceSchema, { outcome: PayInvoiceOutcome }> = {
  name: 'payInvoice',
  access: ['client'],
  schema: invoiceSchema,
  timeoutSeconds: 60,
};

export const recordBankTransferContract: CallableContract<typeof recordBankTransferSchema, void> = {
  name: 'recordBankTransfer',
  access: ['recruiter'],
  schema: recordBankTransferSchema,
};

export const reversePaymentContract: CallableContract<typeof reversePaymentSchema, void> = {
  name: 'reversePayment',
  access: ['recruiter'],
  schema: reversePaymentSchema,
};

export const recordPayrollSharedContract: CallableContract<typeof payRunSchema, void> = {
  name: 'recordPayrollShared',
  access: ['recruiter'],
  schema: payRunSchema,
};

export const sumUnpaidInvoicesContract: CallableContract<typeof emptySchema, UnpaidInvoiceTotals> = {
  name: 'sumUnpaidInvoices',
  access: ['recruiter'],
  schema: emptySchema,
};

export const exportInvoiceContract: CallableContract<typeof invoiceSchema, PdfFile> = {
  name: 'exportInvoice',
  access: ['client', 'recruiter'],
  schema: invoiceSchema,
  timeoutSeconds: PDF_TIMEOUT_SECONDS,
  maxCallsPerHour: 120,
};

export const exportStatementContract: CallableContract<typeof statementSchema, PdfFile> = {
  name: 'exportStatement',
  access: ['chef', 'recruiter'],
  schema: statementSchema,
  timeoutSeconds: PDF_TIMEOUT_SECONDS,
  maxCallsPerHour: 120,
};

export const adjustPaidShiftContract: CallableContract<typeof adjustPaidShiftSchema, void> = {
  name: 'adjustPaidShift',
  access: ['recruiter'],
  schema: adjustPaidShiftSchema,
};

export const writeOffAdjustmentContract: CallableContract<typeof writeOffAdjustmentSchema, void> = {
  name: 'writeOffAdjustment',
  access: ['recruiter'],
  schema: writeOffAdjustmentSchema,
};
