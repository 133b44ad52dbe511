import { getLondonTime } from '../../../domain/core/london-time';
import type { ClockEvent, ClockRefusal } from '../../../domain/shifts/clock-event';
import { getClockDistanceM, listClockFlags } from '../../../domain/shifts/clock-flags';
import { applyClockEvent, getClockRefusal } from '../../../domain/shifts/clocking';
import type { ClockRequest } from '../../../domain/shifts/contracts';
import {
  describeDispute,
  describeShiftFlags,
  formatClockEvent,
  LATE_SYNC_DESCRIPTION,
} from '../../../domain/shifts/format-shift';
import { hasDeletedAccount } from '../../../domain/shifts/reopening';
import type { Shift } from '../../../domain/shifts/shift';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { requireOwner } from '../core/refusal';
import { refreshFilledDates } from '../hiring/refresh-filled-dates';
import { listRecruiterIds } from '../notifications/add-notification';
import { notifyAboutAutomaticDispute } from './open-dispute';
import { listNearbyShifts, readShiftUsers } from './reads';
import { runShiftTransaction, type ShiftTransaction } from './shift-transaction';
import { startBooking } from './start-booking';

function addDistanceAndFlags(clockedShift: Shift, event: ClockEvent): Shift {
  return {
    ...clockedShift,
    [event.kind === 'clock_in' ? 'clockInDistanceM' : 'clockOutDistanceM']: event.distanceM,
    flags: [...new Set([...clockedShift.flags, ...listClockFlags(clockedShift, event)])],
  };
}

function notifyClientAboutEvent(shiftTransaction: ShiftTransaction, clockedShift: Shift, event: ClockEvent) {
  const isClockIn = event.kind === 'clock_in';
  const isUnderWay = event.receivedAt <= clockedShift.endsAt && !clockedShift.flags.includes('late_sync');
  const clockInSummary = isUnderWay ? 'The shift is under way' : 'The clock-in has only just reached us';
  const summary = isClockIn ? clockInSummary : 'The timesheet is ready to approve';
  shiftTransaction.notifyClient(
    {
      event: event.kind,
      type: 'clock',
      title: `${clockedShift.chefName} clocked ${isClockIn ? 'in' : 'out'} at ${getLondonTime(event.occurredAt)}`,
      body: `${[summary, ...describeShiftFlags(clockedShift)].join('. ')}.`,
    },
    isClockIn ? 'booking' : 'timesheet',
  );
}

/**
 * Notifies staff unless an earlier event of the shift needed review. The query is outside the transaction,
 * so that a burst of events does not contend for it; simultaneous first events write the same notification.
 */
async function notifyStaffOnce(shiftTransaction: ShiftTransaction, event: ClockEvent): Promise<void> {
  const { context, shift } = shiftTransaction;
  const earlierEvents = await getCollection(context.db, 'clockEvents')
    .where('shiftId', '==', shift.id)
    .where('outcome', '==', 'needs_review')
    .limit(1)
    .get();
  if (!earlierEvents.empty) return;
  shiftTransaction.notifyStaff(await listRecruiterIds(context), {
    event: 'clock_review',
    isOncePerShift: true,
    type: 'dispute',
    title: 'A clock time needs checking',
    body: `${formatClockEvent(event)}.`,
  });
}

/** Writes the result of an event whose outcome is `needs_review`. */
async function submitForReview(shiftTransaction: ShiftTransaction, clockedShift: Shift, event: ClockEvent) {
  const { context, shift } = shiftTransaction;
  // A deletion has checked that nothing is outstanding, so only `clockEvents` keeps this event.
  if (clockedShift === shift || hasDeletedAccount(await readShiftUsers(shiftTransaction))) {
    return notifyStaffOnce(shiftTransaction, event);
  }
  const isNewDispute = clockedShift.status !== shift.status;
  if (isNewDispute || clockedShift.isAwaitingAdjustment !== shift.isAwaitingAdjustment) {
    const description = isNewDispute ? describeDispute(clockedShift) : LATE_SYNC_DESCRIPTION;
    notifyAboutAutomaticDispute(shiftTransaction, await listRecruiterIds(context), description);
  } else {
    await notifyStaffOnce(shiftTransaction, event);
  }
  if (isNewDispute && shift.status === 'approved') shiftTransaction.incrementShiftsCompleted(-1);
  shiftTransaction.update(clockedShift);
}

/** Stores every event for the caller's own shift. A replay returns the first result and changes nothing. */
export async function recordClockEvent(
  request: ClockRequest,
  context: CallerContext,
): Promise<{ refusal: ClockRefusal | null }> {
  const { db, caller, now } = context;
  const eventReference = getCollection(db, 'clockEvents').doc(`${caller.id}_${request.id}`);
  const recorded = await runShiftTransaction(context, request.shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    requireOwner(shift.chefId, caller);
    const storedEvent = (await transaction.get(eventReference)).data();
    if (storedEvent) return { shift, outcome: storedEvent.outcome };

    const isFirstClockOut = request.kind === 'clock_out' && shift.clockOutAt === null;
    const otherShifts = isFirstClockOut ? await listNearbyShifts(shiftTransaction) : [];
    const result = applyClockEvent(shift, { ...request, receivedAt: now }, otherShifts);
    const event: ClockEvent = {
      ...request,
      id: eventReference.id,
      chefId: caller.id,
      receivedAt: now,
      distanceM: getClockDistanceM(shift, request.position),
      outcome: result.outcome,
    };
    const clockedShift = result.shift === shift ? shift : addDistanceAndFlags(result.shift, event);

    if (event.outcome === 'applied') {
      if (event.kind === 'clock_in') await startBooking(shiftTransaction, event.occurredAt);
      shiftTransaction.update(clockedShift);
      notifyClientAboutEvent(shiftTransaction, clockedShift, event);
    }
    if (event.outcome === 'needs_review') await submitForReview(shiftTransaction, clockedShift, event);
    transaction.create(eventReference, event);
    return { shift, outcome: event.outcome };
  });
  if (request.kind === 'clock_in' && recorded.shift.cancellationCause) {
    await refreshFilledDates(context, recorded.shift);
  }
  return { refusal: getClockRefusal(recorded.outcome) };
}
