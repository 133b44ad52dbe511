import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { View } from 'react-native';

import { getRatingRefusal } from '../../../domain/shifts/rating';
import type { Shift } from '../../../domain/shifts/shift';
import { useToday } from '../../../hooks/core/use-now';
import {
  useApprovedTimesheets,
  useDisputedTimesheets,
  useTimesheetCount,
} from '../../../hooks/shifts/use-timesheets';
import { Button } from '../../shared/controls/Button';
import { SegmentedControl } from '../../shared/controls/SegmentedControl';
import { Screen } from '../../shared/layout/Screen';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { TabHeader } from '../../shared/layout/TabHeader';
import { LiveList } from '../../shared/states/LiveList';
import { NoTimesheets } from './NoTimesheets';
import { RatingSheet } from './RatingSheet';
import { TimesheetCard } from './TimesheetCard';
import { formatTimesheetSubject, openTimesheet } from './TimesheetRow';
import { WaitingTimesheets } from './WaitingTimesheets';

function DisputedTimesheets() {
  const timesheets = useDisputedTimesheets();
  const today = useToday();
  return (
    <LiveList
      list={timesheets}
      emptyState={
        <NoTimesheets
          title="No disputes"
          description="Timesheets that the Hotpass team is checking appear here, with cancelled shifts."
        />
      }
      renderItem={(shift, index) => (
        <View className="gap-3">
          {timesheets.data?.[index - 1]?.status !== shift.status && (
            <SectionHeading
              title={shift.status === 'cancelled' ? 'Cancelled, no charge' : 'With the Hotpass team'}
            />
          )}
          <TimesheetCard shift={shift} today={today} onPress={() => openTimesheet(shift)} />
        </View>
      )}
    />
  );
}

function ApprovedTimesheets() {
  const timesheets = useApprovedTimesheets();
  const today = useToday();
  const [shiftToRate, setShiftToRate] = useState<Shift | null>(null);
  return (
    <>
      <LiveList
        list={timesheets}
        emptyState={
          <NoTimesheets
            title="No approved timesheets"
            description="Approve a timesheet, then rate the chef from here."
          />
        }
        renderItem={(shift) => (
          <TimesheetCard
            shift={shift}
            today={today}
            onPress={() => openTimesheet(shift)}
            actions={
              getRatingRefusal(shift) === null && (
                <Button
                  label="Rate this shift"
                  accessibilityLabel={`Rate this shift: ${formatTimesheetSubject(shift)}`}
                  icon={Star}
                  variant="secondary"
                  isCompact
                  offlineLabel="Reconnect to rate"
                  onPress={() => setShiftToRate(shift)}
                />
              )
            }
          />
        )}
      />
      {shiftToRate && <RatingSheet shifts={[shiftToRate]} onClose={() => setShiftToRate(null)} />}
    </>
  );
}

export function TimesheetsScreen() {
  const [segment, setSegment] = useState<'waiting' | 'disputed' | 'approved'>('waiting');
  const waitingCount = useTimesheetCount();
  return (
    <Screen
      header={
        <TabHeader title="Timesheets">
          <SegmentedControl
            segments={[
              { value: 'waiting', label: 'Waiting', count: waitingCount },
              { value: 'disputed', label: 'Disputed' },
              { value: 'approved', label: 'Approved' },
            ]}
            value={segment}
            onChange={setSegment}
          />
        </TabHeader>
      }
    >
      {segment === 'waiting' && <WaitingTimesheets />}
      {segment === 'disputed' && <DisputedTimesheets />}
      {segment === 'approved' && <ApprovedTimesheets />}
    </Screen>
  );
}
