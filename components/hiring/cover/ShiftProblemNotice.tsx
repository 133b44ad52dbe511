import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatInstant } from '../../../domain/core/text/format-dates';
import { canFindCover } from '../../../domain/hiring/cover';
import { isShiftLate } from '../../../domain/shifts/lateness';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';

/** Opens the booking of the highest-priority problem in `shifts`. Renders nothing unless one is late or needs cover. */
export function ShiftProblemNotice({ shifts }: { shifts: Shift[] }) {
  const now = useNow();
  const lateShift = shifts.find((shift) => isShiftLate(shift, now));
  const shift = lateShift ?? shifts.find((other) => canFindCover(other, now));
  if (!shift) return null;
  return (
    <MenuGroup>
      <MenuRow
        icon={TriangleAlert}
        tone="accent"
        title={lateShift ? `${shift.chefName} hasn’t clocked in` : `Cover needed for ${shift.chefName}`}
        description={`${shift.venueName} · ${formatInstant(shift.startsAt, now)}`}
        onPress={() => router.navigate(`/client/booking/${shift.bookingId}`)}
      />
    </MenuGroup>
  );
}
