import {
  confirmPayrollContract,
  exportPayrollContract,
  payInvoiceContract,
  previewPayRunContract,
  recordBankTransferContract,
  reversePaymentContract,
  runPayRunContract,
} from '../../../domain/callables/pay';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindCreateTrigger } from '../core/trigger';
import { confirmPayroll } from './confirm-payroll';
import { emailInvoice } from './email-invoice';
import { exportPayroll } from './export-payroll';
import { payInvoice } from './pay-invoice';
import { previewPayRun } from './preview-pay-run';
import { recordBankTransfer } from './record-bank-transfer';
import { reversePayment } from './reverse-payment';
import { runPayRun } from './run-pay-run';

export const payFeature: Feature = {
  callables: [
    bindCallable(previewPayRunContract, previewPayRun),
    bindCallable(runPayRunContract, runPayRun),
    bindCallable(exportPayrollContract, exportPayroll),
    bindCallable(confirmPayrollContract, confirmPayroll),
    bindCallable(payInvoiceContract, payInvoice),
    bindCallable(recordBankTransferContract, recordBankTransfer),
    bindCallable(reversePaymentContract, reversePayment),
  ],
  triggers: [bindCreateTrigger('emailInvoice', 'invoices/{invoiceId}', emailInvoice)],
};
