import { getWeekday } from '../../../domain/core/calendar';
import { getLondonDate, getLondonInstant } from '../../../domain/core/london-time';
import { formatCount } from '../../../domain/core/text/format-text';
import type { ServerContext } from '../core/context';
import { getCollection, iteratePages } from '../core/firestore';
import { addNotification } from '../notifications/add-notification';

const MONDAY = 1;
const REMINDER_TIME = '08:00';

async function countTimesheetsByClient({ db }: ServerContext): Promise<Map<string, number>> {
  const counts = new Map<string, number>();
  for await (const page of iteratePages(getCollection(db, 'shifts').where('status', '==', 'clocked_out'))) {
    for (const shift of page) {
      const { clientId } = shift.data();
      counts.set(clientId, (counts.get(clientId) ?? 0) + 1);
    }
  }
  return counts;
}

function remindClient(context: ServerContext, clientId: string, timesheetCount: number): Promise<void> {
  const { db, now } = context;
  const id = `timesheets_waiting_${getLondonDate(now)}_${clientId}`;
  return db.runTransaction(async (transaction) => {
    // An interrupted run can have created it.
    if ((await transaction.get(getCollection(db, 'notifications').doc(id))).exists) return;
    addNotification(transaction, context, {
      id,
      userId: clientId,
      type: 'timesheet',
      title: `${formatCount(timesheetCount, 'timesheet')} to approve`,
      body: 'Your chefs can’t be paid for a shift until its hours are approved.',
      payload: { screen: 'timesheets' },
      subjectUserId: null,
    });
  });
}

/** Reminds each client with waiting timesheets once, in the first run after `REMINDER_TIME` on a Monday. */
export async function remindAboutTimesheets(context: ServerContext): Promise<void> {
  const { db, now } = context;
  const today = getLondonDate(now);
  const dueAt = getLondonInstant(today, REMINDER_TIME);
  if (getWeekday(today) !== MONDAY || now < dueAt) return;
  const lastRunReference = getCollection(db, 'counters').doc('timesheetReminderDueAt');
  if ((await lastRunReference.get()).data()?.value === dueAt) return;
  for (const [clientId, timesheetCount] of await countTimesheetsByClient(context)) {
    await remindClient(context, clientId, timesheetCount);
  }
  await lastRunReference.set({ value: dueAt });
}
