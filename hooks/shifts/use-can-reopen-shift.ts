import type { Shift } from '../../domain/shifts/shift';
import { useLiveDocument } from '../core/use-live-document';
import { useNow } from '../core/use-now';

/** Returns true if `reopenShift` accepts `shift`. Only staff can read the two accounts. */
export function useCanReopenShift(shift: Shift | null | undefined): boolean {
  const now = useNow();
  const isCancelledAndStarted = shift?.status === 'cancelled' && shift.startsAt <= now;
  const chefProfile = useLiveDocument('chefProfiles', isCancelledAndStarted ? shift.chefId : null).data;
  const client = useLiveDocument('clients', isCancelledAndStarted ? shift.clientId : null).data;
  if (isCancelledAndStarted) return Boolean(chefProfile && client);
  return shift?.status === 'approved' && shift.payRunId === null;
}
