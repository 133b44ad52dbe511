import { useState } from 'react';

import { canFindCover } from '../../../domain/hiring/cover';
import { isShiftLate } from '../../../domain/shifts/lateness';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { MenuGroup } from '../../shared/controls/MenuGroup';
import { CoverBookingRow } from './CoverBookingRow';
import { CoverNeededHero } from './CoverNeededHero';
import { FindCoverDialog } from './FindCoverDialog';
import { LateChefHero } from './LateChefHero';
import { NoShowDialog } from './NoShowDialog';

/** What Booking detail leads with: late chefs, then shifts that need cover, then the cover that is posted. */
export function ShiftProblems({ shifts }: { shifts: Shift[] }) {
  const now = useNow();
  // `dialog` outlives the hero that opened it, which unmounts when its shift changes.
  const [dialog, setDialog] = useState<{ name: 'no_show' | 'cover'; shift: Shift } | null>(null);
  const closeDialog = () => setDialog(null);
  const coveredShifts = shifts.filter(({ coverStatus }) => coverStatus === 'posted');
  return (
    <>
      {shifts
        .filter((shift) => isShiftLate(shift, now))
        .map((shift) => (
          <LateChefHero
            key={shift.id}
            shift={shift}
            now={now}
            onReport={() => setDialog({ name: 'no_show', shift })}
          />
        ))}
      {shifts
        .filter((shift) => canFindCover(shift, now))
        .map((shift) => (
          <CoverNeededHero
            key={shift.id}
            shift={shift}
            now={now}
            onFindCover={() => setDialog({ name: 'cover', shift })}
          />
        ))}
      {coveredShifts.length > 0 && (
        <MenuGroup>
          {coveredShifts.map((shift) => (
            <CoverBookingRow key={shift.id} shift={shift} />
          ))}
        </MenuGroup>
      )}
      {dialog?.name === 'no_show' && (
        <NoShowDialog
          shift={dialog.shift}
          onReported={({ cover }) => setDialog(cover === 'offered' ? { ...dialog, name: 'cover' } : null)}
          onClose={closeDialog}
        />
      )}
      {dialog?.name === 'cover' && <FindCoverDialog shift={dialog.shift} onClose={closeDialog} />}
    </>
  );
}
