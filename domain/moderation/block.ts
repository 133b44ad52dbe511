import type { ChefProfile } from '../chefs/chef-profile';

/** True if either the chef or the client has blocked the other. */
export function isPairBlocked(chef: Pick<ChefProfile, 'blockedClientIds'>, clientId: string): boolean {
  return chef.blockedClientIds?.includes(clientId) ?? false;
}
