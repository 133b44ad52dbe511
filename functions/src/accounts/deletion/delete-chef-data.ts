import {
  calculateRetainUntil,
  DELETED_CHEF_NAME,
  RIGHT_TO_WORK_RETENTION_YEARS,
} from '../../../../domain/accounts/deletion';
import { PENDING_APPLICATION_STATUSES } from '../../../../domain/hiring/application';
import { buildReasonErasure } from '../../../../domain/shifts/shift-history';
import { replaceChefNameCopies } from '../../chefs/name-copies';
import { deleteInPages, writeInPages } from '../../core/batch-writes';
import type { ServerContext } from '../../core/context';
import { getCollection, listData } from '../../core/firestore';
import { removeApplicant } from '../../hiring/writes';
import { emptyBookingThreads } from './delete-threads';
import { retainPayRecords } from './retention';
import type { DeletingUser } from './start-deletion';

const WITHDRAWAL_PAGE_SIZE = 100;

async function withdrawPendingApplications(chefId: string, context: ServerContext): Promise<void> {
  const query = getCollection(context.db, 'applications')
    .where('chefId', '==', chefId)
    .where('status', 'in', PENDING_APPLICATION_STATUSES)
    .limit(WITHDRAWAL_PAGE_SIZE);
  const withdrawnCount = await context.db.runTransaction(async (transaction) => {
    const applications = listData(await transaction.get(query));
    for (const application of applications)
      removeApplicant(transaction, context, application, 'withdrawn_by_chef');
    return applications.length;
  });
  if (withdrawnCount === WITHDRAWAL_PAGE_SIZE) await withdrawPendingApplications(chefId, context);
}

/** Keeps right-to-work evidence until `retainUntil`, and deletes every other document. */
function applyDocumentRetention(
  { id, deletionStartedAt }: DeletingUser,
  { db }: ServerContext,
): Promise<void> {
  const retainUntil = calculateRetainUntil(deletionStartedAt, RIGHT_TO_WORK_RETENTION_YEARS);
  return writeInPages(getCollection(db, 'documents').where('chefId', '==', id), (batch, document) => {
    for (const reference of [document.ref, db.doc(document.data().fileUrl)]) {
      if (document.data().kind === 'right_to_work') batch.set(reference, { retainUntil }, { merge: true });
      else batch.delete(reference);
    }
  });
}

export async function deleteChefData(user: DeletingUser, context: ServerContext): Promise<void> {
  const { db } = context;
  const { id } = user;
  const applications = getCollection(db, 'applications').where('chefId', '==', id);
  const shifts = getCollection(db, 'shifts').where('chefId', '==', id);

  // The profile is deleted first, because triggers and `rateShift` write nothing without it.
  await getCollection(db, 'chefProfiles').doc(id).delete();
  await getCollection(db, 'publicChefProfiles').doc(id).delete();
  await deleteInPages(getCollection(db, 'bankAccounts').where('chefId', '==', id));
  await applyDocumentRetention(user, context);
  await retainPayRecords(shifts, user.deletionStartedAt, context);

  await withdrawPendingApplications(id, context);
  await replaceChefNameCopies(context, id, DELETED_CHEF_NAME);
  await emptyBookingThreads(applications, { userId: id, replacementName: DELETED_CHEF_NAME }, context);
  // A hire stays, current or ended, because its booking counts and lists it.
  await writeInPages(applications, (batch, application) => {
    const { status, hireEnd } = application.data();
    if (status !== 'hired' && !hireEnd) {
      batch.delete(application.ref);
      return;
    }
    const erasedFields = { chefSkills: [], distanceKm: null, ratingAvg: 0, ratingCount: 0 };
    batch.update(application.ref, { ...erasedFields, ...(hireEnd && { 'hireEnd.reason': null }) });
  });
  await writeInPages(shifts, (batch, shift) => batch.update(shift.ref, buildReasonErasure(shift.data())));

  await deleteInPages(getCollection(db, 'interviews').where('chefId', '==', id));
  await deleteInPages(getCollection(db, 'invitations').where('chefId', '==', id));
  await deleteInPages(getCollection(db, 'ratings').where('chefId', '==', id));
  await deleteInPages(getCollection(db, 'clockEvents').where('chefId', '==', id));
  await deleteInPages(getCollection(db, 'completions').where('chefId', '==', id));
}
