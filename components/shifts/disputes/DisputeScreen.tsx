import { router, useLocalSearchParams } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getSupportThreadId } from '../../../domain/messages/thread';
import { canAdjustShift } from '../../../domain/pay/adjustment';
import { calculateWorkedHours } from '../../../domain/pay/pay';
import type { Shift } from '../../../domain/shifts/shift';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useToday } from '../../../hooks/core/use-now';
import { useCanReopenShift } from '../../../hooks/shifts/use-can-reopen-shift';
import { useApproveTimesheet } from '../../../hooks/shifts/use-timesheets';
import { ShiftAdjustmentsCard } from '../../pay/adjustments/AdjustmentsCard';
import { AdjustShiftSheet } from '../../pay/adjustments/AdjustShiftSheet';
import { Button } from '../../shared/controls/Button';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { Notice } from '../../shared/states/Notice';
import { DisputeNotice } from '../DisputeNotice';
import { ShiftPayCard } from '../ShiftPayCard';
import { ShiftTimeline } from '../ShiftTimeline';
import { ApprovalButtons } from '../timesheets/ApprovalButtons';
import { ShiftReasonSheet, type ShiftReasonAction } from '../timesheets/ShiftReasonSheet';
import { TimesheetSummary } from '../timesheets/TimesheetSummary';
import { ClockLogCard } from './ClockLogCard';
import { CorrectionForm } from './CorrectionForm';
import { CANCEL_ACTION, DISPUTE_ACTION, KEEP_HOURS_ACTION, REOPEN_ACTION } from './staff-actions';
import { getSuggestedPeriod } from './suggested-period';

export function DisputeScreen() {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const shiftQuery = useLiveDocument('shifts', shiftId);
  if (!shiftQuery.data) return <DocumentState title="Timesheet" documentQuery={shiftQuery} />;
  return <LoadedDisputeScreen shift={shiftQuery.data} />;
}

function LoadedDisputeScreen({ shift }: { shift: Shift }) {
  const shiftId = shift.id;
  const canReopen = useCanReopenShift(shift);
  const today = useToday();
  const approveTimesheet = useApproveTimesheet();
  const [action, setAction] = useState<ShiftReasonAction | null>(null);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const openSupportThread = (userId: string) =>
    router.navigate(`/thread/${getSupportThreadId(userId)}?shiftId=${shiftId}`);

  function renderFooter({ status }: Shift): ReactNode {
    if (status === 'clocked_out') {
      return (
        <ApprovalButtons
          isApproving={approveTimesheet.isPending}
          onApprove={() => approveTimesheet.mutate({ shiftId })}
          onDispute={() => setAction(DISPUTE_ACTION)}
        />
      );
    }
    if (canAdjustShift(shift) || shift.isAwaitingAdjustment) {
      return (
        <>
          {canAdjustShift(shift) && (
            <Button
              label="Correct paid hours"
              variant={shift.isAwaitingAdjustment ? 'primary' : 'secondary'}
              offlineLabel="Reconnect to correct"
              onPress={() => setIsAdjusting(true)}
            />
          )}
          {shift.isAwaitingAdjustment && (
            <Button
              label="Keep the paid hours"
              variant="secondary"
              offlineLabel="Reconnect to resolve"
              onPress={() => setAction(KEEP_HOURS_ACTION)}
            />
          )}
        </>
      );
    }
    if (!canReopen) return null;
    return (
      <Button
        label="Reopen this shift"
        variant="secondary"
        offlineLabel="Reconnect to reopen"
        onPress={() => setAction(REOPEN_ACTION)}
      />
    );
  }

  const isDisputed = shift.status === 'disputed';
  return (
    <Screen
      header={
        <ScreenHeader
          title={isDisputed || shift.isAwaitingAdjustment ? 'Dispute' : 'Timesheet'}
          subtitle={LEVEL_LABELS[shift.level]}
        />
      }
      footer={renderFooter(shift)}
    >
      <ScrollContent>
        <Card>
          <TimesheetSummary shift={shift} today={today} />
        </Card>
        <DisputeNotice shift={shift} />
        {isDisputed && shift.disputeSource === 'overlap' && (
          <Notice
            tone="info"
            icon={Info}
            title="These times overlap another of this chef’s shifts"
            description="The venue isn’t told about the chef’s other work, so leave it out of your note."
          />
        )}
        <ShiftTimeline shift={shift} />
        {canAdjustShift(shift) && <ShiftAdjustmentsCard shiftId={shiftId} />}
        <ClockLogCard shift={shift} />
        <MenuGroup>
          <MenuRow
            icon={ChefHat}
            tone="brand"
            title="Message the chef"
            onPress={() => openSupportThread(shift.chefId)}
          />
          <MenuRow
            icon={Store}
            tone="info"
            title="Message the venue"
            onPress={() => openSupportThread(shift.clientId)}
          />
        </MenuGroup>
        {isDisputed ? (
          <CorrectionForm shift={shift} onCancelShift={() => setAction(CANCEL_ACTION)} />
        ) : (
          <ShiftPayCard shift={shift} audience="client" />
        )}
      </ScrollContent>
      {action && <ShiftReasonSheet shiftId={shiftId} action={action} onClose={() => setAction(null)} />}
      {isAdjusting && (
        <AdjustShiftSheet
          shift={shift}
          suggestedHours={
            shift.isAwaitingAdjustment ? calculateWorkedHours(getSuggestedPeriod(shift)) : undefined
          }
          onClose={() => setIsAdjusting(false)}
        />
      )}
    </Screen>
  );
}
