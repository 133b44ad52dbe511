import { buildBooking, buildShift } from '../../../dev/builders/bookings';
import { getVenueAccessContract } from '../../../domain/accounts/contracts';
import { createChef, createClientWithVenue } from '../../factories/accounts';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const ACCESS = { contactName: 'Dev', contactPhone: '+442079460321', entryInstructions: 'Ring twice.' };

async function createShift(shiftOverrides = {}, venueOverrides = { access: ACCESS }) {
  const { venue } = await createClientWithVenue(server, venueOverrides);
  const shift = buildShift(buildBooking(venue, server.now), await createChef(server), shiftOverrides);
  return server.saveDocument('shifts', shift);
}

const getAccess = (shift, caller = { id: shift.chefId }) =>
  server.invokeCallable(getVenueAccessContract, caller, { shiftId: shift.id });

test.each(['scheduled', 'clocked_in'])('returns the details for a %s shift', async (status) => {
  expect(await getAccess(await createShift({ status }))).toEqual(ACCESS);
});

test.each(['cancelled', 'clocked_out', 'approved', 'disputed', 'paid'])(
  'refuses a %s shift',
  async (status) => {
    await expect(getAccess(await createShift({ status }))).rejects.toMatchObject({
      reason: 'venue_access_ended',
    });
  },
);

test('refuses a scheduled shift that has ended', async () => {
  const shift = await createShift();
  server.now = shift.endsAt;

  await expect(getAccess(shift)).rejects.toMatchObject({ reason: 'venue_access_ended' });
});

test('refuses another chef', async () => {
  await expect(getAccess(await createShift(), await createChef(server))).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test('returns null for a venue without details', async () => {
  expect(await getAccess(await createShift({}, {}))).toBeNull();
});
