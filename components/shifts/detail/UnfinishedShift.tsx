import Flame from 'lucide-react-native/icons/flame';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Shirt from 'lucide-react-native/icons/shirt';
import { View } from 'react-native';

import { formatPence } from '../../../domain/core/money';
import { formatDate, formatTimeRange } from '../../../domain/core/text/format-dates';
import { preventLineBreaks } from '../../../domain/core/text/format-text';
import { calculateHolidayPayPence } from '../../../domain/pay/pay';
import { calculateShiftPay, getBookedPeriod } from '../../../domain/shifts/payable-period';
import type { Shift } from '../../../domain/shifts/shift';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import type { LocalShift } from '../../../lib/clock-queue/local-shift';
import { WithdrawFromShiftButton } from '../../hiring/cover/WithdrawFromShiftButton';
import { AppText } from '../../shared/AppText';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { HeroCard } from '../../shared/layout/HeroCard';
import { Skeleton } from '../../shared/states/Skeleton';
import { ClockCard } from '../clocking/ClockCard';
import { ShiftContactButtons } from '../ShiftContactButtons';
import { ShiftFlags } from '../ShiftFlags';
import { GettingThereCard } from './GettingThereCard';

/** Returns `£176.00 gross + £21.24 holiday pay · 30 min break`. */
function formatBookedPay(shift: Shift): string {
  const { grossPence } = calculateShiftPay(getBookedPeriod(shift), shift.ratePence);
  const holidayPayText = `+ ${formatPence(calculateHolidayPayPence(grossPence))} holiday pay`;
  const breakText = shift.breakMins === 0 ? 'No break' : `${shift.breakMins} min break`;
  return `${formatPence(grossPence)} gross ${holidayPayText} · ${preventLineBreaks(breakText)}`;
}

function BookedHero({ shift }: { shift: Shift }) {
  return (
    <HeroCard>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="captionStrong" color="onFill">
          {formatDate(shift.date, 'EEEE d MMMM')}
        </AppText>
        <AppText variant="captionStrong" color="onFill">
          {formatPence(shift.ratePence)} an hour
        </AppText>
      </View>
      <AppText variant="figure" color="onFill">
        {formatTimeRange(shift.startsAt, shift.endsAt)}
      </AppText>
      <AppText variant="caption" color="onFill">
        {formatBookedPay(shift)}
      </AppText>
    </HeroCard>
  );
}

function WorkCard({ bookingId }: { bookingId: string }) {
  const { data: booking, isError } = useLiveDocument('bookings', bookingId);
  const isOnline = useIsOnline();
  if (booking === undefined && isOnline && !isError) return <Skeleton shape="section" />;
  const rows = [
    { icon: Flame, title: 'Duties', description: booking?.duties },
    { icon: Shirt, title: 'Dress code', description: booking?.dressCode },
    { icon: NotebookText, title: 'Notes', description: booking?.notes },
  ].filter(({ description }) => description);
  return (
    <Card label="The work">
      {rows.map((row) => (
        <DetailRow key={row.title} {...row} />
      ))}
      {rows.length === 0 && (
        <AppText color="textSecondary">
          {booking
            ? 'The venue hasn’t listed duties or a dress code.'
            : 'Reconnect to see the duties and dress code.'}
        </AppText>
      )}
    </Card>
  );
}

/** The content of Shift detail until the chef clocks out. */
export function UnfinishedShift({ shift, hasClockCard }: { shift: LocalShift; hasClockCard: boolean }) {
  return (
    <>
      {hasClockCard ? (
        <ClockCard shift={shift} payText={formatBookedPay(shift)} />
      ) : (
        <BookedHero shift={shift} />
      )}
      <ShiftFlags shift={shift} />
      <GettingThereCard shift={shift} />
      <WorkCard bookingId={shift.bookingId} />
      <ShiftContactButtons shift={shift} />
      <WithdrawFromShiftButton shift={shift} />
    </>
  );
}
