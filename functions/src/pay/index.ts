import {
  confirmPayrollContract,
  exportPayrollContract,
  getAgencyTermsContract,
  payInvoiceContract,
  previewPayRunContract,
  recordBankTransferContract,
  reversePaymentContract,
  runPayRunContract,
} from '../../../domain/pay/contracts';
import { bindCallable } from '../core/callable';
import type { Feature } from '../core/feature';
import { bindCreateTrigger } from '../core/trigger';
import { getAgencyTerms } from './agency-terms';
import { confirmPayroll } from './confirm-payroll';
import { exportPayroll } from './export-payroll';
import { emailInvoice } from './invoices/email-invoice';
import { payInvoice } from './invoices/pay-invoice';
import { recordBankTransfer } from './invoices/record-bank-transfer';
import { reversePayment } from './invoices/reverse-payment';
import { previewPayRun } from './preview-pay-run';
import { runPayRun } from './run-pay-run';

export const payFeature: Feature = {
  callables: [
    bindCallable(getAgencyTermsContract, getAgencyTerms),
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
