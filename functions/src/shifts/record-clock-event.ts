import { getLondonTime } from '../../../domain/core/london-time';
import type { ClockEvent, ClockRefusal } from '../../../domain/shifts/clock-event';
import { getClockDistanceM, listClockFlags } from '../../../domain/shifts/clock-flags';
import { applyClockTap, getClockRefusal } from '../../../domain/shifts/clocking';
import type { ClockRequest } from '../../../domain/shifts/contracts';
import { describeShiftFlags, formatClockTap } from '../../../domain/shifts/format-shift';
import type { Shift } from '../../../domain/shifts/shift';
import type { CallerContext } from '../core/context';
import { getCollection } from '../core/firestore';
import { requireOwner } from '../core/refusal';
import { listRecruiterIds } from '../notifications/add-notification';
import { runShiftTransaction, type ShiftTransaction } from './shift-transaction';
import { startBooking } from './start-booking';

/** Adds the event's distance and flags to `clockedShift`, if its clocked time came from this event. */
function addClockEvidence(previousShift: Shift, clockedShift: Shift, event: ClockEvent): Shift {
  const isClockIn = event.kind === 'clock_in';
  const timeField = isClockIn ? 'clockInAt' : 'clockOutAt';
  if (clockedShift[timeField] === previousShift[timeField]) return clockedShift;
  return {
    ...clockedShift,
    [isClockIn ? 'clockInDistanceM' : 'clockOutDistanceM']: event.distanceM,
    flags: [...new Set([...clockedShift.flags, ...listClockFlags(clockedShift, event)])],
  };
}

function notifyClientOfClock(shiftTransaction: ShiftTransaction, clockedShift: Shift, event: ClockEvent) {
  const isClockIn = event.kind === 'clock_in';
  const summary = isClockIn ? 'The shift is under way' : 'The timesheet is ready to approve';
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

/** Stores every event for the caller's own shift. A replay returns the first result and changes nothing. */
export function recordClockEvent(
  request: ClockRequest,
  context: CallerContext,
): Promise<{ refusal: ClockRefusal | null }> {
  const { db, caller, now } = context;
  const eventReference = getCollection(db, 'clockEvents').doc(`${caller.id}_${request.id}`);
  return runShiftTransaction(context, request.shiftId, async (shiftTransaction) => {
    const { transaction, shift } = shiftTransaction;
    requireOwner(shift.chefId, caller);
    const storedEvent = (await transaction.get(eventReference)).data();
    if (storedEvent) return { refusal: getClockRefusal(storedEvent.outcome) };

    const { outcome, shift: tappedShift } = applyClockTap(shift, request);
    const event: ClockEvent = {
      ...request,
      id: eventReference.id,
      chefId: caller.id,
      receivedAt: now,
      distanceM: getClockDistanceM(shift, request.position),
      outcome,
    };
    const clockedShift = addClockEvidence(shift, tappedShift, event);

    if (outcome === 'applied') {
      if (event.kind === 'clock_in') await startBooking(shiftTransaction, event.occurredAt);
      notifyClientOfClock(shiftTransaction, clockedShift, event);
    }
    if (outcome === 'needs_review') {
      shiftTransaction.notifyStaff(await listRecruiterIds(context), {
        event: event.kind,
        type: 'dispute',
        title: 'A clock time needs checking',
        body: `${formatClockTap(event)}.`,
      });
    }
    if (clockedShift !== shift) shiftTransaction.update(clockedShift);
    transaction.create(eventReference, event);
    return { refusal: getClockRefusal(outcome) };
  });
}
