import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { VENUE_TYPE_LABELS } from '../../domain/accounts/venue';
import type { Booking } from '../../domain/bookings/booking';
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { formatPence } from '../../domain/core/money';
import { estimateJobPay } from '../../domain/matching/job-pay';
import { useChefProfile } from '../../hooks/chefs/use-chef-profile';
import { useLiveDocument } from '../../hooks/core/use-live-document';
import { useNow } from '../../hooks/core/use-now';
import { useOwnApplication } from '../../hooks/hiring/use-applications';
import { ApplyAction } from '../hiring/ApplyAction';
import { ShiftClashNotice } from '../hiring/ShiftClash';
import { Button } from '../shared/controls/Button';
import { FooterTotal } from '../shared/layout/FooterTotal';
import { Screen } from '../shared/layout/Screen';
import { ScreenHeader } from '../shared/layout/ScreenHeader';
import { ScrollContent } from '../shared/layout/ScrollContent';
import { DocumentState } from '../shared/states/DocumentState';
import { Notice } from '../shared/states/Notice';
import { JobSummaryCard } from './JobSummaryCard';
import { JobAddressCard, JobTermsCard } from './JobTermsCard';
import { MatchCard } from './MatchCard';
import { VerificationNotice } from './VerificationNotice';

function describeClosure({ closeReason, hiredCount, chefsNeeded }: Booking): string {
  if (closeReason === 'cancelled_by_client') return 'The venue cancelled it.';
  if (closeReason === 'ended_early') return 'The venue ended it early.';
  return hiredCount >= chefsNeeded ? 'It has been filled.' : 'It has ended.';
}

/** A job that closed because this chef was hired is still theirs, so they get no notice. */
function UnavailableNotice({ booking }: { booking: Booking }) {
  const { data: application } = useOwnApplication(booking.id);
  const mayBeHired = application === undefined || application?.status === 'hired';
  if (mayBeHired && booking.closeReason === null) return null;
  return (
    <Notice
      tone="warning"
      icon={CalendarX}
      title="This job is no longer available"
      description={describeClosure(booking)}
    >
      <Button
        label="See other jobs"
        variant="secondary"
        isCompact
        onPress={() => router.dismissTo('/chef/jobs')}
      />
    </Notice>
  );
}

function JobDetail({ booking, profile }: { booking: Booking; profile: ChefProfile }) {
  const now = useNow();
  const { shiftCount, grossPence } = estimateJobPay(booking, now);
  return (
    <Screen
      header={
        <ScreenHeader
          title={booking.venueName}
          subtitle={`${VENUE_TYPE_LABELS[booking.venueType]} · ${booking.venueTown}`}
        />
      }
      footer={
        <FooterTotal
          label={booking.type === 'perm' ? 'Est. gross a day' : 'Est. gross pay'}
          value={formatPence(grossPence)}
        >
          <ApplyAction booking={booking} />
        </FooterTotal>
      }
    >
      <ScrollContent>
        {isAcceptingApplications(booking, now) ? (
          <>
            <VerificationNotice profile={profile} />
            <ShiftClashNotice booking={booking} />
          </>
        ) : (
          <UnavailableNotice booking={booking} />
        )}
        <JobSummaryCard booking={booking} shiftCount={shiftCount} />
        <MatchCard chef={profile} job={booking} />
        <JobTermsCard booking={booking} now={now} />
        <JobAddressCard booking={booking} />
      </ScrollContent>
    </Screen>
  );
}

export function JobDetailScreen() {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const booking = useLiveDocument('bookings', bookingId);
  const profile = useChefProfile();
  if (!booking.data) return <DocumentState title="Job" live={booking} />;
  if (!profile.data) return <DocumentState title="Job" live={profile} />;
  return <JobDetail booking={booking.data} profile={profile.data} />;
}
