import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';

import { formatDate } from '../../domain/format-dates';
import { MAX_BADGE_COUNT } from '../../domain/limits';
import { formatInvoiceNumber } from '../../domain/models/invoice';
import type { ShiftStatus } from '../../domain/models/shift';
import type { Role } from '../../domain/models/user';
import { formatPence } from '../../domain/money';
import type { OutstandingItems } from '../../hooks/use-deletions';
import { AppText } from '../shared/AppText';
import { Card } from '../shared/Card';
import { DetailRow } from '../shared/DetailRow';
import { Notice } from '../shared/Notice';

const SHIFT_BLOCKERS: Partial<Record<ShiftStatus, string>> = {
  scheduled: 'Still to be worked or cancelled',
  clocked_in: 'Being worked now',
  clocked_out: 'Timesheet waiting for approval',
  approved: 'Waiting for the next pay run',
  disputed: 'Dispute to be resolved',
};

/** Lists what must be settled before the account of a chef or client can be deleted. */
export function OutstandingCard({ items, accountRole }: { items: OutstandingItems; accountRole: Role }) {
  const { shifts, statements, invoices, totalCount } = items;
  if (totalCount === 0) {
    return (
      <Notice
        tone="success"
        icon={CircleCheck}
        title="Nothing to settle"
        description="No shifts or payments are outstanding."
      />
    );
  }
  return (
    <Card label="To settle first">
      {statements.map(({ id, totalPence, weekStart }) => (
        <DetailRow
          key={id}
          icon={Wallet}
          tone="warning"
          title={`Statement for ${formatPence(totalPence)}`}
          description={`Week of ${formatDate(weekStart, 'd MMM')}, not paid yet`}
        />
      ))}
      {invoices.map((invoice) => (
        <DetailRow
          key={invoice.id}
          icon={ReceiptText}
          tone="warning"
          title={`Invoice ${formatInvoiceNumber(invoice)}`}
          description={`${formatPence(invoice.totalPence)} is due`}
        />
      ))}
      {shifts.map(({ id, date, status, venueName, chefName }) => (
        <DetailRow
          key={id}
          icon={CalendarClock}
          tone={status === 'disputed' ? 'danger' : 'warning'}
          title={`${formatDate(date)} · ${accountRole === 'chef' ? venueName : chefName}`}
          description={SHIFT_BLOCKERS[status]}
        />
      ))}
      {totalCount > MAX_BADGE_COUNT && (
        <AppText variant="caption" color="textMuted">
          Any others appear here as these are settled.
        </AppText>
      )}
    </Card>
  );
}
