import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { DELETED_CHEF_NAME, DELETED_VENUE_NAME } from '../../../domain/accounts/deletion';
import { formatDate } from '../../../domain/core/text/format-dates';
import type { Notification, NotificationPayload } from '../../../domain/notifications/notification';
import type { Shift } from '../../../domain/shifts/shift';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { requireOwner } from '../core/refusal';
import { recordLastWork, updateHeldIntervals } from '../matching/held-intervals';
import { addNotification, addStaffNotifications } from '../notifications/add-notification';

type ShiftMessage = Pick<Notification, 'type' | 'title' | 'body'> & {
  /** Names the change, and is part of the notification's id. */
  event: string;
};

/** One shift as read in a transaction, with the writes that commit together with its change. */
export class ShiftTransaction {
  constructor(
    readonly transaction: Transaction,
    readonly context: ServerContext,
    readonly shift: Shift,
  ) {}

  update(changes: Partial<Shift>): void {
    this.transaction.update(getCollection(this.context.db, 'shifts').doc(this.shift.id), changes);
    if (changes.status) updateHeldIntervals(this.transaction, this.context, [this.shift], changes.status);
    if (changes.clockOutAt) recordLastWork(this.transaction, this.context, this.shift, changes.clockOutAt);
  }

  incrementShiftsCompleted(increment: 1 | -1): void {
    const profileReference = getCollection(this.context.db, 'chefProfiles').doc(this.shift.chefId);
    this.transaction.update(profileReference, {
      shiftsCompleted: FieldValue.increment(increment),
      [`shiftCountsByClient.${this.shift.clientId}`]: FieldValue.increment(increment),
    });
  }

  notifyChef({ event, body, ...message }: ShiftMessage): void {
    const { id, chefId, clientId, chefName, venueName, date } = this.shift;
    if (chefName === DELETED_CHEF_NAME) return;
    addNotification(this.transaction, this.context, {
      ...message,
      id: `${this.getNotificationId(event)}_chef`,
      body: `${venueName}, ${formatDate(date)}. ${body}`,
      userId: chefId,
      subjectUserId: clientId,
      payload: { screen: 'shift', shiftId: id },
    });
  }

  /** `screen` is the one that the notification opens. */
  notifyClient(
    { event, body, ...message }: ShiftMessage,
    screen: 'booking' | 'timesheet' = 'timesheet',
  ): void {
    const { id, bookingId, chefId, clientId, venueName, date } = this.shift;
    if (venueName === DELETED_VENUE_NAME) return;
    addNotification(this.transaction, this.context, {
      ...message,
      id: `${this.getNotificationId(event)}_client`,
      body: `${venueName}, ${formatDate(date)}. ${body}`,
      userId: clientId,
      subjectUserId: chefId,
      payload: screen === 'booking' ? { screen, bookingId } : { screen, shiftId: id },
    });
  }

  notifyStaff(
    recruiterIds: string[],
    { event, isOncePerShift, body, ...message }: ShiftMessage & { isOncePerShift?: boolean },
    payload: NotificationPayload = { screen: 'dispute', shiftId: this.shift.id },
  ): void {
    const { chefId, clientId, chefName, venueName, date } = this.shift;
    addStaffNotifications(this.transaction, this.context, recruiterIds, {
      ...message,
      id: isOncePerShift ? `${event}_${this.shift.id}` : this.getNotificationId(event),
      body: `${chefName} at ${venueName}, ${formatDate(date)}. ${body}`,
      subjectUserId: chefId,
      secondSubjectUserId: clientId,
      payload,
    });
  }

  /** Includes the time, because a shift can be disputed and approved more than once. */
  private getNotificationId(event: string): string {
    return `${event}_${this.shift.id}_${this.context.now}`;
  }
}

export function runShiftTransaction<Result>(
  context: ServerContext,
  shiftId: string,
  operation: (shiftTransaction: ShiftTransaction) => Result | Promise<Result>,
): Promise<Result> {
  return context.db.runTransaction(async (transaction) => {
    const shift = requireData(await transaction.get(getCollection(context.db, 'shifts').doc(shiftId)));
    return operation(new ShiftTransaction(transaction, context, shift));
  });
}

export function requireClientOrStaff(shift: Shift, caller: CallerContext['caller']): void {
  if (caller.role !== 'recruiter') requireOwner(shift.clientId, caller);
}
