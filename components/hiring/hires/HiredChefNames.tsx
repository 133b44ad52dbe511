import ChefHat from 'lucide-react-native/icons/chef-hat';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { View } from 'react-native';

import type { Booking } from '../../../domain/bookings/booking';
import { isBookingActive } from '../../../domain/bookings/booking-state';
import type { Application } from '../../../domain/hiring/application';
import type { Shift } from '../../../domain/shifts/shift';
import { useHires } from '../../../hooks/hiring/use-applicants';
import { AppText } from '../../shared/AppText';
import { MetaItem } from '../../shared/MetaItem';

const MAX_NAME_COUNT = 3;

/** Returns `Amara O., Finn B., Leila M. and 2 more`. */
function formatNames(chefs: { chefName: string }[]): string {
  const names = chefs
    .slice(0, MAX_NAME_COUNT)
    .map(({ chefName }) => chefName)
    .join(', ');
  return chefs.length > MAX_NAME_COUNT ? `${names} and ${chefs.length - MAX_NAME_COUNT} more` : names;
}

/** Names the chefs on a booking's card: who is on shift, who else is hired or worked, and who was stood down. */
export function HiredChefNames({ booking, shifts }: { booking: Booking; shifts: Shift[] }) {
  const hires = useHires(booking).data ?? [];
  const clockedInShifts = shifts.filter(({ status }) => status === 'clocked_in');
  const isNamed = ({ chefId, hireEnd }: Application) =>
    !clockedInShifts.some((shift) => shift.chefId === chefId) &&
    (!hireEnd || (!isBookingActive(booking) && hireEnd.workedShiftCount > 0));
  const namedHires = hires.filter(isNamed);
  const cancelledHires = hires.filter(({ closeReason }) => closeReason === 'booking_cancelled');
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
      {namedHires.length > 0 && <MetaItem icon={ChefHat} text={formatNames(namedHires)} />}
      {cancelledHires.length > 0 && (
        <MetaItem icon={UserMinus} text={`Stood down: ${formatNames(cancelledHires)}`} />
      )}
    </>
  );
}
