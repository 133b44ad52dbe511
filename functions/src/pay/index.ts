import {
  adjustPaidShiftContract,
  confirmPayrollContract,
  exportInvoiceContract,
  exportPayrollContract,
  exportStatementContract,
  getAgencyTermsContract,
  payInvoiceContract,
  previewPayRunContract,
  recordBankTransferContract,
  recordDirectPaymentContract,
  recordPayrollSharedContract,
  reversePaymentContract,
  runPayRunContract,
  sumUnpaidInvoicesContract,
  writeOffAdjustmentContract,
} from '../../../domain/pay/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindCreateTrigger } from '../core/trigger';
import { adjustPaidShift } from './adjustments/adjust-paid-shift';
import { writeOffAdjustment } from './adjustments/write-off-adjustment';
import { getAgencyTerms } from './agency-terms';
import { emailInvoice } from './invoices/email-invoice';
import { payInvoice } from './invoices/pay-invoice';
import { recordBankTransfer } from './invoices/record-bank-transfer';
import { remindOverdueInvoices } from './invoices/remind-overdue-invoices';
import { reversePayment } from './invoices/reverse-payment';
import { sumUnpaidInvoices } from './invoices/sum-unpaid-invoices';
import { confirmPayroll } from './payroll/confirm-payroll';
import { exportPayroll, recordPayrollShared } from './payroll/export-payroll';
import { recordDirectPayment } from './payroll/record-direct-payment';
import { exportInvoice, exportStatement } from './pdf/export-documents';
import { previewPayRun } from './runs/preview-pay-run';
import { runPayRun } from './runs/run-pay-run';

export const payFeature: Feature = {
  callables: [
    bindCallable(getAgencyTermsContract, getAgencyTerms),
    bindCallable(previewPayRunContract, previewPayRun),
    bindCallable(runPayRunContract, runPayRun),
    bindCallable(exportPayrollContract, exportPayroll),
    bindCallable(recordPayrollSharedContract, recordPayrollShared),
    bindCallable(confirmPayrollContract, confirmPayroll),
    bindCallable(recordDirectPaymentContract, recordDirectPayment),
    bindCallable(payInvoiceContract, payInvoice),
    bindCallable(recordBankTransferContract, recordBankTransfer),
    bindCallable(reversePaymentContract, reversePayment),
    bindCallable(sumUnpaidInvoicesContract, sumUnpaidInvoices),
    bindCallable(exportInvoiceContract, exportInvoice),
    bindCallable(exportStatementContract, exportStatement),
    bindCallable(adjustPaidShiftContract, adjustPaidShift),
    bindCallable(writeOffAdjustmentContract, writeOffAdjustment),
  ],
  triggers: [bindCreateTrigger('emailInvoice', 'invoices/{invoiceId}', emailInvoice)],
  scheduledJobs: [{ name: 'remindOverdueInvoices', handler: remindOverdueInvoices }],
};
