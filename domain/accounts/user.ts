export type Role = 'chef' | 'client' | 'recruiter';

export interface Suspension {
  /** Written by a recruiter, and shown to the suspended user. */
  reason: string;
  suspendedAt: number;
}

export interface User {
  id: string;
  role: Role;
  email: string;
  /** E.164. Null until setup. */
  phone: string | null;
  /** True once the chef profile or client exists. Always true for a recruiter. */
  hasCompletedSetup: boolean;
  notificationsEnabled: boolean;
  createdAt: number;
  deletionRequestedAt: number | null;
  /** While this is set, the deletion cannot be withdrawn and every callable refuses the user. */
  deletionStartedAt: number | null;
  /** Absent or null unless staff have suspended the account. */
  suspension?: Suspension | null;
}

/** `users/{uid}/pushTokens/{id}`: one per signed-in device. */
export interface PushToken {
  id: string;
  token: string;
  updatedAt: number;
}

export function buildNewUser(fields: Pick<User, 'id' | 'role' | 'email' | 'createdAt'>): User {
  return {
    ...fields,
    phone: null,
    hasCompletedSetup: fields.role === 'recruiter',
    notificationsEnabled: true,
    deletionRequestedAt: null,
    deletionStartedAt: null,
  };
}

export function isUserSuspended({ suspension }: Pick<User, 'suspension'>): boolean {
  return Boolean(suspension);
}

/** Staff can suspend or restore a chef or client from the end of setup until their deletion starts. */
export function canChangeSuspension({ role, hasCompletedSetup, deletionStartedAt }: User): boolean {
  return role !== 'recruiter' && hasCompletedSetup && deletionStartedAt === null;
}

/** The value of `receivesJobAlerts` on the user's chef profile. */
export function canReceiveJobAlerts(user: User): boolean {
  return user.deletionRequestedAt === null && !isUserSuspended(user);
}
