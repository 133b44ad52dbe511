import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { rejectReasonField } from '../../../domain/chefs/contracts';
import { hasChangedSinceReview, pickReviewedProfile } from '../../../domain/chefs/verification';
import { LEVEL_LABELS } from '../../../domain/core/levels';
import { useDocumentPhoto } from '../../../hooks/chefs/use-document-photo';
import { useApproveChef, useRejectChef } from '../../../hooks/chefs/use-verification';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { Button } from '../../shared/controls/Button';
import { navigateBack } from '../../shared/layout/ScreenHeader';
import { ConfirmDialog } from '../../shared/overlays/ConfirmDialog';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';
import { Notice } from '../../shared/states/Notice';

type Prompt = 'approve' | 'reject' | null;

interface DecisionActionsProps {
  profile: ChefProfile;
  /** The first copy from the server. A cached copy can be that of an earlier submission. */
  openedProfile: ChefProfile;
}

/**
 * A decision names the version of the profile that the recruiter opened. The screen is live, so a
 * later change has to be acknowledged before a decision can name it.
 */
export function DecisionActions({ profile, openedProfile }: DecisionActionsProps) {
  const [reviewed, setReviewed] = useState(() => pickReviewedProfile(openedProfile));
  const [prompt, setPrompt] = useState<Prompt>(null);
  const isOnline = useIsOnline();
  const hasPhotoLoaded = useDocumentPhoto(profile.rightToWorkDocumentId).isSuccess;
  const approveChef = useApproveChef();
  const rejectChef = useRejectChef();
  const request = { chefId: profile.id, reviewed };

  function showPrompt(nextPrompt: Prompt) {
    approveChef.reset();
    rejectChef.reset();
    setPrompt(nextPrompt);
  }

  function renderActions() {
    if (profile.verification !== 'pending') {
      return <Button label="Back to the queue" variant="secondary" onPress={navigateBack} />;
    }
    if (hasChangedSinceReview(profile, reviewed)) {
      return (
        <Notice
          tone="warning"
          icon={CircleAlert}
          title="This profile has just changed"
          description="Check the name, level and document again."
        >
          <Button
            label="I’ve checked it again"
            variant="secondary"
            isCompact
            onPress={() => setReviewed(pickReviewedProfile(profile))}
          />
        </Notice>
      );
    }
    return (
      <View className="flex-row gap-2">
        {isOnline && (
          <Button
            label="Reject"
            variant="secondary"
            className="flex-1"
            onPress={() => showPrompt('reject')}
          />
        )}
        <Button
          label="Approve"
          offlineLabel="Can’t approve or reject offline"
          className="flex-1"
          isDisabled={!hasPhotoLoaded}
          onPress={() => showPrompt('approve')}
        />
      </View>
    );
  }

  return (
    <>
      {renderActions()}
      {prompt === 'approve' && (
        <ConfirmDialog
          title="Approve this chef?"
          message={`You confirm that the document shows ${reviewed.fullName}’s right to work in the UK. They can then apply as a ${LEVEL_LABELS[reviewed.level].toLowerCase()}.`}
          confirmLabel="Approve chef"
          offlineLabel="Can’t approve offline"
          isLoading={approveChef.isPending}
          errorMessage={approveChef.errorMessage}
          onConfirm={() => approveChef.mutate(request, { onSuccess: navigateBack })}
          onCancel={() => setPrompt(null)}
        />
      )}
      {prompt === 'reject' && (
        <ReasonSheet
          title="Reject this chef"
          description="The chef sees your reason and can resubmit, so say what they need to change."
          reasonField={rejectReasonField}
          placeholder="For example: the photo is blurred, so please take it again"
          submitLabel="Reject chef"
          offlineLabel="Can’t reject offline"
          isSubmitting={rejectChef.isPending}
          errorMessage={rejectChef.errorMessage}
          onSubmit={(reason) => rejectChef.mutate({ ...request, reason }, { onSuccess: navigateBack })}
          onClose={() => setPrompt(null)}
        />
      )}
    </>
  );
}
