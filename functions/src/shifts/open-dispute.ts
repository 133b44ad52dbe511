import type { ShiftTransaction } from './shift-transaction';

export const DISPUTE_MESSAGE = {
  event: 'disputed',
  type: 'dispute',
  title: 'A timesheet is in dispute',
  body: 'Pay waits until the Hotpass team has checked the hours.',
} as const;

/** Disputes the shift on a person's behalf, and notifies the chef. A dispute by staff also notifies the client. */
export function openDispute(
  shiftTransaction: ShiftTransaction,
  disputeSource: 'client' | 'staff',
  disputeNote: string,
): void {
  shiftTransaction.update({
    status: 'disputed',
    disputeSource,
    disputeNote,
    resolutionNote: null,
    approvedAt: null,
  });
  shiftTransaction.notifyChef(DISPUTE_MESSAGE);
  if (disputeSource === 'staff') shiftTransaction.notifyClient(DISPUTE_MESSAGE);
}
