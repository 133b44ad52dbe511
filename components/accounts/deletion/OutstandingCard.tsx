import { router, type Href } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import type { Role } from '../../../domain/accounts/user';
import { MAX_BADGE_COUNT } from '../../../domain/core/limits';
import { formatPence } from '../../../domain/core/money';
import { formatDate } from '../../../domain/core/text/format-dates';
import { formatInvoiceNumber } from '../../../domain/pay/invoice';
import type { ShiftStatus } from '../../../domain/shifts/shift';
import type { OutstandingItems } from '../../../hooks/accounts/use-deletions';
import { useUser } from '../../../hooks/auth/use-session';
import { AppText } from '../../shared/AppText';
import { MenuRow } from '../../shared/controls/MenuGroup';
import { Card } from '../../shared/layout/Card';
import { DetailRow, type DetailRowProps } from '../../shared/layout/DetailRow';
import { Notice } from '../../shared/states/Notice';

const SHIFT_BLOCKERS: Partial<Record<ShiftStatus, string>> = {
  scheduled: 'Still to be worked or cancelled',
  clocked_in: 'Being worked now',
  clocked_out: 'Timesheet waiting for approval',
  approved: 'Waiting for the next pay run',
  disputed: 'Dispute to be resolved',
  paid: 'Late clock times to be checked',
};

interface OutstandingRow extends DetailRowProps {
  id: string;
  /** The screen on which staff settle the item. */
  staffPath: Href;
}

function buildRows(
  { statements, invoices, adjustments, shifts, permanentHires }: OutstandingItems,
  accountRole: Role,
): OutstandingRow[] {
  return [
    ...statements.map(({ id, payRunId, totalPence, weekStart }) => ({
      id: `statement-${id}`,
      icon: Wallet,
      title: `Statement for ${formatPence(totalPence)}`,
      description: `Week of ${formatDate(weekStart, 'd MMM')}, not paid yet`,
      staffPath: `/staff/pay-run/${payRunId}` as const,
    })),
    ...invoices.map((invoice) => ({
      id: `invoice-${invoice.id}`,
      icon: ReceiptText,
      title: `Invoice ${formatInvoiceNumber(invoice)}`,
      description: `${formatPence(invoice.totalPence)} is due`,
      staffPath: `/staff/invoice/${invoice.id}` as const,
    })),
    ...adjustments.map(({ id, shiftId, date, grossPence }) => ({
      id: `adjustment-${id}`,
      icon: PencilLine,
      title: `Correction of ${formatPence(grossPence)}`,
      description: `For ${formatDate(date)}, not settled yet`,
      staffPath: `/staff/dispute/${shiftId}` as const,
    })),
    ...permanentHires.map(({ id, bookingId, chefName, job }) => ({
      id: `hire-${id}`,
      icon: Briefcase,
      title: `Permanent role · ${accountRole === 'chef' ? job.venueName : chefName}`,
      description: `Starts on ${formatDate(job.startDate, 'd MMM')}, unless it’s cancelled`,
      staffPath: `/staff/booking/${bookingId}` as const,
    })),
    ...shifts.map(({ id, date, status, venueName, chefName }) => ({
      id: `shift-${id}`,
      icon: CalendarClock,
      title: `${formatDate(date)} · ${accountRole === 'chef' ? venueName : chefName}`,
      description: SHIFT_BLOCKERS[status],
      staffPath: `/staff/dispute/${id}` as const,
    })),
  ];
}

/** Lists what must be settled before the account of a chef or client can be deleted. */
export function OutstandingCard({ items, accountRole }: { items: OutstandingItems; accountRole: Role }) {
  const isStaff = useUser().role === 'recruiter';
  if (items.totalCount === 0) {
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
      {buildRows(items, accountRole).map(({ id, staffPath, ...row }) =>
        isStaff ? (
          <View key={id} className="-mx-4 -my-1.5">
            <MenuRow {...row} tone="warning" onPress={() => router.navigate(staffPath)} />
          </View>
        ) : (
          <DetailRow key={id} {...row} tone="warning" />
        ),
      )}
      {items.totalCount > MAX_BADGE_COUNT && (
        <AppText variant="caption" color="textMuted">
          Any others appear here as these are settled.
        </AppText>
      )}
    </Card>
  );
}
