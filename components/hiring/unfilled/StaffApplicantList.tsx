import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import {
  isApplicationPending,
  type Application,
  type ApplicationCloseReason,
  type ApplicationStatus,
} from '../../../domain/hiring/application';
import { useStaffApplications } from '../../../hooks/hiring/use-unfilled';
import { AppText } from '../../shared/AppText';
import { Badge, type BadgeProps } from '../../shared/Badge';
import { Button } from '../../shared/controls/Button';
import { Card } from '../../shared/layout/Card';
import { SectionHeading } from '../../shared/layout/SectionHeading';
import { PendingState } from '../../shared/states/PendingState';
import { SHORTLISTED_BADGE } from '../application-status';
import { ChefContactRow } from './ChefContactRow';

const STATUS_BADGES: Record<ApplicationStatus, BadgeProps> = {
  applied: { label: 'Applied', tone: 'info' },
  shortlisted: SHORTLISTED_BADGE,
  hired: { label: 'Hired', tone: 'success', icon: Check },
  declined: { label: 'Not hired' },
  withdrawn: { label: 'Withdrew' },
};

/** The close reasons that the status alone would misdescribe. */
const CLOSE_REASON_BADGES: Partial<Record<ApplicationCloseReason, BadgeProps>> = {
  released_by_client: { label: 'Released' },
  no_show: { label: 'Didn’t turn up', tone: 'danger' },
  cancelled_by_staff: { label: 'Cancelled by our team' },
  booking_cancelled: { label: 'Booking cancelled' },
  shift_clash: { label: 'Took another job' },
  permanent_hire: { label: 'Took another job' },
};

function StaffApplicantCard({ application }: { application: Application }) {
  const { id, chefId, chefName, chefLevel, status, closeReason, isInterviewed, hireEnd } = application;
  const badge = (closeReason && CLOSE_REASON_BADGES[closeReason]) ?? STATUS_BADGES[status];
  return (
    <Card>
      <ChefContactRow chefId={chefId} name={chefName} description={LEVEL_LABELS[chefLevel]} />
      {hireEnd?.reason && <AppText variant="caption" color="textSecondary">{`“${hireEnd.reason}”`}</AppText>}
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge {...badge} />
        {isApplicationPending(application) && (
          <Button
            label={isInterviewed ? 'See interview' : 'Interview'}
            accessibilityLabel={`${isInterviewed ? 'See interview with' : 'Interview'} ${chefName}`}
            variant="secondary"
            isCompact
            onPress={() => router.navigate(`/staff/interview/${id}`)}
          />
        )}
      </View>
    </Card>
  );
}

/** It renders nothing while loading or when nobody has applied, which the overview's figures already say. */
export function StaffApplicantList({ bookingId }: { bookingId: string }) {
  const applications = useStaffApplications(bookingId);
  if (!applications.data) return applications.isError ? <PendingState {...applications} /> : null;
  if (applications.data.length === 0) return null;
  return (
    <>
      <SectionHeading title="Applicants" />
      {applications.data.map((application) => (
        <StaffApplicantCard key={application.id} application={application} />
      ))}
      {applications.hasMore && (
        <Button label="Show more applicants" variant="text" onPress={applications.loadMore} />
      )}
    </>
  );
}
