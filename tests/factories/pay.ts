import { randomUUID } from 'node:crypto';

import { buildBooking } from '../../dev/builders/bookings';
import { buildApprovedShift, buildInvoice } from '../../dev/builders/pay';
import { DEV_SERVER_SETTINGS } from '../../dev/server-settings';
import { getLondonDate } from '../../domain/core/london-time';
import { adjustPaidShiftContract, runPayRunContract } from '../../domain/pay/contracts';
import { getLastWeekStart } from '../../domain/pay/pay-weeks';
import { encryptBankDetails } from '../../functions/src/chefs/bank-encryption';
import { planPayRun } from '../../functions/src/pay/runs/plan-pay-run';
import { memoizeSetup } from '../support/memoize-setup';
import { createChef, createClientWithVenue, createRecruiter } from './accounts';

/** A run's documents have the ids `${payRunId}_1`, `${payRunId}_2` and so on. */
export const FIRST_RUN_ID = '11111111-1111-4111-8111-111111111111';
export const SECOND_RUN_ID = '22222222-2222-4222-8222-222222222222';

export function getDefaultWeekStart(server) {
  return getLastWeekStart(getLondonDate(server.now));
}

export async function createChefWithBank(server, overrides = {}, bankOverrides = {}) {
  const chef = await createChef(server, overrides);
  const details = {
    accountName: 'A Okafor',
    sortCode: '040004',
    accountNumber: '00125678',
    ...bankOverrides,
  };
  await server.saveDocument(
    'bankAccounts',
    encryptBankDetails({ id: chef.bankRef, chefId: chef.id }, details, DEV_SERVER_SETTINGS.bankEncryptionKey),
  );
  return chef;
}

/** Returns a recruiter, a chef with bank details, and a client with a venue. */
export const createPayParties = memoizeSetup(async (server) => {
  const [recruiter, chef, { client, venue }] = await Promise.all([
    createRecruiter(server),
    createChefWithBank(server),
    createClientWithVenue(server),
  ]);
  return { recruiter, chef, client, venue };
});

/** Defaults to last Monday, 09:00–17:30 at £16 with a 30-minute break: 8 hours and £128. */
export function buildPayableShift(server, { venue, chef }, bookingOverrides = {}, shiftOverrides = {}) {
  const booking = buildBooking(venue, server.now, {
    startDate: getDefaultWeekStart(server),
    ...bookingOverrides,
  });
  return buildApprovedShift(booking, chef, shiftOverrides);
}

export function createPayableShift(server, parties, bookingOverrides = {}, shiftOverrides = {}) {
  return server.saveDocument('shifts', buildPayableShift(server, parties, bookingOverrides, shiftOverrides));
}

/** Defaults to an issued invoice of £172.14. */
export function createInvoice(server, parties, overrides = {}) {
  return server.saveDocument('invoices', buildInvoice([buildPayableShift(server, parties)], overrides));
}

/** Adds the current `previewHash` to a request that starts a run. */
export async function confirmPayRunRequest(server, request) {
  if (await server.getDocument('payRuns', request.payRunId)) return request;
  const { hash } = await planPayRun(server.db, request.weekStart);
  return { previewHash: hash, ...request };
}

/** Runs the real pay run, by default for last week, and returns its document. */
export async function createPayRun(server, { recruiter }, overrides = {}) {
  const request = { payRunId: randomUUID(), weekStart: getDefaultWeekStart(server), ...overrides };
  await server.invokeCallable(runPayRunContract, recruiter, await confirmPayRunRequest(server, request));
  return server.getDocument('payRuns', request.payRunId);
}

/** Returns an 8-hour shift at £16 that the run `FIRST_RUN_ID` has paid. */
export const createPaidShift = memoizeSetup(async (server, parties, bookingOverrides = {}) => {
  const { id } = await createPayableShift(server, parties, bookingOverrides);
  await createPayRun(server, parties, { payRunId: FIRST_RUN_ID });
  return server.getDocument('shifts', id);
});

/** Returns the request that it sent. */
export async function adjustShift(server, { recruiter }, shift, hours, overrides = {}) {
  const request = { id: randomUUID(), shiftId: shift.id, hours, reason: 'Agreed by phone', ...overrides };
  await server.invokeCallable(adjustPaidShiftContract, recruiter, request);
  return request;
}

export function setAgencyTerms(server, parameters) {
  const settings = {
    ...DEV_SERVER_SETTINGS,
    agencyTerms: { ...DEV_SERVER_SETTINGS.agencyTerms, ...parameters },
  };
  server.gateways.getSettings = () => settings;
}

export const INVOICE_TERMS = {
  dueDate: '2027-01-18',
  transferAccount: { accountName: 'Hotpass Staffing Ltd', sortCode: '000001', accountNumber: '00012345' },
  overdueRemindedAt: null,
};
