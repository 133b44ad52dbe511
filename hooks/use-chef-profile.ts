import { useLiveDocument } from './use-live-document';
import { useUser } from './use-session';

/** Returns the signed-in chef's own profile. */
export function useChefProfile() {
  return useLiveDocument('chefProfiles', useUser().id, 'essential');
}
