import { randomUUID } from 'node:crypto';

import { HOUR_MS } from '../../domain/durations';
import { getLondonDate } from '../../domain/london-time';
import type { Booking } from '../../domain/models/booking';
import type { ChefProfile } from '../../domain/models/chef-profile';
import type { Invoice } from '../../domain/models/invoice';
import type { PayStatement } from '../../domain/models/pay-statement';
import type { Shift } from '../../domain/models/shift';
import { calculateGrossPence, calculateScheduledHours } from '../../domain/pay';
import {
  buildInvoiceLine,
  buildPayLine,
  calculateInvoiceAmounts,
  calculateStatementAmounts,
} from '../../domain/pay-documents';
import { getWeekStart } from '../../domain/schedule';
import { DEV_SERVER_SETTINGS } from '../server-settings';
import { buildShift } from './bookings';

/** Defaults to a shift that was worked as scheduled and approved an hour after its end. */
export function buildApprovedShift(
  booking: Booking,
  chef: Pick<ChefProfile, 'id' | 'fullName'>,
  overrides: Partial<Shift> = {},
): Shift {
  const shift = buildShift(booking, chef, overrides);
  const hours = overrides.hours ?? calculateScheduledHours(shift, shift.breakMins);
  return {
    ...shift,
    status: 'approved',
    clockInAt: shift.startsAt,
    clockOutAt: shift.endsAt,
    clockInDistanceM: 0,
    clockOutDistanceM: 0,
    hours,
    grossPence: calculateGrossPence(hours, shift.ratePence),
    approvedAt: shift.endsAt + HOUR_MS,
    ...overrides,
  };
}

function buildDocumentFields(shift: Shift) {
  return {
    id: randomUUID(),
    payRunId: 'pay-run',
    weekStart: getWeekStart(shift.date),
    isSupplementary: false,
    createdAt: shift.endsAt,
    paidAt: null,
  };
}

/** Defaults to a `draft` statement for approved `shifts`. */
export function buildStatement(
  shifts: [Shift, ...Shift[]],
  overrides: Partial<PayStatement> = {},
): PayStatement {
  const lines = shifts.map(buildPayLine);
  return {
    ...buildDocumentFields(shifts[0]),
    chefId: shifts[0].chefId,
    chefFullName: 'Amara Okafor',
    lines,
    ...calculateStatementAmounts(lines),
    status: 'draft',
    ...overrides,
  };
}

/** Defaults to an `issued` invoice for approved `shifts`. */
export function buildInvoice(shifts: [Shift, ...Shift[]], overrides: Partial<Invoice> = {}): Invoice {
  const { agencyName, agencyAddress, agencyVatNumber } = DEV_SERVER_SETTINGS;
  const lines = shifts.map(buildInvoiceLine);
  return {
    ...buildDocumentFields(shifts[0]),
    clientId: shifts[0].clientId,
    number: 1,
    issueDate: getLondonDate(shifts[0].endsAt),
    supplier: { name: agencyName, address: agencyAddress, vatNumber: agencyVatNumber },
    customer: { name: 'Copper Larder Ltd', address: '4 Ledger Row, London, WC2R 0EZ' },
    lines,
    ...calculateInvoiceAmounts(lines),
    status: 'issued',
    paymentMethod: null,
    paymentRef: null,
    paymentLockExpiresAt: null,
    reversals: [],
    emailedAt: null,
    ...overrides,
  };
}
