import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import { useNow } from '../../hooks/core/use-now';
import { ApplicantList, type ApplicantDecision } from './ApplicantList';
import { DeclineDialog } from './DeclineDialog';
import { HiredChefsCard } from './HiredChefsCard';
import { HireDialog } from './HireDialog';

/** The hired chefs and the applicants of a posted booking, for a `ScrollContent`. */
export function BookingStaffing({ booking }: { booking: Booking }) {
  const now = useNow();
  // Held here so that a dialog can still show its result after the applicant leaves the live list.
  const [decision, setDecision] = useState<ApplicantDecision | null>(null);
  const closeDialog = () => setDecision(null);
  return (
    <View className="gap-3">
      <HiredChefsCard booking={booking} />
      {isAcceptingApplications(booking, now) && <ApplicantList booking={booking} onDecide={setDecision} />}
      {decision?.action === 'hire' && (
        <HireDialog booking={booking} application={decision.application} onClose={closeDialog} />
      )}
      {decision?.action === 'decline' && (
        <DeclineDialog application={decision.application} onClose={closeDialog} />
      )}
    </View>
  );
}
