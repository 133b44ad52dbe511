import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { View } from 'react-native';

import type { ChefProfile } from '../../../domain/chefs/chef-profile';
import { hasChangedSinceReview, pickReviewedProfile } from '../../../domain/chefs/verification';
import { useDocumentPhoto } from '../../../hooks/chefs/use-document-photo';
import { useIsOnline } from '../../../hooks/core/use-connectivity';
import { Button } from '../../shared/controls/Button';
import { navigateBack } from '../../shared/layout/ScreenHeader';
import { Notice } from '../../shared/states/Notice';
import { ApproveSheet } from './ApproveSheet';
import { RejectSheet } from './RejectSheet';

type Prompt = 'approve' | 'reject' | null;

interface DecisionActionsProps {
  profile: ChefProfile;
  /** The first copy from the server. A cached copy can be that of an earlier submission. */
  openedProfile: ChefProfile;
}

/**
 * `reviewed` is the version of the profile that a decision applies to. When `profile` changes, the
 * recruiter must acknowledge the change before `reviewed` is updated.
 */
export function DecisionActions({ profile, openedProfile }: DecisionActionsProps) {
  const [reviewed, setReviewed] = useState(() => pickReviewedProfile(openedProfile));
  const [prompt, setPrompt] = useState<Prompt>(null);
  const isOnline = useIsOnline();
  const hasPhotoLoaded = useDocumentPhoto(profile.rightToWorkDocumentId).isSuccess;
  const sheetProps = { profile, reviewed, onClose: () => setPrompt(null) };

  function renderActions() {
    if (profile.verification !== 'pending') {
      return <Button label="Go back" variant="secondary" onPress={navigateBack} />;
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
          <Button label="Reject" variant="secondary" className="flex-1" onPress={() => setPrompt('reject')} />
        )}
        <Button
          label="Approve"
          offlineLabel="Can’t approve or reject offline"
          className="flex-1"
          isDisabled={!hasPhotoLoaded}
          onPress={() => setPrompt('approve')}
        />
      </View>
    );
  }

  return (
    <>
      {renderActions()}
      {prompt === 'approve' && <ApproveSheet {...sheetProps} />}
      {prompt === 'reject' && <RejectSheet {...sheetProps} />}
    </>
  );
}
