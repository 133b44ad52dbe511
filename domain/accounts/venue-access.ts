import type { Shift } from '../shifts/shift';

/** A shift's chef can read its venue's access details until the shift is cancelled or over. */
export function canReadVenueAccess(
  { status, endsAt }: Pick<Shift, 'status' | 'endsAt'>,
  now: number,
): boolean {
  return (status === 'scheduled' || status === 'clocked_in') && now < endsAt;
}
