import type { Shift } from '../shifts/shift';
import type { InvoiceLine } from './invoice';

export type PayParty = 'chef' | 'client';

/**
 * `adjustments/{requestId}_{party}`: one party's side of a change to a paid shift's hours. The sides are separate,
 * because a reduction can wait longer on one than on the other. `hours` and `grossPence` are differences.
 */
export interface PayAdjustment extends Omit<InvoiceLine, 'adjustment' | 'feeBasisPoints'> {
  id: string;
  party: PayParty;
  /** `chefId` or `clientId`, according to `party`. */
  partyId: string;
  chefId: string;
  clientId: string;
  bookingId: string;
  /** The shift's hours after this adjustment. */
  finalHours: number;
  reason: string;
  /** `nothing_due` has a difference of 0: the party was already paid or billed `finalHours`. */
  status: 'open' | 'issued' | 'written_off' | 'nothing_due';
  /** Set when a pay run claims the adjustment. */
  payRunId: string | null;
  statementId: string | null;
  invoiceId: string | null;
  writeOffReason: string | null;
  /** True for a write-off that a later adjustment's difference has accounted for. */
  isSuperseded?: boolean;
  createdAt: number;
}

export function getAdjustmentId(requestId: string, party: PayParty): string {
  return `${requestId}_${party}`;
}

/** True while the party's paid or billed hours exceed the shift's by this adjustment. */
export function isActiveWriteOff({ status, isSuperseded }: PayAdjustment): boolean {
  return status === 'written_off' && !isSuperseded;
}

export function canAdjustShift({ status }: Pick<Shift, 'status'>): boolean {
  return status === 'paid';
}

export function canWriteOffAdjustment({ status, payRunId, grossPence }: PayAdjustment): boolean {
  return status === 'open' && payRunId === null && grossPence < 0;
}
