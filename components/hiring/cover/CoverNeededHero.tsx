import Zap from 'lucide-react-native/icons/zap';

import { getLondonDate } from '../../../domain/core/london-time';
import { formatRelativeDate, formatTimeRange } from '../../../domain/core/text/format-dates';
import type { Shift } from '../../../domain/shifts/shift';
import { getShiftHistory } from '../../../domain/shifts/shift-history';
import { Button } from '../../shared/controls/Button';
import { getFirstName } from '../hires/hire-status';
import { ProblemHero } from './ProblemHero';

export function CoverNeededHero({
  shift,
  now,
  onFindCover,
}: {
  shift: Shift;
  now: number;
  onFindCover: () => void;
}) {
  const firstName = getFirstName(shift);
  const dateText = formatRelativeDate(shift.date, getLondonDate(now));
  const reason = getShiftHistory(shift).findLast(({ kind }) => kind === 'cancelled')?.reason;
  return (
    <ProblemHero
      label={`${dateText} · ${formatTimeRange(shift.startsAt, shift.endsAt)}`}
      title={
        shift.cancellationCause === 'no_show'
          ? `${firstName} didn’t turn up`
          : `${firstName} can’t make this shift`
      }
      description={`${reason ? `“${reason}” ` : ''}Only this date is cancelled.`}
    >
      <Button
        label="Find cover"
        accessibilityLabel={`Find cover for ${shift.chefName}, ${dateText}`}
        variant="onBrandHero"
        icon={Zap}
        offlineLabel="Go online to find cover"
        onPress={onFindCover}
      />
    </ProblemHero>
  );
}
