import { updateAvailabilityContract } from '../../domain/matching/availability-contracts';
import { useCallable } from '../core/use-callable';

export function useUpdateAvailability() {
  return useCallable(updateAvailabilityContract, {
    successMessage: 'Your days are saved',
    errorDisplay: 'inline',
  });
}
