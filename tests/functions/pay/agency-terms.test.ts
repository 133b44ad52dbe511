import { postBookingContract } from '../../../domain/bookings/contracts';
import { getAgencyTermsContract } from '../../../domain/pay/contracts';
import { readAgencyTerms } from '../../../functions/src/pay/agency-terms';
import { BOOKING_ID, buildBookingRequest } from '../../factories/booking-requests';
import { createPayableShift, createPayParties, createPayRun, setAgencyTerms } from '../../factories/pay';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

describe('the parameters', () => {
  test.each([
    [{ AGENCY_FEE_PERCENT: '12.35%' }, { feeBasisPoints: 1235 }],
    [{ PAY_WEEKDAY: ' wednesday' }, { payWeekday: 3 }],
    [{ AGENCY_SORT_CODE: '04-00-04' }, { transferAccount: { sortCode: '040004' } }],
  ])('accept %j', (parameters, expectedTerms) => {
    setAgencyTerms(server, parameters);

    expect(readAgencyTerms(server)).toMatchObject(expectedTerms);
  });

  test.each([
    ['AGENCY_FEE_PERCENT', '-5'],
    ['PAYMENT_TERMS_DAYS', 'a fortnight'],
    ['AGENCY_ACCOUNT_NUMBER', '123'],
    ['PAY_WEEKDAY', 'Payday'],
  ])('reject %s=%s by name', (name, value) => {
    setAgencyTerms(server, { [name]: value });

    expect(() => readAgencyTerms(server)).toThrow(name);
  });
});

describe('a fee of 15%', () => {
  let parties;

  beforeEach(async () => {
    parties = await createPayParties(server);
    setAgencyTerms(server, { AGENCY_FEE_PERCENT: '15' });
  });

  /** Posts a booking, removes the fee for later bookings, and pays one shift of the booking. */
  async function payShiftOfPostedBooking() {
    await server.invokeCallable(
      postBookingContract,
      parties.client,
      buildBookingRequest({ venueId: parties.venue.id }),
    );
    setAgencyTerms(server, { AGENCY_FEE_PERCENT: '0' });
    await createPayableShift(server, parties, { id: BOOKING_ID });
    return createPayRun(server, parties);
  }

  test('is returned to a client', async () => {
    expect(await server.invokeCallable(getAgencyTermsContract, parties.client)).toEqual({
      payWeekday: 5,
      feeBasisPoints: 1500,
    });
  });

  test('is not returned to a chef', async () => {
    expect(await server.invokeCallable(getAgencyTermsContract, parties.chef)).toEqual({ payWeekday: 5 });
  });

  test('is invoiced as it was when the booking was posted', async () => {
    const { invoiceTotals } = await payShiftOfPostedBooking();

    expect(invoiceTotals).toMatchObject({ feePence: 2152, vatPence: 3299, totalPence: 19_796 });
  });

  test('does not change the chef’s pay', async () => {
    const { statementTotals } = await payShiftOfPostedBooking();

    expect(statementTotals.totalPence).toBe(14_345);
  });

  test('is in no document that a chef can read', async () => {
    await payShiftOfPostedBooking();

    const documents = await Promise.all(
      ['bookings', 'shifts', 'payStatements'].map((name) => server.listDocuments(name)),
    );
    expect(JSON.stringify(documents)).not.toMatch(/feeBasisPoints|feePence/);
  });

  test('does not apply to a booking that has no stored fee', async () => {
    await createPayableShift(server, parties);

    const { invoiceTotals } = await createPayRun(server, parties);

    expect(invoiceTotals).toMatchObject({ feePence: 0, totalPence: 17_214 });
  });
});
