import { getLevelRank } from '../core/levels';
import type { ChefProfile } from './chef-profile';

/** The fields that staff check. */
type CheckedFields = Pick<ChefProfile, 'fullName' | 'level' | 'rightToWorkDocumentId'>;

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
