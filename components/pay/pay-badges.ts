import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import type { PayAdjustment } from '../../domain/pay/adjustment';
import { isInvoiceOverdue, type Invoice, type InvoiceStatus } from '../../domain/pay/invoice';
import { isPayrollShared, type PayRun, type PayRunStatus } from '../../domain/pay/pay-run';
import type { PayStatement } from '../../domain/pay/pay-statement';
import type { BadgeProps } from '../shared/Badge';

const PAID: BadgeProps = { label: 'Paid', tone: 'success', icon: Check };
const IN_PAY_RUN: BadgeProps = { label: 'In pay run', tone: 'warning', icon: Clock };
const NOTHING_TO_PAY: BadgeProps = { label: 'Nothing to pay', tone: 'neutral' };
const OVERDUE: BadgeProps = { label: 'Overdue', tone: 'danger', icon: CircleAlert };
const UNFINISHED: BadgeProps = { label: 'Unfinished', tone: 'warning', icon: Clock };

const INVOICE_BADGES: Record<InvoiceStatus, BadgeProps> = {
  issued: { label: 'Issued', tone: 'info' },
  paid: PAID,
  failed: { label: 'Failed', tone: 'danger', icon: CircleAlert },
};

const PAY_RUN_BADGES: Record<PayRunStatus, BadgeProps> = {
  claiming: UNFINISHED,
  issuing_statements: UNFINISHED,
  issuing_invoices: UNFINISHED,
  issued: { label: 'To export', tone: 'info' },
  exported: { label: 'To confirm', tone: 'warning' },
  paid: PAID,
};

export function getStatementBadge({ status, totalPence }: PayStatement): BadgeProps {
  if (totalPence === 0) return NOTHING_TO_PAY;
  return status === 'paid' ? PAID : IN_PAY_RUN;
}

export function getInvoiceBadge(invoice: Invoice, today: string): BadgeProps {
  if (invoice.totalPence === 0) return NOTHING_TO_PAY;
  return isInvoiceOverdue(invoice, today) ? OVERDUE : INVOICE_BADGES[invoice.status];
}

export function getPayRunBadge(payRun: PayRun): BadgeProps {
  const isStillToExport = payRun.status === 'exported' && !isPayrollShared(payRun);
  return PAY_RUN_BADGES[isStillToExport ? 'issued' : payRun.status];
}

export function getAdjustmentBadge({ status, party, grossPence }: PayAdjustment): BadgeProps {
  const document = party === 'chef' ? 'statement' : 'invoice';
  if (status === 'nothing_due') return NOTHING_TO_PAY;
  if (status === 'written_off') return { label: 'Written off', tone: 'neutral' };
  if (status === 'issued') return { label: `On their ${document}`, tone: 'success', icon: Check };
  return {
    label: `${grossPence < 0 ? 'Off a later' : 'On the next'} ${document}`,
    tone: 'warning',
    icon: Clock,
  };
}
