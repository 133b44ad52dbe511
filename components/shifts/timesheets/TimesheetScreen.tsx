import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { useToday } from '../../../hooks/core/use-now';
import { useReportProblem } from '../../../hooks/shifts/use-chef-shifts';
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
import { TimesheetSummary } from './TimesheetSummary';
import { useTimesheetReview } from './use-timesheet-review';

export function TimesheetScreen() {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const live = useLiveDocument('shifts', shiftId);
  const today = useToday();
  const reportProblem = useReportProblem();
  const { renderActions, renderSheet } = useTimesheetReview('footer');
  const shift = live.data;
  if (!shift) return <DocumentState title="Timesheet" live={live} />;
  return (
    <Screen
      header={<ScreenHeader title="Timesheet" subtitle={LEVEL_LABELS[shift.level]} />}
      footer={renderActions(shift)}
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
      {renderSheet()}
    </Screen>
  );
}
