import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserX from 'lucide-react-native/icons/user-x';

import { formatDate } from '../../../domain/core/text/format-dates';
import type { Shift } from '../../../domain/shifts/shift';
import { getShiftHistory } from '../../../domain/shifts/shift-history';
import { useChefAbsences } from '../../../hooks/hiring/use-cover';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { DetailRow } from '../../shared/layout/DetailRow';
import { PendingState } from '../../shared/states/PendingState';

function AbsenceRow({ shift }: { shift: Shift }) {
  const shiftText = `${shift.venueName}, ${formatDate(shift.date, 'd MMM yyyy')}`;
  if (shift.absenceKind === 'no_show')
    return <DetailRow icon={UserX} tone="danger" title="No-show" description={shiftText} />;
  const reason = getShiftHistory(shift).at(-1)?.reason;
  return (
    <DetailRow
      icon={CalendarX}
      tone="warning"
      title="Withdrew at short notice"
      description={reason ? `${shiftText}. “${reason}”` : shiftText}
    />
  );
}

/** A chef's no-shows and short-notice withdrawals, for staff. */
export function ChefAbsencesCard({ chefId }: { chefId: string }) {
  const { data: shifts, hasMore, loadMore, isSynced, isError, retry } = useChefAbsences(chefId);
  if (!shifts) return <PendingState isError={isError} retry={retry} />;
  return (
    <Card label="No-shows and short notice">
      {shifts.length === 0 && <DetailRow icon={CircleCheck} tone="success" title="None on record" />}
      {shifts.map((shift) => (
        <AbsenceRow key={shift.id} shift={shift} />
      ))}
      {hasMore && (
        <Button
          label="Show more"
          variant="secondary"
          isCompact
          offlineLabel="Go online to see more"
          isLoading={!isSynced}
          onPress={loadMore}
        />
      )}
    </Card>
  );
}
