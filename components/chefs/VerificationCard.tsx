import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { formatInstant } from '../../domain/core/format-dates';
import { useResubmitProfile } from '../../hooks/chefs/use-profile-changes';
import { useNow } from '../../hooks/core/use-now';
import { AppText } from '../shared/AppText';
import { Button } from '../shared/controls/Button';
import { Card } from '../shared/layout/Card';
import { DetailRow } from '../shared/layout/DetailRow';
import { Notice } from '../shared/states/Notice';
import { ProgressSteps } from '../shared/states/ProgressSteps';

function PendingCard({ submittedAt }: { submittedAt: number }) {
  const now = useNow();
  return (
    <Card label="Verification">
      <ProgressSteps label="Verification, 1 of 3 steps done" completedCount={1} totalCount={3} />
      <DetailRow
        icon={Check}
        tone="success"
        title="Profile sent"
        description={formatInstant(submittedAt, now)}
      />
      <DetailRow
        icon={Hourglass}
        tone="warning"
        title="Our team is checking it"
        description="Name, level and right to work."
      />
      <DetailRow icon={Briefcase} title="Apply for jobs" description="As soon as you’re verified." />
    </Card>
  );
}

function RejectedCard({ rejectReason }: { rejectReason: string | null }) {
  const resubmitProfile = useResubmitProfile();
  return (
    <Card label="Verification">
      <Notice
        tone="danger"
        icon={CircleAlert}
        title="We couldn’t verify you yet"
        description={rejectReason ?? undefined}
      />
      <AppText variant="caption" color="textSecondary">
        Replace your document or correct your details below, then resubmit.
      </AppText>
      <Button
        label="Replace document"
        variant="secondary"
        isCompact
        onPress={() => router.navigate('/chef/edit/right-to-work')}
      />
      <Button
        label="Resubmit for verification"
        offlineLabel="Can’t resubmit offline"
        isCompact
        isLoading={resubmitProfile.isPending}
        onPress={() => resubmitProfile.mutate({})}
      />
    </Card>
  );
}

/** Renders nothing for a verified chef. */
export function VerificationCard({ profile }: { profile: ChefProfile }) {
  if (profile.verification === 'pending') return <PendingCard submittedAt={profile.submittedAt} />;
  if (profile.verification === 'rejected') return <RejectedCard rejectReason={profile.rejectReason} />;
  return null;
}
