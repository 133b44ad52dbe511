import { router, useLocalSearchParams } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Store from 'lucide-react-native/icons/store';
import { useState, type ReactNode } from 'react';

import { LEVEL_LABELS } from '../../domain/levels';
import type { Shift } from '../../domain/models/shift';
import { getSupportThreadId } from '../../domain/models/thread';
import { useCanReopenShift } from '../../hooks/use-can-reopen-shift';
import { useLiveDocument } from '../../hooks/use-live-document';
import { useToday } from '../../hooks/use-now';
import { useApproveTimesheet } from '../../hooks/use-timesheets';
import { Button } from '../shared/Button';
import { Card } from '../shared/Card';
import { DocumentState } from '../shared/DocumentState';
import { MenuGroup, MenuRow } from '../shared/MenuGroup';
import { Screen } from '../shared/Screen';
import { ScreenHeader } from '../shared/ScreenHeader';
import { ScrollContent } from '../shared/ScrollContent';
import { DisputeNotice } from '../shifts/DisputeNotice';
import { ShiftPayCard } from '../shifts/ShiftPayCard';
import { ShiftTimeline } from '../shifts/ShiftTimeline';
import { ApprovalButtons } from '../timesheets/ApprovalButtons';
import { ShiftReasonSheet, type ShiftReasonAction } from '../timesheets/ShiftReasonSheet';
import { TimesheetSummary } from '../timesheets/TimesheetSummary';
import { ClockLogCard } from './ClockLogCard';
import { CorrectionForm } from './CorrectionForm';
import { CANCEL_ACTION, DISPUTE_ACTION, REOPEN_ACTION } from './staff-actions';

export function DisputeScreen() {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const live = useLiveDocument('shifts', shiftId);
  const canReopen = useCanReopenShift(live.data);
  const today = useToday();
  const approveTimesheet = useApproveTimesheet();
  const [action, setAction] = useState<ShiftReasonAction | null>(null);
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

  const shift = live.data;
  if (!shift) return <DocumentState title="Timesheet" live={live} />;
  const isDisputed = shift.status === 'disputed';
  return (
    <Screen
      header={
        <ScreenHeader title={isDisputed ? 'Dispute' : 'Timesheet'} subtitle={LEVEL_LABELS[shift.level]} />
      }
      footer={renderFooter(shift)}
    >
      <ScrollContent>
        <Card>
          <TimesheetSummary shift={shift} today={today} />
        </Card>
        <DisputeNotice shift={shift} />
        <ShiftTimeline shift={shift} />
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
    </Screen>
  );
}
