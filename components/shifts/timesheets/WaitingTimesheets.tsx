import CheckCheck from 'lucide-react-native/icons/check-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatCount } from '../../../domain/core/text/format-text';
import { sumBy } from '../../../domain/pay/pay';
import { MAX_BULK_APPROVAL_COUNT } from '../../../domain/shifts/contracts';
import { getShiftPay } from '../../../domain/shifts/payable-period';
import type { Shift } from '../../../domain/shifts/shift';
import { formatHoursDifference, needsIndividualReview } from '../../../domain/shifts/timesheet-review';
import { useWaitingTimesheets } from '../../../hooks/shifts/use-timesheets';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { LiveList } from '../../shared/states/LiveList';
import { Notice } from '../../shared/states/Notice';
import { ApprovalButtons } from './ApprovalButtons';
import { ClientDisputeSheet } from './ClientDisputeSheet';
import { NoTimesheets } from './NoTimesheets';
import { RatingSheet } from './RatingSheet';
import { TimesheetBadges } from './TimesheetBadges';
import { formatTimesheetSubject, TimesheetRow } from './TimesheetRow';
import { useTimesheetApprovals } from './use-timesheet-approvals';

/** One timesheet to check, or a group to approve together. */
type ListItem = { id: string; shift: Shift } | { id: string; shifts: Shift[] };

function buildListItems(shifts: Shift[]): ListItem[] {
  const items: ListItem[] = shifts.filter(needsIndividualReview).map((shift) => ({ id: shift.id, shift }));
  const asBookedShifts = shifts.filter((shift) => !needsIndividualReview(shift));
  for (let index = 0; index < asBookedShifts.length; index += MAX_BULK_APPROVAL_COUNT) {
    items.push({
      id: `group-${index}`,
      shifts: asBookedShifts.slice(index, index + MAX_BULK_APPROVAL_COUNT),
    });
  }
  return items;
}

function SkippedNotice({ shifts }: { shifts: Shift[] }) {
  if (shifts.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title={`${shifts.length} changed and ${shifts.length === 1 ? 'was' : 'were'} left out`}
      description={shifts.map(formatTimesheetSubject).join('\n')}
    />
  );
}

export function WaitingTimesheets() {
  const timesheets = useWaitingTimesheets();
  const shifts = timesheets.data ?? [];
  const [disputedShiftId, setDisputedShiftId] = useState<string | null>(null);
  const [shiftsToRate, setShiftsToRate] = useState<Shift[] | null>(null);
  const approvals = useTimesheetApprovals(shifts, setShiftsToRate);
  // An approved row can leave before the response arrives, which moves another button under a second tap.
  const isApproving = approvals.approvingShiftId !== null || approvals.isApprovingAll;
  const hasVenueName = new Set(shifts.map(({ venueId }) => venueId)).size > 1;

  function renderSingle(shift: Shift, index: number) {
    const isApprovingShift = approvals.approvingShiftId === shift.id;
    return (
      <View className="gap-3">
        {index === 0 && <SectionHeading title="Check first" />}
        <Card>
          <TimesheetRow shift={shift} hasVenueName={hasVenueName}>
            <TimesheetBadges shift={shift} hasFlags />
          </TimesheetRow>
          <ApprovalButtons
            subject={formatTimesheetSubject(shift)}
            isApproving={isApprovingShift}
            isDisabled={isApproving && !isApprovingShift}
            onApprove={() => approvals.approveOne(shift)}
            onDispute={() => setDisputedShiftId(shift.id)}
          />
        </Card>
      </View>
    );
  }

  function renderGroup(groupShifts: Shift[]) {
    const totalText = formatPence(sumBy(groupShifts, (shift) => getShiftPay(shift)?.grossPence ?? 0));
    return (
      <View className="gap-3">
        <SectionHeading title="As booked" />
        <Card>
          {groupShifts.map((shift, index) => (
            <Fragment key={shift.id}>
              {index > 0 && <Divider />}
              <TimesheetRow shift={shift} hasVenueName={hasVenueName} note={formatHoursDifference(shift)} />
            </Fragment>
          ))}
          <Button
            label={`${groupShifts.length === 1 ? 'Approve' : `Approve all ${groupShifts.length}`} · ${totalText}`}
            icon={CheckCheck}
            offlineLabel="Reconnect to approve"
            isLoading={approvals.isApprovingAll}
            isDisabled={approvals.approvingShiftId !== null}
            onPress={() => approvals.approveAll(groupShifts)}
          />
          <AppText variant="caption" color="textMuted" className="text-center">
            Wages only. Open a timesheet for its full cost.
          </AppText>
        </Card>
      </View>
    );
  }

  return (
    <>
      <LiveList
        list={{ ...timesheets, data: timesheets.data && buildListItems(timesheets.data) }}
        header={<SkippedNotice shifts={approvals.skippedShifts} />}
        getItemType={(item) => ('shift' in item ? 'single' : 'group')}
        renderItem={(item, index) =>
          'shift' in item ? renderSingle(item.shift, index) : renderGroup(item.shifts)
        }
        emptyState={
          <NoTimesheets
            title="Nothing to approve"
            description="A timesheet appears here as soon as a chef clocks out."
          />
        }
      />
      {disputedShiftId !== null && (
        <ClientDisputeSheet shiftId={disputedShiftId} onClose={() => setDisputedShiftId(null)} />
      )}
      {shiftsToRate && (
        <RatingSheet
          shifts={shiftsToRate}
          header={
            <>
              <Notice
                tone="success"
                icon={CheckCheck}
                title={`${formatCount(shiftsToRate.length, 'timesheet')} approved`}
              />
              <SkippedNotice shifts={approvals.skippedShifts} />
            </>
          }
          onClose={() => setShiftsToRate(null)}
        />
      )}
    </>
  );
}
