import type { Role } from '../../domain/accounts/user';
import type { Thread } from '../../domain/messages/thread';

/** A support thread's subject is its user's account type, which only staff need. */
export function getThreadSubtitle({ kind, subject }: Thread, role: Role): string {
  return kind === 'support' && role !== 'recruiter' ? 'Help from our recruiters' : subject;
}
