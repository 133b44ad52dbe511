import type { Transaction } from 'firebase-admin/firestore';

import type { SubmitReportRequest } from '../../../domain/moderation/contracts';
import { REPORT_REASON_LABELS } from '../../../domain/moderation/report';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addStaffNotifications, listRecruiterIds } from '../notifications/add-notification';
import { readReportedContent } from './read-reported-content';

async function readAccountName(transaction: Transaction, { db }: ServerContext, userId: string) {
  const profile = (await transaction.get(getCollection(db, 'chefProfiles').doc(userId))).data();
  if (profile) return profile.fullName;
  const client = (await transaction.get(getCollection(db, 'clients').doc(userId))).data();
  if (client) return client.businessName;
  throw new RefusalError('author_deleted', `User ${userId} has no chef profile and no client`);
}

/** A user has at most one open report of each target. */
export async function submitReport(request: SubmitReportRequest, context: CallerContext): Promise<void> {
  const { db, caller, now } = context;
  const { reason, details } = request;
  const content = await readReportedContent(request.target, context);
  if (content.authorId === caller.id) {
    throw new RefusalError(
      'own_content',
      `User ${caller.id} is the author of the reported ${content.target.kind}`,
    );
  }
  const recruiterIds = await listRecruiterIds(context);
  const openReports = getCollection(db, 'reports')
    .where('reporterId', '==', caller.id)
    .where('target', '==', content.target)
    .where('status', '==', 'open')
    .limit(1);

  await db.runTransaction(async (transaction) => {
    const [openReport] = listData(await transaction.get(openReports));
    if (openReport?.reason === reason && openReport.details === details) return;
    if (openReport) throw new RefusalError('already_reported', `Report ${openReport.id} is open`);
    const reporterName = await readAccountName(transaction, context, caller.id);
    const authorName = await readAccountName(transaction, context, content.authorId);

    const reference = getCollection(db, 'reports').doc();
    transaction.create(reference, {
      ...content,
      id: reference.id,
      reason,
      details,
      reporterId: caller.id,
      reporterName,
      authorName,
      userIds: [...new Set([caller.id, ...content.userIds])],
      status: 'open',
      createdAt: now,
      resolvedAt: null,
    });
    addStaffNotifications(transaction, context, recruiterIds, {
      id: `report_${reference.id}`,
      type: 'report',
      title: `A ${content.target.kind} was reported`,
      body: `${authorName} · ${REPORT_REASON_LABELS[reason]}`,
      payload: { screen: 'report', reportId: reference.id },
      subjectUserId: content.authorId,
    });
  });
}
