import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';

import { isAcceptingApplications } from '../../domain/booking-changes';
import { estimateJobPay } from '../../domain/jobs/job-pay';
import type { Booking } from '../../domain/models/booking';
import type { ChefProfile } from '../../domain/models/chef-profile';
import { VENUE_TYPE_LABELS } from '../../domain/models/venue';
import { formatPence } from '../../domain/money';
import { useOwnApplication } from '../../hooks/use-applications';
import { useChefProfile } from '../../hooks/use-chef-profile';
import { useLiveDocument } from '../../hooks/use-live-document';
import { useNow } from '../../hooks/use-now';
import { ApplyAction } from '../hiring/ApplyAction';
import { ShiftClashNotice } from '../hiring/ShiftClash';
import { Button } from '../shared/Button';
import { DocumentState } from '../shared/DocumentState';
import { FooterTotal } from '../shared/FooterTotal';
import { Notice } from '../shared/Notice';
import { Screen } from '../shared/Screen';
import { ScreenHeader } from '../shared/ScreenHeader';
import { ScrollContent } from '../shared/ScrollContent';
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
