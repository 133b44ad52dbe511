import { router } from 'expo-router';
import User from 'lucide-react-native/icons/user';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../domain/bookings/booking';
import { canReopenVacancy } from '../../../domain/bookings/booking-changes';
import { isShortlisted, type Application } from '../../../domain/hiring/application';
import { hiringReasonField } from '../../../domain/hiring/contracts';
import { useUser } from '../../../hooks/auth/use-session';
import { useReleaseChef } from '../../../hooks/hiring/use-applicants';
import { useCanEndHire } from '../../../hooks/hiring/use-hire-shifts';
import { AppText } from '../../shared/AppText';
import { Badge } from '../../shared/Badge';
import { MenuGroup, MenuRow } from '../../shared/controls/MenuGroup';
import { ReasonSheet } from '../../shared/overlays/ReasonSheet';
import { Sheet } from '../../shared/overlays/Sheet';
import { SHORTLISTED_BADGE } from '../application-status';
import { InterviewNote } from '../InterviewNote';

interface HiredChefSheetProps {
  booking: Booking;
  application: Application;
  onClose: () => void;
}

function getReasonLabel({ closeReason }: Application): string {
  if (closeReason === 'released_by_client') return 'Your reason';
  return closeReason === 'withdrawn_by_chef' ? 'Their reason' : 'Our reason';
}

function ReleaseSheet({ booking, application: { id, chefName, job }, onClose }: HiredChefSheetProps) {
  const releaseMutation = useReleaseChef();
  const vacancyText = canReopenVacancy(booking, useUser())
    ? 'The job will reopen, and you won’t be able to hire them for it again.'
    : 'The job won’t reopen, so nobody will replace them.';
  const shiftsText = job.type === 'perm' ? '' : 'Shifts they haven’t started will be cancelled. ';
  return (
    <ReasonSheet
      title={`Release ${chefName}?`}
      description={`${shiftsText}${vacancyText} They and our team will see your reason.`}
      reasonField={hiringReasonField}
      placeholder="Tell them why you no longer need them"
      submitLabel="Release chef"
      offlineLabel="Go online to release"
      isSubmitting={releaseMutation.isPending}
      errorMessage={releaseMutation.errorMessage}
      onSubmit={(reason) => releaseMutation.mutate({ applicationId: id, reason }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function HiredChefSheet({ booking, application, onClose }: HiredChefSheetProps) {
  const { chefId, chefName, hireEnd } = application;
  const canRelease = useCanEndHire(application);
  const canReopen = canReopenVacancy(booking, useUser());
  const [isReleasing, setIsReleasing] = useState(false);
  function openProfile() {
    onClose();
    router.navigate(`/client/chef/${chefId}`);
  }
  return (
    <Sheet
      title={chefName}
      onClose={onClose}
      overlay={isReleasing && <ReleaseSheet booking={booking} application={application} onClose={onClose} />}
    >
      {isShortlisted(application) && (
        <View className="flex-row">
          <Badge {...SHORTLISTED_BADGE} />
        </View>
      )}
      {hireEnd?.reason && (
        <AppText color="textSecondary">{`${getReasonLabel(application)}: “${hireEnd.reason}”`}</AppText>
      )}
      <InterviewNote application={application} />
      <MenuGroup>
        <MenuRow icon={User} tone="info" title="View profile" onPress={openProfile} />
        {canRelease && (
          <MenuRow
            icon={UserMinus}
            tone="danger"
            title="Release from booking"
            description={canReopen ? 'Reopens the job' : 'The job stays closed'}
            onPress={() => setIsReleasing(true)}
          />
        )}
      </MenuGroup>
    </Sheet>
  );
}
