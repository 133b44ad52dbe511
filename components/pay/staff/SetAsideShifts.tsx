import { router } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { formatDate } from '../../../domain/core/text/format-dates';
import { formatCount } from '../../../domain/core/text/format-text';
import type { SetAsideReason, SetAsideShift, SetAsideSummary } from '../../../domain/pay/pay-run';
import { useLiveDocument } from '../../../hooks/core/use-live-document';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { CaptionedHeading } from './CaptionedHeading';

const REASON_TEXT: Record<SetAsideReason, string> = {
  chef_deleted: 'The chef’s account is deleted. Settle it directly, then reopen and cancel the shift.',
  invalid_record: 'Its record is damaged. Reopen and correct the shift.',
  changed: 'It changed as the run started, so it waits for a later run.',
};

function SetAsideRow({ shiftId, reason }: SetAsideShift) {
  const shift = useLiveDocument('shifts', shiftId).data;
  return (
    <MenuRow
      icon={TriangleAlert}
      tone="danger"
      title={shift ? `${shift.chefName} · ${formatDate(shift.date)}` : 'Shift'}
      description={REASON_TEXT[reason]}
      onPress={() => router.navigate(`/staff/dispute/${shiftId}`)}
    />
  );
}

export function SetAsideShifts({ setAsideCount = 0, setAsideShifts = [] }: SetAsideSummary) {
  if (setAsideCount === 0) return null;
  return (
    <>
      <CaptionedHeading
        title={`${formatCount(setAsideCount, 'shift')} set aside`}
        caption="Not in this run’s totals"
        listedCount={setAsideShifts.length}
        totalCount={setAsideCount}
      />
      <MenuGroup>
        {setAsideShifts.map((shift) => (
          <SetAsideRow key={shift.shiftId} {...shift} />
        ))}
      </MenuGroup>
    </>
  );
}
