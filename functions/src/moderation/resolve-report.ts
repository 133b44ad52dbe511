import type { Transaction } from 'firebase-admin/firestore';

import { isUserSuspended } from '../../../domain/accounts/user';
import { getSupportThreadId } from '../../../domain/messages/thread';
import type { ResolveReportRequest } from '../../../domain/moderation/contracts';
import { hasRemovableContent, type Report, type ReportOutcome } from '../../../domain/moderation/report';
import { addAuditEntry } from '../core/audit-log';
import type { CallerContext, ServerContext } from '../core/context';
import { getCollection, requireData } from '../core/firestore';
import { RefusalError } from '../core/refusal';
import { addNotification, type NotificationContent } from '../notifications/add-notification';
import { removeContent } from './remove-content';

const REPORTER_MESSAGES: Record<ReportOutcome, string> = {
  dismissed: 'We’re taking no action this time. Message us if there’s more we should know.',
  content_removed: 'We’ve removed it. Thank you for telling us.',
  author_suspended: 'We’ve taken action against the account. Thank you for telling us.',
};

function notifyUser(
  transaction: Transaction,
  context: ServerContext,
  content: Pick<NotificationContent, 'id' | 'userId' | 'title' | 'body'>,
): void {
  addNotification(transaction, context, {
    ...content,
    type: 'report',
    payload: { screen: 'thread', threadId: getSupportThreadId(content.userId) },
    subjectUserId: null,
  });
}

/** Refuses if `report` was closed with another outcome. */
function isRepeatedResolution({ id, status }: Report, outcome: ReportOutcome): boolean {
  if (status !== 'open' && status !== outcome) {
    throw new RefusalError('report_resolved', `Report ${id} has status ${status}, not ${outcome}`);
  }
  return status === outcome;
}

async function requireApplicableOutcome(report: Report, outcome: ReportOutcome, { db }: ServerContext) {
  if (outcome === 'content_removed' && !hasRemovableContent(report)) {
    throw new RefusalError('invalid_request', `Report ${report.id} has target kind ${report.target.kind}`);
  }
  if (outcome !== 'author_suspended') return;
  const author = requireData(await getCollection(db, 'users').doc(report.authorId).get());
  if (!isUserSuspended(author)) {
    throw new RefusalError('author_not_suspended', `User ${author.id} has no suspension`);
  }
}

/** Every outcome except `dismissed` removes the content first, so an interrupted request leaves the report open. */
export async function resolveReport(
  { reportId, outcome }: ResolveReportRequest,
  context: CallerContext,
): Promise<void> {
  const { db, caller, now } = context;
  const reference = getCollection(db, 'reports').doc(reportId);
  const report = requireData(await reference.get());
  if (isRepeatedResolution(report, outcome)) return;
  await requireApplicableOutcome(report, outcome, context);
  if (outcome !== 'dismissed') await removeContent(report.target, context);

  await db.runTransaction(async (transaction) => {
    if (isRepeatedResolution(requireData(await transaction.get(reference)), outcome)) return;
    transaction.update(reference, { status: outcome, resolvedAt: now });
    addAuditEntry(transaction, context, {
      action: 'report_resolved',
      actorId: caller.id,
      targetId: reportId,
    });
    notifyUser(transaction, context, {
      id: `report-outcome_${reportId}`,
      userId: report.reporterId,
      title: `We’ve looked at the ${report.target.kind} you reported`,
      body: REPORTER_MESSAGES[outcome],
    });
    // A suspension has its own notice.
    if (outcome !== 'content_removed') return;
    notifyUser(transaction, context, {
      id: `content-removed_${reportId}`,
      userId: report.authorId,
      title: `We removed a ${report.target.kind} of yours`,
      body: 'It broke our terms. Message us if you think we got this wrong.',
    });
  });
}
