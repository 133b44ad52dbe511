import type { ChefProfile } from '../chefs/chef-profile';

/** `blocks/{blockerId_blockedId}`. One of the two is a chef and the other a client. */
export interface Block {
  id: string;
  blockerId: string;
  blockedId: string;
  /** The name by which the blocker knew the other party when they blocked them. */
  blockedName: string;
  createdAt: number;
}

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

/** True if either the chef or the client has blocked the other. */
export function isPairBlocked(chef: Pick<ChefProfile, 'blockedClientIds'>, clientId: string): boolean {
  return chef.blockedClientIds?.includes(clientId) ?? false;
}
