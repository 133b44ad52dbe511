/** Builds the changes that add to a shift's history, so that no reason replaces an earlier one. */
import type { CancellationCause, DisputeSource, Shift, ShiftHistoryEntry } from './shift';

/** The `disputeNote` of each dispute that no person opened. */
const AUTOMATIC_DISPUTE_NOTES: Partial<Record<DisputeSource, string>> = {
  no_clock_out: 'no clock-out',
  cancelled_shift: 'clocked on a cancelled shift',
  overlap: 'overlaps another shift',
  late_sync: 'clocked times arrived after approval',
};

function isAutomaticDispute(source: DisputeSource): boolean {
  return source in AUTOMATIC_DISPUTE_NOTES;
}

/** Derives the entries of a shift without `history` from its last dispute and resolution. */
function deriveHistory(shift: Shift): ShiftHistoryEntry[] {
  const { status, disputeSource: source, disputeNote, resolutionNote, correction, hours, approvedAt } = shift;
  const entries: ShiftHistoryEntry[] = [];
  if (source !== null) {
    const reason = isAutomaticDispute(source) ? null : disputeNote;
    entries.push({ kind: 'disputed', source, reason, occurredAt: null });
  }
  if (status === 'cancelled') {
    entries.push({ kind: 'cancelled', cause: null, reason: resolutionNote, occurredAt: null });
  } else if (approvedAt !== null && hours !== null) {
    const approval = { hours, reason: resolutionNote, occurredAt: approvedAt };
    entries.push(
      correction ? { kind: 'corrected', period: correction, ...approval } : { kind: 'approved', ...approval },
    );
  }
  return entries;
}

export function getShiftHistory(shift: Shift): ShiftHistoryEntry[] {
  return shift.history ?? deriveHistory(shift);
}

/** Returns the value of `history` after `entry`. */
export function appendHistory(shift: Shift, entry: ShiftHistoryEntry): ShiftHistoryEntry[] {
  return [...getShiftHistory(shift), entry];
}

export function buildCancellationChanges(
  shift: Shift,
  cancellation: { cause: CancellationCause; reason: string | null; occurredAt: number },
) {
  return {
    status: 'cancelled',
    cancellationCause: cancellation.cause,
    cancelledAt: cancellation.occurredAt,
    history: appendHistory(shift, { kind: 'cancelled', ...cancellation }),
  } satisfies Partial<Shift>;
}

/** `reason` is null for an automatic dispute. */
export function buildDisputeChanges(
  shift: Shift,
  dispute: { source: DisputeSource; reason: string | null; occurredAt: number },
) {
  return {
    status: 'disputed',
    disputeSource: dispute.source,
    disputeNote: dispute.reason ?? AUTOMATIC_DISPUTE_NOTES[dispute.source] ?? null,
    resolutionNote: null,
    approvedAt: null,
    history: appendHistory(shift, { kind: 'disputed', ...dispute }),
  } satisfies Partial<Shift>;
}

/** Returns the changes that remove all free text from `shift`, for account deletion. */
export function buildReasonErasure(shift: Shift) {
  return {
    disputeNote: null,
    resolutionNote: null,
    history: getShiftHistory(shift).map((entry) => ({ ...entry, reason: null })),
  } satisfies Partial<Shift>;
}
