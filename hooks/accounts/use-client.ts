import { completeClientSetupContract, updateBusinessContract } from '../../domain/accounts/contracts';
import { useUser } from '../auth/use-session';
import { useCallable } from '../core/use-callable';
import { useLiveDocument } from '../core/use-live-document';

export function useClient() {
  return useLiveDocument('clients', useUser().id);
}

/** On success the session updates and the route guards leave the setup screen. */
export function useCompleteClientSetup() {
  return useCallable(completeClientSetupContract, { errorDisplay: 'inline' });
}

export function useUpdateBusiness() {
  return useCallable(updateBusinessContract, { successMessage: 'Details saved', errorDisplay: 'inline' });
}
