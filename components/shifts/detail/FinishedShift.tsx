import { router } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import UserX from 'lucide-react-native/icons/user-x';
import Wallet from 'lucide-react-native/icons/wallet';

import { formatDate } from '../../../domain/core/text/format-dates';
import { canContestNoShow } from '../../../domain/hiring/cover';
import { useIsInPayRun, useReportProblem } from '../../../hooks/shifts/use-chef-shifts';
import type { LocalShift } from '../../../lib/clock-queue/local-shift';
import { ContestNoShowButton } from '../../hiring/cover/ContestNoShowButton';
import { Button } from '../../shared/controls/Button';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { Card } from '../../shared/layout/Card';
import { Notice } from '../../shared/states/Notice';
import { VenueTile } from '../../shared/VenueTile';
import { ClockCard } from '../clocking/ClockCard';
import { DisputeNotice } from '../DisputeNotice';
import { openBookingThread } from '../ShiftContactButtons';
import { ShiftPayCard } from '../ShiftPayCard';
import { ShiftProgress } from '../ShiftProgress';
import { ShiftRatingCard } from '../ShiftRatingCard';
import { formatShiftHours, ShiftSummaryRow } from '../ShiftSummaryRow';
import { ShiftTimeline } from '../ShiftTimeline';

interface FinishedShiftProps {
  shift: LocalShift;
  /** True for a disputed shift that still lacks its clock-out. */
  hasClockCard: boolean;
  now: number;
}

/** The content of Shift detail once the shift is worked, missed, disputed or cancelled. */
export function FinishedShift({ shift, hasClockCard, now }: FinishedShiftProps) {
  const isInPayRun = useIsInPayRun(shift);
  const reportProblem = useReportProblem();
  return (
    <>
      {hasClockCard ? (
        <ClockCard shift={shift} />
      ) : (
        <Card>
          <ShiftSummaryRow
            shift={shift}
            leading={<VenueTile type={shift.venueType} />}
            title={formatDate(shift.date)}
            description={formatShiftHours(shift)}
          />
          <ShiftProgress shift={shift} now={now} hasSteps={false} />
        </Card>
      )}
      {canContestNoShow(shift) && (
        <Notice
          tone="danger"
          icon={UserX}
          title="The venue says you didn’t turn up"
          description="This shift won’t be paid. If that’s wrong, tell us and we’ll check."
        >
          <ContestNoShowButton shift={shift} />
        </Notice>
      )}
      <DisputeNotice shift={shift}>
        <Button
          label="Reply to Hotpass"
          icon={Reply}
          variant="secondary"
          isCompact
          onPress={() => reportProblem(shift.id)}
        />
      </DisputeNotice>
      <ShiftPayCard shift={shift} audience="chef" />
      <ShiftTimeline shift={shift} isInPayRun={isInPayRun} />
      <ShiftRatingCard shift={shift} label="The venue’s rating" />
      <MenuGroup>
        {shift.statementId !== null && (
          <MenuRow
            icon={Wallet}
            tone="success"
            title="Pay statement"
            onPress={() => router.navigate(`/chef/statement/${shift.statementId}`)}
          />
        )}
        <MenuRow
          icon={MessageCircle}
          tone="info"
          title="Message the venue"
          onPress={() => openBookingThread(shift)}
        />
        <MenuRow
          icon={ChefHat}
          tone="brand"
          title="Job details"
          onPress={() => router.navigate(`/chef/job/${shift.bookingId}`)}
        />
        <MenuRow
          icon={LifeBuoy}
          tone="warning"
          title="Report a problem"
          description="Message the Hotpass team"
          onPress={() => reportProblem(shift.id)}
        />
      </MenuGroup>
    </>
  );
}
