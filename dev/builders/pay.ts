import { randomUUID } from 'node:crypto';

import type { Booking } from '../../domain/bookings/booking';
import { getWeekStart } from '../../domain/bookings/schedule';
import type { ChefProfile } from '../../domain/chefs/chef-profile';
import { HOUR_MS } from '../../domain/core/durations';
import { getLondonDate } from '../../domain/core/london-time';
import type { Invoice } from '../../domain/pay/invoice';
import { calculateGrossPence, calculateScheduledHours } from '../../domain/pay/pay';
import {
  buildInvoiceLine,
  buildPayLine,
  calculateInvoiceAmounts,
  calculateStatementAmounts,
} from '../../domain/pay/pay-documents';
import type { PayStatement } from '../../domain/pay/pay-statement';
import type { Shift } from '../../domain/shifts/shift';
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
  const lines = shifts.map((shift) => buildInvoiceLine(shift));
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
