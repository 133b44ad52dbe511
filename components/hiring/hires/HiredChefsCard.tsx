import { Fragment, useState } from 'react';
import { View } from 'react-native';

import type { Booking } from '../../../domain/bookings/booking';
import { isBookingActive } from '../../../domain/bookings/booking-state';
import { isShiftLate } from '../../../domain/shifts/lateness';
import type { Shift } from '../../../domain/shifts/shift';
import { useNow } from '../../../hooks/core/use-now';
import { useHires } from '../../../hooks/hiring/use-applicants';
import { AppText } from '../../shared/AppText';
import { Card } from '../../shared/layout/Card';
import { Divider } from '../../shared/layout/Divider';
import { StaleDataNotice } from '../../shared/states/LiveList';
import { ProgressSteps } from '../../shared/states/ProgressSteps';
import { getProblemBadge } from './hire-status';
import { HiredChefRow } from './HiredChefRow';
import { HiredChefSheet } from './HiredChefSheet';
import { StaffingBadge } from './StaffingBadge';

/** Returns `1 of 2 on shift` while a chef of a full booking is clocked in or late, otherwise null. */
function formatAttendance(booking: Booking, shifts: Shift[], now: number): string | null {
  const onShiftCount = shifts.filter(({ status }) => status === 'clocked_in').length;
  const isUnderWay = onShiftCount > 0 || shifts.some((shift) => isShiftLate(shift, now));
  return isUnderWay && !booking.acceptsApplications
    ? `${onShiftCount} of ${booking.chefsNeeded} on shift`
    : null;
}

function formatHireCount({ hiredCount, endedHireCount, chefsNeeded }: Booking, isActive: boolean): string {
  if (isActive) return `${hiredCount} of ${chefsNeeded} hired`;
  return hiredCount > 0 || endedHireCount ? 'Who you hired' : 'Nobody hired';
}

export function HiredChefsCard({ booking, shifts }: { booking: Booking; shifts: Shift[] }) {
  const now = useNow();
  const hires = useHires(booking);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedApplication = hires.data?.find(({ id }) => id === selectedId);
  const isActive = isBookingActive(booking);
  const attendanceText = formatAttendance(booking, shifts, now);
  const hasProgress = isActive && attendanceText === null && getProblemBadge(shifts, now) === null;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <AppText variant="heading" role="heading">
          {attendanceText ?? formatHireCount(booking, isActive)}
        </AppText>
        <StaffingBadge booking={booking} shifts={shifts} />
      </View>
      {hasProgress && (
        <ProgressSteps
          label="Chefs hired"
          completedCount={booking.hiredCount}
          totalCount={booking.chefsNeeded}
        />
      )}
      {hires.isError && <StaleDataNotice retry={hires.retry} />}
      {hires.data?.map((application, index) => (
        <Fragment key={application.id}>
          {(index > 0 || attendanceText === null) && <Divider />}
          <HiredChefRow
            application={application}
            shifts={shifts}
            onPress={() => setSelectedId(application.id)}
          />
        </Fragment>
      ))}
      {selectedApplication && (
        <HiredChefSheet
          booking={booking}
          application={selectedApplication}
          onClose={() => setSelectedId(null)}
        />
      )}
    </Card>
  );
}
