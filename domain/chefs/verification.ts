import { getLevelRank, LEVEL_LABELS } from '../core/levels';
import type { CheckedFields, ChefProfile, RejectedSubmission } from './chef-profile';

/** Identifies the version of a profile that a recruiter has seen. */
export type ReviewedProfile = CheckedFields & Pick<ChefProfile, 'submittedAt'>;

/** Returns true if `changes` return a verified chef to `pending`. Lowering the level does not. */
export function requiresReverification(profile: ChefProfile, changes: Partial<CheckedFields>): boolean {
  const { fullName, level, rightToWorkDocumentId } = { ...profile, ...changes };
  return (
    profile.verification === 'verified' &&
    (fullName !== profile.fullName ||
      getLevelRank(level) > getLevelRank(profile.level) ||
      rightToWorkDocumentId !== profile.rightToWorkDocumentId)
  );
}

export function pickReviewedProfile(profile: ChefProfile): ReviewedProfile {
  const { fullName, level, rightToWorkDocumentId, submittedAt } = profile;
  return { fullName, level, rightToWorkDocumentId, submittedAt };
}

export function hasChangedSinceReview(profile: ChefProfile, reviewed: ReviewedProfile): boolean {
  return (
    profile.fullName !== reviewed.fullName ||
    profile.level !== reviewed.level ||
    profile.rightToWorkDocumentId !== reviewed.rightToWorkDocumentId ||
    profile.submittedAt !== reviewed.submittedAt
  );
}

export function buildRejectedSubmission(
  { fullName, level, rightToWorkDocumentId }: CheckedFields,
  reason: string,
): RejectedSubmission {
  return { fullName, level, rightToWorkDocumentId, reason };
}

/** A rejected profile in stored format 1 has no `rejectedSubmission`, so it is built from the current fields. */
export function getRejectedSubmission(profile: ChefProfile): RejectedSubmission | null {
  const { rejectedSubmission, rejectReason } = profile;
  return (
    rejectedSubmission ?? (rejectReason === null ? null : buildRejectedSubmission(profile, rejectReason))
  );
}

export function hasReplacedRejectedDocument(profile: ChefProfile): boolean {
  const rejected = getRejectedSubmission(profile);
  return rejected !== null && rejected.rightToWorkDocumentId !== profile.rightToWorkDocumentId;
}

/** Returns one line of user text for each checked field that differs from the rejected submission. */
export function describeChangesSinceRejection(profile: ChefProfile): string[] {
  const rejected = getRejectedSubmission(profile);
  if (!rejected) return [];
  return [
    hasReplacedRejectedDocument(profile) && 'New right-to-work document',
    rejected.fullName !== profile.fullName && `Name was ${rejected.fullName}`,
    rejected.level !== profile.level && `Level was ${LEVEL_LABELS[rejected.level].toLowerCase()}`,
  ].filter((line) => line !== false);
}
