import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../domain/bookings/booking';
import { isAcceptingApplications } from '../../domain/bookings/booking-changes';
import { hiringRefusals } from '../../domain/hiring/refusals';
import { useNow } from '../../hooks/core/use-now';
import { useBookingShifts } from '../../hooks/hiring/use-hire-shifts';
import { Notice } from '../shared/states/Notice';
import { ApplicantList, type ApplicantDecision } from './ApplicantList';
import { ShiftProblems } from './cover/ShiftProblems';
import { DeclineDialog } from './DeclineDialog';
import { HireDialog } from './HireDialog';
import { HiredChefsCard } from './hires/HiredChefsCard';

/** The shift problems, hired chefs and applicants of a posted booking, for a `ScrollContent`. */
export function BookingStaffing({ booking }: { booking: Booking }) {
  const now = useNow();
  const shifts = useBookingShifts(booking);
  // `decision` outlives the applicant's card, which unmounts when the application leaves the live list.
  const [decision, setDecision] = useState<ApplicantDecision | null>(null);
  const closeDialog = () => setDecision(null);
  const isHiring = isAcceptingApplications(booking, now);
  const areDatesFilled = !isHiring && booking.acceptsApplications && booking.endsAt > now;
  return (
    <View className="gap-3">
      <ShiftProblems shifts={shifts} />
      <HiredChefsCard booking={booking} shifts={shifts} />
      {isHiring && <ApplicantList booking={booking} onDecide={setDecision} />}
      {areDatesFilled && (
        <Notice
          tone="neutral"
          icon={Users}
          title="Nobody to hire for now"
          description={hiringRefusals.dates_filled}
        />
      )}
      {decision?.action === 'hire' && (
        <HireDialog booking={booking} application={decision.application} onClose={closeDialog} />
      )}
      {decision?.action === 'decline' && (
        <DeclineDialog application={decision.application} onClose={closeDialog} />
      )}
    </View>
  );
}
