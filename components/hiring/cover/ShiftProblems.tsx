import { useState } from 'react';

import { canFindCover } from '../../../domain/hiring/cover';
import { isShiftLate } from '../../../domain/shifts/lateness';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { MenuGroup } from '../../shared/controls/MenuGroup';
import { CoverBookingRow } from './CoverBookingRow';
import { CoverDialog } from './CoverDialog';
import { CoverNeededHero } from './CoverNeededHero';
import { LateChefHero } from './LateChefHero';

/** The top of Booking detail: late chefs, then shifts that need cover, then the cover that is posted. */
export function ShiftProblems({ shifts }: { shifts: Shift[] }) {
  const now = useNow();
  // `dialogShift` outlives the hero that set it, which unmounts when the live shift changes.
  const [dialogShift, setDialogShift] = useState<Shift | null>(null);
  const lateShifts = shifts.filter((shift) => isShiftLate(shift, now));
  const uncoveredShifts = shifts.filter((shift) => canFindCover(shift, now));
  const coveredShifts = shifts.filter(({ coverStatus }) => coverStatus === 'posted');
  return (
    <>
      {lateShifts.map((shift) => (
        <LateChefHero key={shift.id} shift={shift} now={now} onReport={() => setDialogShift(shift)} />
      ))}
      {uncoveredShifts.map((shift) => (
        <CoverNeededHero key={shift.id} shift={shift} now={now} onFindCover={() => setDialogShift(shift)} />
      ))}
      {coveredShifts.length > 0 && (
        <MenuGroup>
          {coveredShifts.map((shift) => (
            <CoverBookingRow key={shift.id} shift={shift} />
          ))}
        </MenuGroup>
      )}
      {dialogShift && <CoverDialog shift={dialogShift} onClose={() => setDialogShift(null)} />}
    </>
  );
}
