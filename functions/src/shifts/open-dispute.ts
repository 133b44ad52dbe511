import { buildDisputeChanges } from '../../../domain/shifts/shift-history';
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
  source: 'client' | 'staff',
  reason: string,
): void {
  const { shift, context } = shiftTransaction;
  shiftTransaction.update(buildDisputeChanges(shift, { source, reason, occurredAt: context.now }));
  shiftTransaction.notifyChef(DISPUTE_MESSAGE);
  if (source === 'staff') shiftTransaction.notifyClient(DISPUTE_MESSAGE);
}

/** Notifies the chef, the client and staff. `description` is user text for the cause. */
export function notifyAboutAutomaticDispute(
  shiftTransaction: ShiftTransaction,
  recruiterIds: string[],
  description: string,
): void {
  const message = {
    ...DISPUTE_MESSAGE,
    title: 'A shift’s hours need checking',
    body: `${description}. The Hotpass team will check the hours.`,
  };
  shiftTransaction.notifyChef(message);
  shiftTransaction.notifyClient(message);
  shiftTransaction.notifyStaff(recruiterIds, { ...message, body: `${description}.` });
}
