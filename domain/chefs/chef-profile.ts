import { calculateBoundingBox, type BoundingBox } from '../core/geo';
import { getLevelRank, type ChefLevel } from '../core/levels';
import { getLondonDate } from '../core/london-time';
import { formatShortName } from '../core/text/format-text';
import type { WorkType } from '../core/work-types';
import type { LearningModule } from '../learning/module';
import type { ChefCalendar } from '../matching/availability';
import type { AlertPreference } from '../matching/job-alert';
import type { MatchPreferences } from '../matching/matching';
import type { Rating } from '../shifts/rating';

export type Verification = 'none' | 'pending' | 'verified' | 'rejected';

/** The fields that staff check. */
export type CheckedFields = Pick<ChefProfile, 'fullName' | 'level' | 'rightToWorkDocumentId'>;

export interface RejectedSubmission extends CheckedFields {
  reason: string;
}

/** `chefProfiles/{uid}`. The bounding box encloses the chef's radius and serves job alert queries. */
export interface ChefProfile extends MatchPreferences, BoundingBox, ChefCalendar {
  id: string;
  fullName: string;
  levelRank: number;
  cuisines: string[];
  skills: string[];
  workTypes: WorkType[];
  postcode: string;
  verification: Verification;
  rejectReason: string | null;
  /** Kept from a rejection until the next approval. Read it with `getRejectedSubmission`. */
  rejectedSubmission?: RejectedSubmission | null;
  /** When the profile last became `pending`. */
  submittedAt: number;
  rightToWorkDocumentId: string;
  foodHygieneDocumentId: string | null;
  /** The last date (`YYYY-MM-DD`) on which the chef may work. Absent or null when there is no time limit. */
  rightToWorkExpiresOn?: string | null;
  /** When `checkRightToWork` next acts: at the reminder, then at the expiry. */
  rightToWorkDueAt?: number | null;
  /** True while `users/{id}.suspension` is set. Absent means false. */
  isSuspended?: boolean;
  /** False while a deletion request is open or the chef is suspended. */
  receivesJobAlerts: boolean;
  /** Absent means `DEFAULT_ALERT_PREFERENCE`. */
  alertPreference?: AlertPreference;
  /** The clients that have blocked this chef, or that this chef has blocked. Derived from `blocks`. */
  blockedClientIds?: string[];
  ratingAvg: number;
  ratingCount: number;
  /** The sum of all scores, from which `ratingAvg` is recomputed without rounding drift. */
  ratingScoreTotal: number;
  shiftsCompleted: number;
  /** `shiftsCompleted` by client id. An absent entry means 0. */
  shiftCountsByClient?: Record<string, number>;
  bankRef: string;
  bankAccountLastDigits: string;
  /** Absent until the chef changes the bank details that they gave at setup. */
  bankDetailsChangedAt?: number;
}

interface PublicReview {
  performance: number;
  punctuality: number;
  comment: string;
  /** `YYYY-MM`, because a full date would identify the shift. */
  month: string;
}

/** `publicChefProfiles/{uid}`: the projection that clients see. */
export interface PublicChefProfile {
  id: string;
  /** From `formatShortName`. */
  chefName: string;
  level: ChefLevel;
  cuisines: string[];
  skills: string[];
  isVerified: boolean;
  hasFoodHygieneCertificate: boolean;
  ratingAvg: number;
  ratingCount: number;
  shiftsCompleted: number;
  recentReviews: PublicReview[];
  completedModules: { id: string; title: string }[];
}

/** Returns the query fields to store whenever the level, position or radius changes. */
export function deriveMatchFields(
  preferences: Pick<MatchPreferences, 'level' | 'lat' | 'lng' | 'radiusKm'>,
): BoundingBox & { levelRank: number } {
  return {
    levelRank: getLevelRank(preferences.level),
    ...calculateBoundingBox(preferences, preferences.radiusKm),
  };
}

/** Every client can read the result, so each field is listed and none is spread from a source. */
export function buildPublicChefProfile(
  profile: ChefProfile,
  recentRatings: Rating[],
  completedModules: LearningModule[],
): PublicChefProfile {
  return {
    id: profile.id,
    chefName: formatShortName(profile.fullName),
    level: profile.level,
    cuisines: profile.cuisines,
    skills: profile.skills,
    isVerified: profile.verification === 'verified',
    hasFoodHygieneCertificate: profile.foodHygieneDocumentId !== null,
    ratingAvg: profile.ratingAvg,
    ratingCount: profile.ratingCount,
    shiftsCompleted: profile.shiftsCompleted,
    recentReviews: recentRatings.map(({ performance, punctuality, comment, createdAt }) => ({
      performance,
      punctuality,
      comment,
      month: getLondonDate(createdAt).slice(0, 'YYYY-MM'.length),
    })),
    completedModules: completedModules.map(({ id, title }) => ({ id, title })),
  };
}
