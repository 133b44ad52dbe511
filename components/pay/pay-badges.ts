import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import type { InvoiceStatus } from '../../domain/pay/invoice';
import type { PayRunStatus } from '../../domain/pay/pay-run';
import type { StatementStatus } from '../../domain/pay/pay-statement';
import type { BadgeProps } from '../shared/Badge';

const PAID: BadgeProps = { label: 'Paid', tone: 'success', icon: Check };
const IN_PAY_RUN: BadgeProps = { label: 'In pay run', tone: 'warning', icon: Clock };
const UNFINISHED: BadgeProps = { label: 'Unfinished', tone: 'warning', icon: Clock };

export const STATEMENT_BADGES: Record<StatementStatus, BadgeProps> = {
  draft: IN_PAY_RUN,
  sent: IN_PAY_RUN,
  paid: PAID,
};

export const INVOICE_BADGES: Record<InvoiceStatus, BadgeProps> = {
  issued: { label: 'Issued', tone: 'info' },
  paid: PAID,
  failed: { label: 'Failed', tone: 'danger', icon: CircleAlert },
};

export const PAY_RUN_BADGES: Record<PayRunStatus, BadgeProps> = {
  claiming: UNFINISHED,
  issuing_statements: UNFINISHED,
  issuing_invoices: UNFINISHED,
  issued: { label: 'To export', tone: 'info' },
  exported: { label: 'To confirm', tone: 'warning' },
  paid: PAID,
};
