import { getLondonTime } from '../../../domain/core/london-time';
import { isShiftLate } from '../../../domain/shifts/lateness';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { listRecruiterIds } from '../notifications/add-notification';
import { runShiftTransaction, type ShiftTransaction } from './shift-transaction';

const PAGE_SIZE = 25;

function sendLateAlert(shiftTransaction: ShiftTransaction, recruiterIds: string[]): void {
  const { shift, context } = shiftTransaction;
  // A clock-in, a delay or another run of this job can commit after the query.
  if (shift.lateAlertDueAt === null || !isShiftLate(shift, context.now)) return;
  shiftTransaction.update({ lateAlertDueAt: null });
  if (context.now > shift.endsAt) return;
  const startText = `The shift started at ${getLondonTime(shift.startsAt)}.`;
  const message = { event: 'late', type: 'clock', title: `${shift.chefName} hasn’t clocked in` } as const;
  shiftTransaction.notifyChef({
    ...message,
    title: 'You haven’t clocked in',
    body: `${startText} Clock in, or tell the venue what’s happened.`,
  });
  shiftTransaction.notifyClient(
    {
      ...message,
      body: `${startText} We’ve reminded them. A phone with no signal sends its clock-in later.`,
    },
    'booking',
  );
  shiftTransaction.notifyStaff(
    recruiterIds,
    { ...message, body: startText },
    { screen: 'staffBooking', bookingId: shift.bookingId },
  );
}

function sendClockOutReminder(shiftTransaction: ShiftTransaction): void {
  const { status, clockOutReminderDueAt, endsAt } = shiftTransaction.shift;
  if (status !== 'clocked_in' || clockOutReminderDueAt === null) return;
  shiftTransaction.update({ clockOutReminderDueAt: null });
  shiftTransaction.notifyChef({
    event: 'clock_out_due',
    type: 'clock',
    title: 'You’re still clocked in',
    body: `Your shift was booked until ${getLondonTime(endsAt)}. Clock out when you finish.`,
  });
}

/** Sends each due late alert and clock-out reminder once. Sending sets the due time to null, which no query matches. */
export async function sendShiftReminders(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const lateShifts = getCollection(db, 'shifts')
    .where('status', '==', 'scheduled')
    .where('lateAlertDueAt', '<=', now)
    .orderBy('lateAlertDueAt', 'asc');
  for await (const page of iteratePages(lateShifts, PAGE_SIZE)) {
    const recruiterIds = await listRecruiterIds(context);
    const sendAlert = (shiftTransaction: ShiftTransaction) => sendLateAlert(shiftTransaction, recruiterIds);
    await Promise.all(page.map(({ id }) => runShiftTransaction(context, id, sendAlert)));
  }

  const overrunningShifts = getCollection(db, 'shifts')
    .where('status', '==', 'clocked_in')
    .where('clockOutReminderDueAt', '<=', now)
    .orderBy('clockOutReminderDueAt', 'asc');
  for await (const page of iteratePages(overrunningShifts, PAGE_SIZE)) {
    await Promise.all(page.map(({ id }) => runShiftTransaction(context, id, sendClockOutReminder)));
  }
}
