import { useState } from 'react';
import { View } from 'react-native';

import { rejectReasonField } from '../../../domain/chefs/contracts';
import { listHeldIntervals } from '../../../domain/matching/availability';
import { useRejectChef } from '../../../hooks/chefs/use-verification';
import { useNow } from '../../../hooks/core/use-now';
import { HeldShiftsCard } from '../../moderation/SuspensionEffects';
import { ChoiceCard } from '../../shared/controls/ChoiceCard';
import { navigateBack } from '../../shared/layout/ScreenHeader';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';
import type { DecisionSheetProps } from './ApproveSheet';

export function RejectSheet({ profile, reviewed, onClose }: DecisionSheetProps) {
  const now = useNow();
  // `requiresChoice` is state, so that it stays true while the suspension cancels the shifts.
  const [requiresChoice] = useState(() => !profile.isSuspended && listHeldIntervals(profile, now).length > 0);
  const [shouldSuspend, setShouldSuspend] = useState<boolean | undefined>();
  const [isChoiceMissing, setIsChoiceMissing] = useState(false);
  const rejectMutation = useRejectChef();

  function submitRejection(reason: string) {
    if (requiresChoice && shouldSuspend === undefined) setIsChoiceMissing(true);
    else
      rejectMutation.mutate(
        { chefId: profile.id, reviewed, reason, shouldSuspend: shouldSuspend ?? false },
        { onSuccess: navigateBack },
      );
  }

  const choiceError =
    isChoiceMissing && shouldSuspend === undefined ? 'Choose what happens to their shifts.' : null;
  return (
    <ReasonSheet
      title="Reject this chef"
      description="The chef sees your reason and can resubmit, so say what they need to change."
      reasonField={rejectReasonField}
      placeholder="For example: the photo is blurred, so please take it again"
      submitLabel={shouldSuspend ? 'Reject and suspend' : 'Reject chef'}
      offlineLabel="Can’t reject offline"
      isSubmitting={rejectMutation.isPending}
      errorMessage={choiceError ?? rejectMutation.errorMessage}
      onSubmit={submitRejection}
      onClose={onClose}
    >
      {requiresChoice && (
        <>
          <HeldShiftsCard chefId={profile.id} areCancelled={shouldSuspend === true} />
          <View role="radiogroup" aria-label="What happens to their shifts" className="gap-2">
            <ChoiceCard
              title="Keep their shifts"
              description="For a problem such as a blurred photo"
              isSelected={shouldSuspend === false}
              onPress={() => setShouldSuspend(false)}
            />
            <ChoiceCard
              title="Suspend the chef"
              description="Cancels these shifts and offers the venues cover"
              isSelected={shouldSuspend === true}
              onPress={() => setShouldSuspend(true)}
            />
          </View>
        </>
      )}
    </ReasonSheet>
  );
}
