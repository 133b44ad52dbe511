import { useLocalSearchParams } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { formatVenueArea } from '../../../domain/accounts/venue';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getShiftPeriod, isShiftUnfinished } from '../../../domain/shifts/shift-periods';
import { useNow } from '../../../hooks/core/use-now';
import { useChefShift, useReportProblem } from '../../../hooks/shifts/use-chef-shifts';
import { IconButton } from '../../shared/controls/IconButton';
import { Screen } from '../../shared/layout/Screen';
import { ScreenHeader } from '../../shared/layout/ScreenHeader';
import { ScrollContent } from '../../shared/layout/ScrollContent';
import { DocumentState } from '../../shared/states/DocumentState';
import { ClockQueueNotices } from '../clocking/ClockQueueNotices';
import { CLOCKING_OFFLINE_MESSAGE } from '../lists/ShiftsScreen';
import { FinishedShift } from './FinishedShift';
import { UnfinishedShift } from './UnfinishedShift';

export function ShiftScreen() {
  const { shiftId } = useLocalSearchParams<{ shiftId: string }>();
  const shiftQuery = useChefShift(shiftId);
  const now = useNow();
  const reportProblem = useReportProblem();
  const shift = shiftQuery.data;
  if (!shift) return <DocumentState title="Shift" documentQuery={shiftQuery} />;
  const hasClockCard = isShiftUnfinished(shift, now) && getShiftPeriod(shift, now) !== 'upcoming';
  const isUnfinished = isShiftUnfinished(shift, now) && shift.status !== 'disputed';
  return (
    <Screen
      offlineMessage={hasClockCard ? CLOCKING_OFFLINE_MESSAGE : undefined}
      header={
        <ScreenHeader
          title={shift.venueName}
          subtitle={`${LEVEL_LABELS[shift.level]} · ${formatVenueArea(shift)}`}
          action={
            isUnfinished && (
              <IconButton icon={LifeBuoy} label="Report a problem" onPress={() => reportProblem(shiftId)} />
            )
          }
        />
      }
    >
      <ScrollContent>
        <ClockQueueNotices />
        {isUnfinished ? (
          <UnfinishedShift shift={shift} hasClockCard={hasClockCard} />
        ) : (
          <FinishedShift shift={shift} hasClockCard={hasClockCard} now={now} />
        )}
      </ScrollContent>
    </Screen>
  );
}
