import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { LEVEL_LABELS } from '../../../domain/core/levels';
import {
  isApplicationPending,
  type Application,
  type ApplicationStatus,
} from '../../../domain/hiring/application';
import { useStaffApplications } from '../../../hooks/hiring/use-unfilled';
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

function StaffApplicantCard({ application }: { application: Application }) {
  const { id, chefId, chefName, chefLevel, status, closeReason, isInterviewed } = application;
  const badge = closeReason === 'released_by_client' ? { label: 'Released' } : STATUS_BADGES[status];
  return (
    <Card>
      <ChefContactRow
        chefId={chefId}
        name={chefName}
        description={LEVEL_LABELS[chefLevel]}
        onPress={() => router.navigate(`/staff/person/${chefId}`)}
      />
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
