import { useUser } from '../auth/use-session';
import { useLiveDocument } from '../core/use-live-document';

/** Returns the signed-in chef's own profile. */
export function useChefProfile() {
  return useLiveDocument('chefProfiles', useUser().id, 'essential');
}
