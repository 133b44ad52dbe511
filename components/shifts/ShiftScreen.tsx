import { router, useLocalSearchParams } from 'expo-router';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import { View } from 'react-native';

import { formatRelativeDate, formatTimeRange } from '../../domain/core/format-dates';
import { preventLineBreaks } from '../../domain/core/format-text';
import { LEVEL_LABELS } from '../../domain/core/levels';
import { getLondonDate } from '../../domain/core/london-time';
import { getShiftPeriod, isShiftUnfinished } from '../../domain/shifts/shift-periods';
import { useNow } from '../../hooks/core/use-now';
import { useChefShift, useReportProblem } from '../../hooks/shifts/use-chef-shifts';
import { MenuGroup, MenuRow } from '../shared/controls/MenuGroup';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DocumentState } from '../shared/states/DocumentState';
import { VenueMap } from '../shared/VenueMap';
import { VenueTile } from '../shared/VenueTile';
import { ClockCard } from './clocking/ClockCard';
import { ClockQueueNotices } from './clocking/ClockQueueNotices';
import { DisputeNotice } from './DisputeNotice';
import { ShiftContactButtons } from './ShiftContactButtons';
import { ShiftPayCard } from './ShiftPayCard';
import { ShiftProgress } from './ShiftProgress';
import { ShiftRatingCard } from './ShiftRatingCard';
import { CLOCKING_OFFLINE_MESSAGE } from './ShiftsScreen';
import { formatShiftHours, ShiftSummaryRow } from './ShiftSummaryRow';
import { ShiftTimeline } from './ShiftTimeline';

export function ShiftScreen() {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const live = useChefShift(shiftId);
  const now = useNow();
  const reportProblem = useReportProblem();
  const shift = live.data;
  if (!shift) return <DocumentState title="Shift" live={live} />;
  const hasClockCard = isShiftUnfinished(shift, now) && getShiftPeriod(shift, now) !== 'upcoming';
  const day = formatRelativeDate(shift.date, getLondonDate(now));
  return (
    <Screen
      offlineMessage={hasClockCard ? CLOCKING_OFFLINE_MESSAGE : undefined}
      header={
        <ScreenHeader
          title={shift.venueName}
          subtitle={`${day} · ${formatTimeRange(shift.startsAt, shift.endsAt)}`}
        />
      }
    >
      <ScrollContent>
        <ClockQueueNotices />
        {hasClockCard ? (
          <ClockCard shift={shift} />
        ) : (
          <Card>
            <ShiftSummaryRow
              shift={shift}
              leading={<VenueTile type={shift.venueType} />}
              title={LEVEL_LABELS[shift.level]}
              description={formatShiftHours(shift)}
            />
            <ShiftProgress shift={shift} now={now} />
          </Card>
        )}
        <DisputeNotice shift={shift} />
        <Card isFlush>
          <VenueMap position={shift} radiusM={shift.geofenceM} />
          <View className="gap-3 p-4">
            <DetailRow
              icon={MapPin}
              title={shift.venueAddress}
              description={`${shift.venueTown}, ${preventLineBreaks(shift.venuePostcode)}`}
            />
            <ShiftContactButtons shift={shift} />
          </View>
        </Card>
        <ShiftTimeline shift={shift} />
        <ShiftPayCard shift={shift} audience="chef" />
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
            icon={ChefHat}
            tone="brand"
            title="Job details"
            description="Duties and dress code"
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
      </ScrollContent>
    </Screen>
  );
}
