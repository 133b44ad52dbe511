import * as z from 'zod';

import { getWeekday } from '../core/calendar';
import type { CallableContract } from '../core/contract';
import { createNameField, createRequiredTextField, dateField, idField } from '../core/fields';
import type { Shift } from '../shifts/shift';
import type { AgencyTerms } from './agency-terms';
import type { PayRunTotals } from './pay-run';

const BATCH_TIMEOUT_SECONDS = 540;
/** Statement, invoice and notification ids extend the pay run's id. */
const payRunIdField = idField.max(64);
const weekStartField = dateField.refine((date) => getWeekday(date) === 1, 'Choose a Monday');

type WaitingShift = Pick<Shift, 'id' | 'date' | 'status' | 'chefName' | 'venueName'>;

export interface PayRunPreview extends PayRunTotals {
  isSupplementary: boolean;
  /** Approved shifts from before the week. */
  lateShiftCount: number;
  unapprovedCount: number;
  disputedCount: number;
  /** The oldest of the unapproved and disputed shifts. */
  waitingShifts: WaitingShift[];
}

export interface PayrollFile {
  name: string;
  content: string;
}

export type PayInvoiceOutcome = 'paid' | 'declined' | 'error' | 'not_configured';

/** `feeBasisPoints` is absent for a chef. */
export type VisibleAgencyTerms = Pick<AgencyTerms, 'payWeekday'> &
  Partial<Pick<AgencyTerms, 'feeBasisPoints'>>;

const emptySchema = z.object({});
const previewPayRunSchema = z.object({ weekStart: weekStartField });
const runPayRunSchema = z.object({ payRunId: payRunIdField, weekStart: weekStartField });
const payRunSchema = z.object({ payRunId: payRunIdField });
const payInvoiceSchema = z.object({ invoiceId: idField });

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

export const payInvoiceContract: CallableContract<typeof payInvoiceSchema, { outcome: PayInvoiceOutcome }> = {
  name: 'payInvoice',
  access: ['client'],
  schema: payInvoiceSchema,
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
