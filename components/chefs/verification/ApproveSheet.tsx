import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import {
  countShiftsAfterExpiry,
  EXPIRY_REMINDER_DAYS,
  getExpiryReminderAt,
} from '../../../domain/chefs/right-to-work';
import type { ReviewedProfile } from '../../../domain/chefs/verification';
import { addDays } from '../../../domain/core/calendar';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { getLondonDate } from '../../../domain/core/london-time';
import { formatCount } from '../../../domain/core/text/format-text';
import { useApproveChef } from '../../../hooks/chefs/use-verification';
import { useNow } from '../../../hooks/core/use-now';
import { AppText } from '../../shared/AppText';
import { Button } from '../../shared/controls/Button';
import { SwitchRow } from '../../shared/controls/SwitchRow';
import { DateTimeField } from '../../shared/forms/DateTimeField';
import { navigateBack } from '../../shared/layout/ScreenHeader';
import { Sheet } from '../../shared/overlays/Sheet';
import { ErrorNotice, Notice } from '../../shared/states/Notice';

export interface DecisionSheetProps {
  profile: ChefProfile;
  reviewed: ReviewedProfile;
  onClose: () => void;
}

export function ApproveSheet({ profile, reviewed, onClose }: DecisionSheetProps) {
  const now = useNow();
  const tomorrow = addDays(getLondonDate(now), 1);
  // An earlier expiry date is the default, so that re-verifying a name or level does not remove it.
  const [expiresOn, setExpiresOn] = useState(profile.rightToWorkExpiresOn ?? null);
  const approveMutation = useApproveChef();
  const lateShiftCount = expiresOn === null ? 0 : countShiftsAfterExpiry(profile, expiresOn, now);
  return (
    <Sheet
      title="Approve this chef?"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice message={approveMutation.errorMessage} />
          <Button
            label="Approve chef"
            offlineLabel="Can’t approve offline"
            isLoading={approveMutation.isPending}
            onPress={() =>
              approveMutation.mutate({ chefId: profile.id, reviewed, expiresOn }, { onSuccess: navigateBack })
            }
          />
        </>
      }
    >
      <AppText color="textSecondary">
        {`You confirm that the document shows ${reviewed.fullName}’s right to work in the UK. They can then apply as a ${LEVEL_LABELS[reviewed.level].toLowerCase()}.`}
      </AppText>
      <SwitchRow
        label="It has an expiry date"
        hint="Such as a visa. Leave this off for a British or Irish passport."
        value={expiresOn !== null}
        onChange={(hasExpiry) => setExpiresOn(hasExpiry ? tomorrow : null)}
      />
      {expiresOn !== null && (
        <DateTimeField
          mode="date"
          datePattern="d MMMM yyyy"
          label="Expires on"
          hint={
            getExpiryReminderAt(expiresOn) > now
              ? `We remind you and the chef ${EXPIRY_REMINDER_DAYS} days before.`
              : 'That’s soon, so we remind you and the chef today.'
          }
          value={expiresOn}
          minimumDate={tomorrow}
          onChange={setExpiresOn}
        />
      )}
      {lateShiftCount > 0 && (
        <Notice
          tone="warning"
          icon={CalendarX}
          title={`They hold ${formatCount(lateShiftCount, 'shift')} after that date`}
          description="You can cancel shifts from their page in People."
        />
      )}
    </Sheet>
  );
}
