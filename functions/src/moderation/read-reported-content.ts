import { formatBookingSummary } from '../../../domain/bookings/format-booking';
import { cleanText } from '../../../domain/core/text/clean-text';
import type { RequestedTarget } from '../../../domain/moderation/contracts';
import {
  canReportMessage,
  CONTEXT_MESSAGE_COUNT,
  type ExcerptEntry,
  type Report,
} from '../../../domain/moderation/report';
import type { Rating } from '../../../domain/shifts/rating';
import { MAX_REVIEW_COUNT } from '../chefs/public-profile';
import type { CallerContext } from '../core/context';
import { getCollection, listData, requireData } from '../core/firestore';
import { RefusalError, requireOwner } from '../core/refusal';

type ReportedContent = Pick<Report, 'target' | 'authorId' | 'excerpt' | 'userIds'>;

function listFilledFields(textsByLabel: Record<string, string>): ExcerptEntry[] {
  return Object.entries(textsByLabel)
    .filter(([, text]) => text !== '')
    .map(([label, text]) => ({ label, text, sentAt: null }));
}

async function readMessage(
  target: Extract<RequestedTarget, { kind: 'message' }>,
  { db, caller }: CallerContext,
): Promise<ReportedContent> {
  const threadReference = getCollection(db, 'threads').doc(target.threadId);
  const thread = requireData(await threadReference.get());
  const snapshot = await getCollection(threadReference, 'messages').doc(target.messageId).get();
  const message = requireData(snapshot);
  if (!canReportMessage(thread, message, caller.id)) {
    throw new RefusalError('not_found', `User ${caller.id} cannot report message ${snapshot.ref.path}`);
  }
  const earlierMessages = await getCollection(threadReference, 'messages')
    .orderBy('sentAt', 'desc')
    .startAfter(snapshot)
    .limit(CONTEXT_MESSAGE_COUNT)
    .get();
  const excerpt = [...listData(earlierMessages).reverse(), message].map(({ senderId, text, sentAt }) => ({
    label: thread.participantNames[senderId] ?? '',
    text,
    sentAt: sentAt.toMillis(),
  }));
  return { target, authorId: message.senderId, excerpt, userIds: thread.participantIds };
}

async function readJob(bookingId: string, { db, caller }: CallerContext): Promise<ReportedContent> {
  const booking = requireData(await getCollection(db, 'bookings').doc(bookingId).get());
  if (caller.role !== 'chef' || booking.status === 'draft') {
    throw new RefusalError('not_found', `User ${caller.id} cannot see booking ${bookingId} as a job`);
  }
  const excerpt = listFilledFields({
    Summary: formatBookingSummary(booking),
    Duties: booking.duties,
    'Dress code': booking.dressCode,
    Notes: booking.notes,
  });
  const { clientId } = booking;
  return { target: { kind: 'job', bookingId }, authorId: clientId, excerpt, userIds: [clientId] };
}

function describeReview({
  id,
  chefId,
  clientId,
  performance,
  punctuality,
  comment,
}: Rating): ReportedContent {
  return {
    target: { kind: 'review', shiftId: id },
    authorId: clientId,
    excerpt: listFilledFields({
      Scores: `Performance ${performance}, punctuality ${punctuality}`,
      Comment: comment,
    }),
    userIds: [chefId, clientId],
  };
}

async function readOwnReview(shiftId: string, { db, caller }: CallerContext): Promise<ReportedContent> {
  const rating = requireData(await getCollection(db, 'ratings').doc(shiftId).get());
  requireOwner(rating.chefId, caller);
  return describeReview(rating);
}

async function readPublicReview(
  { chefId, comment }: Extract<RequestedTarget, { kind: 'public_review' }>,
  { db, caller }: CallerContext,
): Promise<ReportedContent> {
  if (caller.role === 'chef') requireOwner(chefId, caller);
  const ratings = await getCollection(db, 'ratings')
    .where('chefId', '==', chefId)
    .orderBy('createdAt', 'desc')
    .limit(MAX_REVIEW_COUNT)
    .get();
  const rating = listData(ratings).find((candidate) => cleanText(candidate.comment) === comment);
  if (!rating) throw new RefusalError('not_found', `Chef ${chefId} has no recent review with that comment`);
  return describeReview(rating);
}

/** Returns what `target` refers to, or refuses with `not_found` if the caller cannot see it. */
export async function readReportedContent(
  target: RequestedTarget,
  context: CallerContext,
): Promise<ReportedContent> {
  switch (target.kind) {
    case 'message':
      return readMessage(target, context);
    case 'job':
      return readJob(target.bookingId, context);
    case 'review':
      return readOwnReview(target.shiftId, context);
    case 'public_review':
      return readPublicReview(target, context);
    case 'person':
      return { target, authorId: target.userId, excerpt: [], userIds: [target.userId] };
  }
}
