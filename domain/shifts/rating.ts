/** `ratings/{shiftId}` */
export interface Rating {
  id: string;
  shiftId: string;
  chefId: string;
  clientId: string;
  performance: number;
  punctuality: number;
  /** Empty when the client wrote none. */
  comment: string;
  createdAt: number;
}

export function calculateRatingScore({
  performance,
  punctuality,
}: Pick<Rating, 'performance' | 'punctuality'>): number {
  return (performance + punctuality) / 2;
}
