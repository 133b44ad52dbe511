import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';

import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { canResubmitProfile, formatExpiryDate, getExpiryReminderAt } from '../../domain/chefs/right-to-work';
import { hasReplacedRejectedDocument } from '../../domain/chefs/verification';
import { formatInstant } from '../../domain/core/text/format-dates';
import { preventLineBreaks } from '../../domain/core/text/format-text';
import { useResubmitProfile } from '../../hooks/chefs/use-profile-changes';
import { useNow, useToday } from '../../hooks/core/use-now';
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

function ReplaceDocumentButton({ variant }: { variant: 'primary' | 'secondary' }) {
  return (
    <Button
      label="Replace document"
      variant={variant}
      isCompact
      onPress={() => router.navigate('/chef/edit/right-to-work')}
    />
  );
}

/** The main action is Replace document until the chef has done that, and then Resubmit. */
function RejectedCard({ profile }: { profile: ChefProfile }) {
  const resubmitMutation = useResubmitProfile();
  const canResubmit = canResubmitProfile(profile, useToday());
  const hasNewDocument = hasReplacedRejectedDocument(profile);
  return (
    <Card label="Verification">
      <Notice
        tone={hasNewDocument ? 'neutral' : 'danger'}
        icon={CircleAlert}
        title={canResubmit ? 'We couldn’t verify you yet' : 'We need a new document'}
        description={profile.rejectReason ?? undefined}
      />
      {hasNewDocument ? (
        <DetailRow
          icon={Check}
          tone="success"
          title="New document added"
          description="Resubmit, and our team will check it."
        />
      ) : (
        <>
          <AppText variant="caption" color="textSecondary">
            {canResubmit
              ? 'Replace your document or correct your details below, then resubmit.'
              : 'You can apply for jobs again once our team has checked it.'}
          </AppText>
          <ReplaceDocumentButton variant="primary" />
        </>
      )}
      {canResubmit && (
        <Button
          label="Resubmit for verification"
          offlineLabel="Can’t resubmit offline"
          variant={hasNewDocument ? 'primary' : 'secondary'}
          isCompact
          isLoading={resubmitMutation.isPending}
          onPress={() => resubmitMutation.mutate({})}
        />
      )}
    </Card>
  );
}

function ExpiryReminder({ expiresOn }: { expiresOn: string }) {
  if (useNow() < getExpiryReminderAt(expiresOn)) return null;
  return (
    <Notice
      tone="warning"
      icon={CalendarClock}
      title={`Your right to work expires on ${preventLineBreaks(formatExpiryDate(expiresOn))}`}
      description="You can’t be hired for shifts after that until we’ve checked a new document."
    >
      <ReplaceDocumentButton variant="secondary" />
    </Notice>
  );
}

/** Renders nothing for a verified chef whose right to work is not about to expire. */
export function VerificationCard({ profile }: { profile: ChefProfile }) {
  if (profile.verification === 'pending') return <PendingCard submittedAt={profile.submittedAt} />;
  if (profile.verification === 'rejected') return <RejectedCard profile={profile} />;
  return profile.rightToWorkExpiresOn ? <ExpiryReminder expiresOn={profile.rightToWorkExpiresOn} /> : null;
}
