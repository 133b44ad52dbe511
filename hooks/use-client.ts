import { completeClientSetupContract, updateBusinessContract } from '../domain/callables/accounts';
import { useCallable } from './use-callable';
import { useLiveDocument } from './use-live-document';
import { useUser } from './use-session';

/** Returns the signed-in client's own business. */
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
