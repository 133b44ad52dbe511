import ChefHat from 'lucide-react-native/icons/chef-hat';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { View } from 'react-native';

import type { Booking } from '../../../domain/bookings/booking';
import { isBookingActive } from '../../../domain/bookings/booking-state';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { useHires } from '../../../hooks/hiring/use-applicants';
import { AppText } from '../../shared/AppText';
import { MetaItem } from '../../shared/MetaItem';
import { describeHire } from './hire-status';

const MAX_NAME_COUNT = 3;

/** Returns `Amara O., Finn B., Leila M. and 2 more`. */
function formatNames(chefs: { chefName: string }[]): string {
  const names = chefs
    .slice(0, MAX_NAME_COUNT)
    .map(({ chefName }) => chefName)
    .join(', ');
  return chefs.length > MAX_NAME_COUNT ? `${names} and ${chefs.length - MAX_NAME_COUNT} more` : names;
}

/** Names the chefs on a booking's card: who is on shift, who else is hired or worked, and who left without working. */
export function HiredChefNames({ booking, shifts }: { booking: Booking; shifts: Shift[] }) {
  const now = useNow();
  const hires = useHires(booking).data ?? [];
  const clockedInShifts = shifts.filter(({ status }) => status === 'clocked_in');
  const otherHires = hires.filter(({ chefId }) => !clockedInShifts.some((shift) => shift.chefId === chefId));
  // An active booking's card omits ended hires, so that it shows only who is expected.
  const listedHires = isBookingActive(booking) ? otherHires.filter(({ hireEnd }) => !hireEnd) : otherHires;
  const workingHires = listedHires.filter(({ hireEnd }) => !hireEnd || hireEnd.workedShiftCount > 0);
  const unworkedHires = listedHires.filter((hire) => !workingHires.includes(hire));
  const endLabels = [...new Set(unworkedHires.map((hire) => describeHire(hire, now)))];
  return (
    <>
      {clockedInShifts.length > 0 && (
        <View className="flex-row items-center gap-1.5">
          <View className="mx-[3px] h-[9px] w-[9px] rounded-full bg-successText" />
          <AppText variant="captionStrong" color="successText" className="shrink">
            {`On shift: ${formatNames(clockedInShifts)}`}
          </AppText>
        </View>
      )}
      {workingHires.length > 0 && <MetaItem icon={ChefHat} text={formatNames(workingHires)} />}
      {endLabels.map((label) => (
        <MetaItem
          key={label}
          icon={UserMinus}
          text={`${label}: ${formatNames(unworkedHires.filter((hire) => describeHire(hire, now) === label))}`}
        />
      ))}
    </>
  );
}
