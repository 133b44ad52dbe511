/** `invitations/{bookingId}_{chefId}`. The chef still applies, and the client still hires. */
export interface Invitation {
  id: string;
  bookingId: string;
  chefId: string;
  clientId: string;
  /** The client reads the invitation only when true: one from staff implies that the chef is near and free. */
  isFromClient: boolean;
  /** The booking's `endsAt` at the time of the invitation, which bounds the chef's query. */
  endsAt: number;
  createdAt: number;
}

export function getInvitationId(bookingId: string, chefId: string): string {
  return `${bookingId}_${chefId}`;
}
