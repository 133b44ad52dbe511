import type { User } from '../../domain/accounts/user';
import { getDayStart, getLondonDate } from '../../domain/core/london-time';
import type { Application } from '../../domain/hiring/application';
import { useGateways } from '../../lib/gateways/context';
import { buildChefPermanentHiresQuery, buildClientPermanentHiresQuery } from '../../lib/queries/hiring';
import type { LiveData } from '../core/use-live-data';
import { useLiveQuery } from '../core/use-live-query';
import { useNow } from '../core/use-now';

/** Returns the permanent hires of a chef or client whose role has not started. */
export function useUnstartedPermanentHires(
  { id, role }: Pick<User, 'id' | 'role'>,
  limitCount: number,
): LiveData<Application[]> {
  const { db } = useGateways();
  const now = useNow();
  // The bound is the start of the day, so that the listener is not replaced every minute.
  const dayStart = getDayStart(getLondonDate(now));
  const hires = useLiveQuery(
    ['permanentHires', id],
    role === 'chef'
      ? buildChefPermanentHiresQuery(db, id, dayStart, limitCount)
      : buildClientPermanentHiresQuery(db, id, dayStart, limitCount),
  );
  return { ...hires, data: hires.data?.filter(({ job }) => job.startsAt > now) };
}
