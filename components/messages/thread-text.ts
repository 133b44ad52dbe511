import type { User } from '../../domain/accounts/user';
import type { Thread } from '../../domain/messages/thread';
import { getCounterpartName } from '../../domain/messages/thread-rules';
import type { Counterpart } from '../moderation/BlockDialogs';

/** A support thread's subject is its user's account type, which only staff need. */
export function getThreadSubtitle({ kind, subject, participantNames }: Thread, { id, role }: User): string {
  if (kind === 'support') return role === 'recruiter' ? subject : 'Help from our recruiters';
  // In a booking thread, a client's own name is the venue's.
  return role === 'client' ? `${participantNames[id]}\n${subject}` : subject;
}

/** Returns the other participant of a booking thread that has both. */
export function getCounterpart(thread: Thread, userId: string): Counterpart {
  const counterpartId = thread.participantIds.find((id) => id !== userId);
  if (counterpartId === undefined) throw new Error(`Thread ${thread.id} has no participant except ${userId}`);
  return { userId: counterpartId, name: getCounterpartName(thread, userId), bookingId: thread.bookingId };
}
