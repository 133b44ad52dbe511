import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';

import { formatDate } from '../../../domain/core/text/format-dates';
import type { PayRunPreview } from '../../../domain/pay/contracts';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { CaptionedHeading } from './CaptionedHeading';

export function WaitingShifts({ waitingShifts, unapprovedCount, disputedCount }: PayRunPreview) {
  if (waitingShifts.length === 0) return null;
  return (
    <>
      <CaptionedHeading
        title="Waiting for a later run"
        caption={`${unapprovedCount} not approved · ${disputedCount} disputed`}
        listedCount={waitingShifts.length}
        totalCount={unapprovedCount + disputedCount}
      />
      <MenuGroup>
        {waitingShifts.map(({ id, status, chefName, venueName, date }) => {
          const isDisputed = status === 'disputed';
          return (
            <MenuRow
              key={id}
              icon={isDisputed ? Scale : Clock}
              tone={isDisputed ? 'danger' : 'warning'}
              title={chefName}
              description={`${isDisputed ? 'Disputed' : 'Not approved'} · ${formatDate(date)}\n${venueName}`}
              onPress={() => router.navigate(`/staff/dispute/${id}`)}
            />
          );
        })}
      </MenuGroup>
    </>
  );
}
