import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';

import type { Shift } from '../../../domain/shifts/shift';
import type { PagedData } from '../../../hooks/core/use-live-query';
import { useToday } from '../../../hooks/core/use-now';
import { useClosedShifts, useDisputes, useOverdueTimesheets } from '../../../hooks/shifts/use-disputes';
import type { ClosedShiftStatus } from '../../../lib/queries/shifts';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { ChipSelect } from '../../shared/controls/ChipSelect';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { DateTimeField } from '../../shared/forms/DateTimeField';
import { Screen } from '../../shared/layout/Screen';
import { navigateBack, ScreenHeader } from '../../shared/layout/ScreenHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { STATUS_BADGES } from '../shift-status';
import { TimesheetCard } from '../timesheets/TimesheetCard';

interface ShiftQueueProps {
  shifts: PagedData<Shift>;
  header?: ReactNode;
  emptyTitle: string;
  emptyDescription: string;
}

function ShiftQueue({ shifts, header, emptyTitle, emptyDescription }: ShiftQueueProps) {
  const today = useToday();
  return (
    <LiveList
      list={shifts}
      header={header}
      emptyState={
        <EmptyState icon={Scale} tone="success" title={emptyTitle} description={emptyDescription}>
          <Button label="Go back" variant="secondary" onPress={navigateBack} />
        </EmptyState>
      }
      renderItem={(shift) => (
        <TimesheetCard
          shift={shift}
          today={today}
          onPress={() => router.navigate(`/staff/dispute/${shift.id}`)}
        />
      )}
    />
  );
}

const CLOSED_STATUSES: ClosedShiftStatus[] = ['approved', 'cancelled'];

const CLOSED_TEXTS = {
  approved: {
    hint: 'An approved shift can be reopened until it’s in a pay run.',
    emptyTitle: 'No unpaid shifts',
    emptyDescription: 'Every approved shift up to this date is in a pay run.',
  },
  cancelled: {
    hint: 'Reopen a cancelled shift if the chef worked it.',
    emptyTitle: 'No cancelled shifts',
    emptyDescription: 'No shift up to this date has been cancelled.',
  },
};

function ClosedShiftQueue() {
  const today = useToday();
  const [status, setStatus] = useState<ClosedShiftStatus>('approved');
  const [maxDate, setMaxDate] = useState(today);
  const { hint, ...emptyTexts } = CLOSED_TEXTS[status];
  return (
    <ShiftQueue
      {...emptyTexts}
      shifts={useClosedShifts(status, maxDate)}
      header={
        <>
          <ChipSelect
            label="Status"
            options={CLOSED_STATUSES}
            getLabel={(option) => STATUS_BADGES[option].label}
            value={status}
            onChange={setStatus}
          />
          <DateTimeField
            mode="date"
            label="Shifts on or before"
            hint={hint}
            value={maxDate}
            maximumDate={today}
            onChange={setMaxDate}
          />
        </>
      }
    />
  );
}

export function DisputesScreen() {
  const [segment, setSegment] = useState<'disputed' | 'overdue' | 'closed'>('disputed');
  const disputes = useDisputes();
  const overdueTimesheets = useOverdueTimesheets();
  return (
    <Screen
      header={
        <ScreenHeader title="Disputes">
          <SegmentedControl
            segments={[
              { value: 'disputed', label: 'Open', count: disputes.data?.length },
              { value: 'overdue', label: 'Overdue', count: overdueTimesheets.data?.length },
              { value: 'closed', label: 'Closed' },
            ]}
            value={segment}
            onChange={setSegment}
          />
        </ScreenHeader>
      }
    >
      {segment === 'disputed' && (
        <ShiftQueue
          shifts={disputes}
          emptyTitle="No open disputes"
          emptyDescription="Disputed hours and missed clock-outs appear here, oldest first."
        />
      )}
      {segment === 'overdue' && (
        <ShiftQueue
          shifts={overdueTimesheets}
          header={
            <AppText variant="caption" color="textSecondary">
              Left by the venue for over 48 hours.
            </AppText>
          }
          emptyTitle="Nothing overdue"
          emptyDescription="Venues are up to date with their timesheets."
        />
      )}
      {segment === 'closed' && <ClosedShiftQueue />}
    </Screen>
  );
}
