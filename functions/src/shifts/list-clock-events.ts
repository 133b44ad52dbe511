import type { ClockLogEntry } from '../../../domain/shifts/contracts';
import type { CallerContext } from '../core/context';
import { getCollection, listData } from '../core/firestore';

const MAX_EVENT_COUNT = 50;

/** Returns a shift's events in the order received, without their coordinates. */
export async function listClockEvents(
  { shiftId }: { shiftId: string },
  { db }: CallerContext,
): Promise<ClockLogEntry[]> {
  const events = await getCollection(db, 'clockEvents')
    .where('shiftId', '==', shiftId)
    .orderBy('receivedAt', 'asc')
    .limit(MAX_EVENT_COUNT)
    .get();
  return listData(events).map(({ id, kind, occurredAt, receivedAt, distanceM, outcome }) => ({
    id,
    kind,
    occurredAt,
    receivedAt,
    distanceM,
    outcome,
  }));
}
