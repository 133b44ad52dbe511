import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';

import { useToday } from '../../../hooks/core/use-now';
import { useTimesheetCount, useTimesheets, type TimesheetFilter } from '../../../hooks/shifts/use-timesheets';
import { Button } from '../../shared/controls/Button';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { Screen } from '../../shared/layout/Screen';
import { TabHeader } from '../../shared/layout/TabHeader';
import { EmptyState } from '../../shared/states/EmptyState';
import { LiveList } from '../../shared/states/LiveList';
import { TimesheetCard } from './TimesheetCard';
import { useTimesheetReview } from './use-timesheet-review';

const EMPTY_TEXTS: Record<TimesheetFilter, { title: string; description: string }> = {
  pending: {
    title: 'Nothing to approve',
    description: 'A timesheet appears here as soon as a chef clocks out.',
  },
  disputed: {
    title: 'No disputes',
    description: 'Timesheets that the Hotpass team is checking appear here.',
  },
  approved: {
    title: 'No approved timesheets',
    description: 'Approve a timesheet, then rate the chef from here.',
  },
};

export function TimesheetsScreen() {
  const [filter, setFilter] = useState<TimesheetFilter>('pending');
  const timesheets = useTimesheets(filter);
  const pendingCount = useTimesheetCount();
  const today = useToday();
  const { renderActions, renderSheet } = useTimesheetReview('list');
  return (
    <Screen
      header={
        <TabHeader title="Timesheets">
          <SegmentedControl
            segments={[
              { value: 'pending', label: 'Waiting', count: pendingCount },
              { value: 'disputed', label: 'Disputed' },
              { value: 'approved', label: 'Approved' },
            ]}
            value={filter}
            onChange={setFilter}
          />
        </TabHeader>
      }
    >
      <LiveList
        key={filter}
        list={timesheets}
        emptyState={
          <EmptyState icon={ClipboardCheck} {...EMPTY_TEXTS[filter]}>
            <Button
              label="See your bookings"
              variant="secondary"
              onPress={() => router.navigate('/client/bookings')}
            />
          </EmptyState>
        }
        renderItem={(shift) => (
          <TimesheetCard
            shift={shift}
            today={today}
            onPress={() => router.navigate(`/client/timesheet/${shift.id}`)}
            actions={renderActions(shift)}
          />
        )}
      />
      {renderSheet()}
    </Screen>
  );
}
