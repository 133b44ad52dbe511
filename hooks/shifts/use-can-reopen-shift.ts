import { calculateVacancyCount, getReopeningRefusal } from '../../domain/shifts/reopening';
import type { Shift } from '../../domain/shifts/shift';
import { useGateways } from '../../lib/gateways/context';
import { buildDateShiftsQuery } from '../../lib/queries/shifts';
import { useLiveDocument } from '../core/use-live-document';
import { useLiveQuery } from '../core/use-live-query';
import { useNow } from '../core/use-now';

/** Returns true if `reopenShift` accepts `shift`, and false until that is known. It is for staff. */
export function useCanReopenShift(shift: Shift): boolean {
  const { db } = useGateways();
  const now = useNow();
  const chef = useLiveDocument('users', shift.chefId).data;
  const client = useLiveDocument('users', shift.clientId).data;
  const booking = useLiveDocument('bookings', shift.bookingId).data;
  const dateShifts = useLiveQuery(
    ['dateShifts', shift.bookingId, shift.date],
    buildDateShiftsQuery(db, shift),
  ).data;
  const vacancyCount = booking && dateShifts ? calculateVacancyCount(booking, dateShifts) : 0;
  return getReopeningRefusal(shift, { users: [chef, client], vacancyCount, now }) === null;
}
