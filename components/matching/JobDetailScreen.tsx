import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { DELETED_VENUE_NAME } from '../../domain/accounts/deletion';
import { formatVenueArea, VENUE_TYPE_LABELS } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { formatPence } from '../../domain/core/money';
import { canReactivateApplication } from '../../domain/hiring/application';
import { evaluateAvailability } from '../../domain/matching/availability';
import { describeClosure } from '../../domain/matching/format-job';
import { estimateJobPay } from '../../domain/matching/job-pay';
import { isPairBlocked } from '../../domain/moderation/block';
import { useChefProfile } from '../../hooks/chefs/use-chef-profile';
import { useIsOnline } from '../../hooks/core/use-connectivity';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useNow } from '../../hooks/core/use-now';
import { useOwnApplication } from '../../hooks/hiring/use-applications';
import { useChefInvitations } from '../../hooks/hiring/use-invitations';
import { SuspensionNotice } from '../accounts/SuspensionNotice';
import { describeApplication } from '../hiring/application-status';
import { ApplyAction } from '../hiring/ApplyAction';
import { ModerationMenu } from '../moderation/ModerationMenu';
import { Button } from '../shared/controls/Button';
import { FooterTotal } from '../shared/layout/FooterTotal';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DocumentState } from '../shared/states/DocumentState';
import { EmptyState } from '../shared/states/EmptyState';
import { Notice } from '../shared/states/Notice';
import { AvailabilityNotices } from './AvailabilityNotices';
import { HiredShiftsCard } from './HiredShiftsCard';
import { JobSummaryCard } from './JobSummaryCard';
import { JobAddressCard, JobTermsCard } from './JobTermsCard';
import { MatchCard } from './MatchCard';
import { VerificationNotice } from './VerificationNotice';

function OtherJobsButton({ isCompact = false }: { isCompact?: boolean }) {
  return (
    <Button
      label="See other jobs"
      variant="secondary"
      isCompact={isCompact}
      onPress={() => router.dismissTo('/chef/jobs')}
    />
  );
}

/** The text does not say who blocked whom. */
function BlockedJob() {
  return (
    <Screen header={<ScreenHeader title="Job" />}>
      <ScrollContent>
        <EmptyState
          icon={Ban}
          tone="neutral"
          title="This job isn’t available to you"
          description="Shifts that you already hold aren’t affected."
        >
          <OtherJobsButton />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

function JobDetail({ booking, profile }: { booking: Booking; profile: ChefProfile }) {
  const now = useNow();
  const isOnline = useIsOnline();
  const { data: application, isError } = useOwnApplication(booking.id);
  const isInvited = useChefInvitations().data?.some(({ bookingId }) => bookingId === booking.id) ?? false;
  const isOpen = isAcceptingApplications(booking, now);
  const isHired = application?.status === 'hired';
  const isApplicationLoading = application === undefined && isOnline && !isError;
  const isApplicationClosed = Boolean(application?.closeReason && !canReactivateApplication(application));
  // Only a job that the chef can still get shows its estimated pay, its warnings and how it matches.
  const isOnOffer = isOpen && !isHired && !isApplicationClosed;
  // A job that closed because this chef was hired is not shown as unavailable.
  const isUnavailable = !isOpen && (booking.closeReason !== null || !(isHired || isApplicationLoading));

  if (isPairBlocked(profile, booking.clientId) && !isHired) return <BlockedJob />;
  // Without an application, the footer of an unavailable job would only repeat the notice.
  const action = isUnavailable && !application ? null : <ApplyAction booking={booking} />;
  return (
    <Screen
      header={
        <ScreenHeader
          title={booking.venueName}
          subtitle={`${VENUE_TYPE_LABELS[booking.venueType]} · ${formatVenueArea(booking)}`}
          action={
            booking.venueName !== DELETED_VENUE_NAME && (
              <ModerationMenu
                jobId={booking.id}
                counterpart={{ userId: booking.clientId, name: booking.venueName, bookingId: booking.id }}
              />
            )
          }
        />
      }
      footer={
        isOnOffer ? (
          <FooterTotal
            label={booking.type === 'perm' ? 'Est. gross a day' : 'Est. gross pay'}
            value={formatPence(estimateJobPay(booking, now).grossPence)}
          >
            {action}
          </FooterTotal>
        ) : (
          action
        )
      }
    >
      <ScrollContent>
        {isUnavailable && (
          <Notice
            tone="warning"
            icon={CalendarX}
            title="This job is no longer available"
            description={describeClosure(booking, now)}
          >
            <OtherJobsButton isCompact />
          </Notice>
        )}
        {isHired && !isUnavailable && (
          <Notice
            tone="success"
            icon={CircleCheck}
            title={describeApplication(application, now).description}
          />
        )}
        <HiredShiftsCard bookingId={booking.id} calendar={profile} now={now} />
        {isOnOffer && <SuspensionNotice />}
        {isOnOffer && <VerificationNotice profile={profile} />}
        {isOnOffer && <AvailabilityNotices availability={evaluateAvailability(profile, booking, now)} />}
        <JobSummaryCard booking={booking} now={now} isOnOffer={isOnOffer} isInvited={isInvited} />
        {isOnOffer && <MatchCard chef={profile} job={booking} />}
        <JobTermsCard booking={booking} now={now} isOnOffer={isOnOffer} />
        <JobAddressCard booking={booking} />
      </ScrollContent>
    </Screen>
  );
}

export function JobDetailScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const bookingQuery = useLiveDocument('bookings', bookingId);
  const profileQuery = useChefProfile();
  if (!bookingQuery.data) return <DocumentState title="Job" documentQuery={bookingQuery} />;
  if (!profileQuery.data) return <DocumentState title="Job" documentQuery={profileQuery} />;
  return <JobDetail booking={bookingQuery.data} profile={profileQuery.data} />;
}
