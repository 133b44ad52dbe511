import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { estimateBookingCost, type BookingCost } from '../../../domain/bookings/booking-cost';
import { findScheduleIssue } from '../../../domain/bookings/booking-schedule';
import type { BookingFormValues } from '../../../domain/bookings/contracts';
import { rateField } from '../../../domain/core/fields';
import { formatPence } from '../../../domain/core/money';
import { listRemainingShifts } from '../../../domain/hiring/shift-clash';
import { useAgencyTerms } from '../../../hooks/pay/use-agency-terms';
import { FooterTotal } from '../../shared/layout/FooterTotal';
import { CostCard } from '../CostCard';

/** Returns null until the fee has loaded and the rate and schedule are valid, and for a permanent role. */
function useFormCost(now: number): BookingCost | null {
  const [schedule, rate, chefsNeeded] = useWatch<BookingFormValues, ['schedule', 'rate', 'chefsNeeded']>({
    name: ['schedule', 'rate', 'chefsNeeded'],
  });
  const feeBasisPoints = useAgencyTerms().data?.feeBasisPoints;
  const ratePence = rateField.safeParse(rate).data;
  if (ratePence === undefined || feeBasisPoints === undefined || findScheduleIssue(schedule)) return null;
  const shifts = listRemainingShifts(schedule, now);
  if (shifts.length === 0) return null;
  return estimateBookingCost(
    shifts,
    { breakMins: schedule.breakMins, ratePence, chefsNeeded },
    feeBasisPoints,
  );
}

export function FormCostCard({ now }: { now: number }) {
  const cost = useFormCost(now);
  return cost && <CostCard cost={cost} />;
}

/** Shows the total beside `children`, the form's main action, once there is one. */
export function FormCostTotal({ now, children }: { now: number; children: ReactNode }) {
  const cost = useFormCost(now);
  if (!cost) return children;
  return (
    <FooterTotal label="Est. with VAT" value={formatPence(cost.totalPence)}>
      {children}
    </FooterTotal>
  );
}
