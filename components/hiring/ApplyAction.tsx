import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { DELETED_VENUE_NAME } from '../../domain/accounts/deletion';
import type { Booking } from '../../domain/bookings/booking';
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import {
  canReactivateApplication,
  isApplicationPending,
  type Application,
} from '../../domain/hiring/application';
import { findEligibilityRefusal, type EligibilityRefusal } from '../../domain/hiring/eligibility';
import { getBookingThreadId } from '../../domain/messages/thread';
import { useChefProfile } from '../../hooks/chefs/use-chef-profile';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useNow } from '../../hooks/core/use-now';
import { useOwnApplication } from '../../hooks/hiring/use-applications';
import { useCanEndHire } from '../../hooks/hiring/use-hire-shifts';
import { AppText } from '../shared/AppText';
import { Badge } from '../shared/Badge';
import { Button } from '../shared/controls/Button';
import { describeApplication, type StatusText } from './application-status';
import { ApplyButton } from './ApplyButton';
import { WithdrawPrompt } from './WithdrawPrompt';

const ELIGIBILITY_TEXTS: Record<EligibilityRefusal, StatusText> = {
  verification_required: {
    badge: { label: 'Not verified yet', tone: 'warning' },
    description: 'You can apply once verified',
  },
  account_suspended: {
    badge: { label: 'Suspended', tone: 'danger' },
    description: 'You can’t apply for jobs',
  },
  deletion_requested: {
    badge: { label: 'Deletion requested', tone: 'warning' },
    description: 'Withdraw it in Settings to apply',
  },
  job_unavailable: { badge: { label: 'Not available' }, description: 'You can’t apply for this job' },
  right_to_work_expires: {
    badge: { label: 'New document needed', tone: 'warning' },
    description: 'Your right to work ends first',
  },
};

/** Fills the footer of a job that the chef can no longer get. */
function StatusRow({ badge, description }: StatusText) {
  return (
    <View className="min-h-11 flex-row items-center gap-3">
      <Badge {...badge} />
      <AppText variant="caption" color="textSecondary" className="flex-1">
        {description}
      </AppText>
    </View>
  );
}

/** Shares the footer with the job's estimated pay. */
function StatusSummary({ badge, description }: StatusText) {
  return (
    <View className="min-h-control items-end justify-center gap-1">
      <Badge {...badge} />
      <AppText variant="caption" color="textSecondary" className="text-right">
        {description}
      </AppText>
    </View>
  );
}

function WithdrawButton({ application, isCompact }: { application: Application; isCompact: boolean }) {
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  return (
    <>
      <Button
        label="Withdraw"
        variant="secondary"
        isCompact={isCompact}
        onPress={() => setIsWithdrawing(true)}
      />
      {isWithdrawing && <WithdrawPrompt application={application} onClose={() => setIsWithdrawing(false)} />}
    </>
  );
}

/** Leads to the hire's shifts or, for a permanent role, which has none, to its thread. */
function HiredActions({ application }: { application: Application }) {
  const { bookingId, chefId, job } = application;
  const canWithdraw = useCanEndHire(application);
  return (
    <View className="flex-row flex-wrap gap-2">
      {canWithdraw && <WithdrawButton application={application} isCompact={false} />}
      {job.type === 'perm' ? (
        <Button
          label="Message the venue"
          className="grow"
          onPress={() => router.navigate(`/thread/${getBookingThreadId(bookingId, chefId)}`)}
        />
      ) : (
        <Button label="See your shifts" className="grow" onPress={() => router.dismissTo('/chef/shifts')} />
      )}
    </View>
  );
}

function ApplicationStatus({ application, now }: { application: Application; now: number }) {
  const statusText = describeApplication(application, now);
  if (application.status === 'hired' && application.job.venueName !== DELETED_VENUE_NAME) {
    return <HiredActions application={application} />;
  }
  if (!isApplicationPending(application)) return <StatusRow {...statusText} />;
  return (
    <View className="min-h-control flex-row flex-wrap content-center items-center justify-end gap-2">
      <Badge {...statusText.badge} />
      <WithdrawButton application={application} isCompact />
    </View>
  );
}

/** The action in Job detail's footer: Apply, the application's status, or why the chef cannot apply. */
export function ApplyAction({ booking }: { booking: Booking }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data: chef } = useChefProfile();
  const { data: application, isError } = useOwnApplication(booking.id);
  const isJobOpen = isAcceptingApplications(booking, now);
  const isApplicationLoading = application === undefined && isOnline && !isError;

  if (!chef || isApplicationLoading) return <View className="min-h-control" />;
  if (application && !(isJobOpen && canReactivateApplication(application))) {
    return <ApplicationStatus application={application} now={now} />;
  }
  if (!isJobOpen) return <StatusRow badge={{ label: 'Closed' }} description="No longer hiring" />;
  const refusal = findEligibilityRefusal({ chef, booking }, now);
  if (refusal) return <StatusSummary {...ELIGIBILITY_TEXTS[refusal]} />;
  return <ApplyButton booking={booking} label={application ? 'Apply again' : 'Apply'} />;
}
