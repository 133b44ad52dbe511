export const WORK_TYPES = ['temp', 'perm'] as const;
export type WorkType = (typeof WORK_TYPES)[number];

export const BOOKING_TYPES = ['temp_shift', 'long_temp', 'perm'] as const;
export type BookingType = (typeof BOOKING_TYPES)[number];

export const WORK_TYPE_LABELS: Record<WorkType, string> = { temp: 'Temp', perm: 'Permanent' };

export function getWorkType(bookingType: BookingType): WorkType {
  return bookingType === 'perm' ? 'perm' : 'temp';
}
