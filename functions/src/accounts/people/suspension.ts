import type { Transaction } from 'firebase-admin/firestore';

import type { PersonNames } from '../../../../domain/accounts/person';
import {
  canChangeSuspension,
  canReceiveJobAlerts,
  isUserSuspended,
  type Suspension,
  type User,
} from '../../../../domain/accounts/user';
import { addAuditEntry } from '../../core/audit-log';
import type { CallerContext } from '../../core/context';
import { getCollection } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { cancelChefHires, closeClientVacancies } from '../../hiring/suspension';
import { addNotification } from '../../notifications/add-notification';
import { readPersonNames, savePerson } from './save-person';

interface Account {
  user: User;
  names: PersonNames;
}

/** The text omits the reason, because a push shows on the lock screen. */
function buildNotificationText({ role, suspension }: User): { title: string; body: string } {
  if (!suspension) return { title: 'Your account has been restored', body: 'It’s no longer suspended.' };
  return {
    title: 'Your account has been suspended',
    body:
      role === 'chef'
        ? 'Any upcoming shifts are cancelled. Open your profile to see why.'
        : 'Any open bookings are closed. Open your account to see why.',
  };
}

async function readAccount(
  transaction: Transaction,
  context: CallerContext,
  userId: string,
): Promise<Account> {
  const user = (await transaction.get(getCollection(context.db, 'users').doc(userId))).data();
  const names = user && canChangeSuspension(user) && (await readPersonNames(transaction, context, user));
  if (!user || !names) {
    throw new RefusalError('user_not_suspendable', `User ${userId} is not a current chef or client`);
  }
  return { user, names };
}

function saveSuspension(
  transaction: Transaction,
  context: CallerContext,
  account: Account,
  suspension: Suspension | null,
): void {
  const { db, caller, now } = context;
  const user = { ...account.user, suspension };
  const isChef = user.role === 'chef';
  const action = suspension ? 'user_suspended' : 'user_restored';
  transaction.update(getCollection(db, 'users').doc(user.id), { suspension });
  if (isChef) {
    transaction.update(getCollection(db, 'chefProfiles').doc(user.id), {
      isSuspended: isUserSuspended(user),
      receivesJobAlerts: canReceiveJobAlerts(user),
    });
  }
  savePerson(transaction, context, user, account.names);
  addAuditEntry(transaction, context, { action, actorId: caller.id, targetId: user.id });
  addNotification(transaction, context, {
    id: `${action}_${user.id}_${now}`,
    userId: user.id,
    type: 'account',
    ...buildNotificationText(user),
    payload: { screen: isChef ? 'profile' : 'account' },
    subjectUserId: null,
  });
}

/**
 * The suspension is stored first, so that no hire or booking can follow the cancellations. A repeat with
 * the same `reason` resumes cancellations that were interrupted.
 */
export async function suspendUser(
  { userId, reason }: { userId: string; reason: string },
  context: CallerContext,
): Promise<void> {
  const role = await context.db.runTransaction(async (transaction) => {
    const account = await readAccount(transaction, context, userId);
    const { suspension } = account.user;
    if (suspension && suspension.reason !== reason) {
      throw new RefusalError('user_already_suspended', `User ${userId} is suspended with another reason`);
    }
    if (!suspension) saveSuspension(transaction, context, account, { reason, suspendedAt: context.now });
    return account.user.role;
  });
  if (role === 'chef') await cancelChefHires(context, userId);
  else await closeClientVacancies(context, userId);
}

/** Cancelled shifts and closed bookings are not restored. */
export function restoreUser({ userId }: { userId: string }, context: CallerContext): Promise<void> {
  return context.db.runTransaction(async (transaction) => {
    const account = await readAccount(transaction, context, userId);
    if (isUserSuspended(account.user)) saveSuspension(transaction, context, account, null);
  });
}
