import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getRatingRefusal } from '../../../domain/shifts/rating';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useToday } from '../../../hooks/core/use-now';
import { useReportProblem } from '../../../hooks/shifts/use-chef-shifts';
import { useApproveTimesheet } from '../../../hooks/shifts/use-timesheets';
import { Button } from '../../shared/controls/Button';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { Card } from '../../shared/layout/Card';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { DisputeNotice } from '../DisputeNotice';
import { openBookingThread } from '../ShiftContactButtons';
import { ShiftPayCard } from '../ShiftPayCard';
import { ShiftRatingCard } from '../ShiftRatingCard';
import { ShiftTimeline } from '../ShiftTimeline';
import { ApprovalButtons } from './ApprovalButtons';
import { ClientDisputeSheet } from './ClientDisputeSheet';
import { RatingSheet } from './RatingSheet';
import { TimesheetSummary } from './TimesheetSummary';

export function TimesheetScreen() {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const shiftQuery = useLiveDocument('shifts', shiftId);
  const today = useToday();
  const reportProblem = useReportProblem();
  const [isRating, setIsRating] = useState(false);
  const [isDisputing, setIsDisputing] = useState(false);
  const approveTimesheet = useApproveTimesheet();
  const shift = shiftQuery.data;
  if (!shift) return <DocumentState title="Timesheet" documentQuery={shiftQuery} />;
  const approvalButtons = shift.status === 'clocked_out' && (
    <ApprovalButtons
      isApproving={approveTimesheet.isPending}
      onApprove={() => approveTimesheet.mutate({ shiftId }, { onSuccess: () => setIsRating(true) })}
      onDispute={() => setIsDisputing(true)}
    />
  );
  const rateButton = getRatingRefusal(shift) === null && (
    <Button
      label="Rate this shift"
      icon={Star}
      offlineLabel="Reconnect to rate"
      onPress={() => setIsRating(true)}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title="Timesheet" subtitle={LEVEL_LABELS[shift.level]} />}
      footer={approvalButtons || rateButton}
    >
      <ScrollContent>
        <Card>
          <TimesheetSummary shift={shift} today={today} />
        </Card>
        <DisputeNotice shift={shift} />
        <ShiftTimeline shift={shift} />
        <ShiftPayCard shift={shift} audience="client" />
        <ShiftRatingCard shift={shift} label="Your rating" />
        <MenuGroup>
          {shift.invoiceId !== null && (
            <MenuRow
              icon={ReceiptText}
              tone="success"
              title="Invoice"
              onPress={() => router.navigate(`/client/invoice/${shift.invoiceId}`)}
            />
          )}
          <MenuRow
            icon={MessageCircle}
            tone="info"
            title="Message the chef"
            onPress={() => openBookingThread(shift)}
          />
          <MenuRow
            icon={CalendarDays}
            tone="brand"
            title="Booking"
            onPress={() => router.navigate(`/client/booking/${shift.bookingId}`)}
          />
          <MenuRow
            icon={LifeBuoy}
            tone="warning"
            title="Report a problem"
            onPress={() => reportProblem(shift.id)}
          />
        </MenuGroup>
      </ScrollContent>
      {isRating && <RatingSheet shifts={[shift]} onClose={() => setIsRating(false)} />}
      {isDisputing && <ClientDisputeSheet shiftId={shiftId} onClose={() => setIsDisputing(false)} />}
    </Screen>
  );
}
