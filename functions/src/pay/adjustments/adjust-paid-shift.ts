import {
  canAdjustShift,
  getAdjustmentId,
  isActiveWriteOff,
  type PayAdjustment,
  type PayParty,
} from '../../../../domain/pay/adjustment';
import type { AdjustPaidShiftRequest } from '../../../../domain/pay/contracts';
import { calculateGrossPence, sumBy } from '../../../../domain/pay/pay';
import { buildPayLine } from '../../../../domain/pay/pay-documents';
import type { Shift } from '../../../../domain/shifts/shift';
import { appendHistory } from '../../../../domain/shifts/shift-history';
import { addAuditEntry } from '../../core/audit-log';
import type { CallerContext } from '../../core/context';
import { getCollection, listData, requireData } from '../../core/firestore';
import { RefusalError } from '../../core/refusal';
import { addNotification } from '../../notifications/add-notification';
import { readDocumentsById } from '../read-documents';
import { buildAdjustedNotification } from './adjustment-notifications';

const PARTIES: PayParty[] = ['chef', 'client'];

/** The difference is from what `party` has been paid or billed plus its open adjustments, which excludes `writeOffs`. */
function buildAdjustment(
  shift: Shift,
  writeOffs: PayAdjustment[],
  party: PayParty,
  request: AdjustPaidShiftRequest,
  now: number,
): PayAdjustment {
  const { chefId, clientId, bookingId, chefName } = shift;
  const paidLine = buildPayLine(shift);
  const partyWriteOffs = writeOffs.filter((writeOff) => writeOff.party === party);
  const accountedHours = paidLine.hours - sumBy(partyWriteOffs, ({ hours }) => hours);
  const accountedPence = paidLine.grossPence - sumBy(partyWriteOffs, ({ grossPence }) => grossPence);
  return {
    ...paidLine,
    id: getAdjustmentId(request.id, party),
    party,
    partyId: party === 'chef' ? chefId : clientId,
    chefId,
    clientId,
    bookingId,
    chefName,
    hours: request.hours - accountedHours,
    grossPence: calculateGrossPence(request.hours, shift.ratePence) - accountedPence,
    finalHours: request.hours,
    reason: request.reason,
    status: request.hours === accountedHours ? 'nothing_due' : 'open',
    payRunId: null,
    statementId: null,
    invoiceId: null,
    writeOffReason: null,
    createdAt: now,
  };
}

function requireSameRequest(saved: PayAdjustment, { shiftId, hours, reason }: AdjustPaidShiftRequest): void {
  if (saved.shiftId !== shiftId || saved.finalHours !== hours || saved.reason !== reason) {
    throw new RefusalError('adjustment_already_saved', `Adjustment ${saved.id} was saved with other values`);
  }
}

function requireAdjustable(shift: Shift, hours: number): void {
  if (!canAdjustShift(shift)) {
    throw new RefusalError('shift_not_paid', `Shift ${shift.id} has status ${shift.status}`);
  }
  if (shift.hours === hours) {
    throw new RefusalError('adjustment_unchanged', `Shift ${shift.id} already has hours ${hours}`);
  }
}

/** Sets a paid shift's hours, and opens an adjustment for each party whose account still exists. */
export function adjustPaidShift(request: AdjustPaidShiftRequest, context: CallerContext): Promise<void> {
  const { id, shiftId, hours, reason } = request;
  const { db, now, caller } = context;
  const shiftReference = getCollection(db, 'shifts').doc(shiftId);
  return db.runTransaction(async (transaction) => {
    const shift = requireData(await transaction.get(shiftReference));
    const adjustmentIds = PARTIES.map((party) => getAdjustmentId(id, party));
    const [savedAdjustment] = (
      await readDocumentsById(db, 'adjustments', adjustmentIds, transaction)
    ).values();
    if (savedAdjustment) return requireSameRequest(savedAdjustment, request);
    requireAdjustable(shift, hours);

    const shiftAdjustmentsQuery = getCollection(db, 'adjustments').where('shiftId', '==', shiftId);
    const writeOffs = listData(await transaction.get(shiftAdjustmentsQuery)).filter(isActiveWriteOff);
    const users = await readDocumentsById(db, 'users', [shift.chefId, shift.clientId], transaction);
    const adjustments = PARTIES.map((party) => buildAdjustment(shift, writeOffs, party, request, now)).filter(
      ({ partyId }) => users.get(partyId)?.deletionStartedAt === null,
    );
    if (adjustments.length === 0) {
      throw new RefusalError('adjustment_accounts_deleted', `Both parties of shift ${shiftId} are deleted`);
    }

    transaction.update(shiftReference, {
      hours,
      grossPence: calculateGrossPence(hours, shift.ratePence),
      isAwaitingAdjustment: false,
      history: appendHistory(shift, { kind: 'adjusted', hours, reason, occurredAt: now }),
    });
    for (const writeOff of writeOffs) {
      transaction.update(getCollection(db, 'adjustments').doc(writeOff.id), { isSuperseded: true });
    }
    for (const adjustment of adjustments) {
      transaction.create(getCollection(db, 'adjustments').doc(adjustment.id), adjustment);
      addNotification(transaction, context, buildAdjustedNotification(adjustment));
    }
    addAuditEntry(transaction, context, { action: 'shift_adjusted', actorId: caller.id, targetId: shiftId });
  });
}
