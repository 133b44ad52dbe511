import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Scale from 'lucide-react-native/icons/scale';

import { formatDate } from '../../../domain/core/format-dates';
import type { PayRunPreview } from '../../../domain/pay/contracts';
import { AppText } from '../../shared/AppText';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { SectionHeading } from '../../shared/layout/SectionHeading';

export function WaitingShifts({ waitingShifts, unapprovedCount, disputedCount }: PayRunPreview) {
  if (waitingShifts.length === 0) return null;
  const isTruncated = waitingShifts.length < unapprovedCount + disputedCount;
  return (
    <>
      <SectionHeading title="Waiting for a later run" />
      <AppText variant="caption" color="textSecondary" className="-mt-2">
        {unapprovedCount} not approved · {disputedCount} disputed
        {isTruncated && ` · showing the oldest ${waitingShifts.length}`}
      </AppText>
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
