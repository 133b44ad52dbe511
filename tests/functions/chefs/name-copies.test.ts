import { buildVenue } from '../../../dev/builders/accounts';
import { buildBooking, buildShift } from '../../../dev/builders/bookings';
import { saveDocuments } from '../../../dev/seed/writers/document-writers';
import { saveHire } from '../../../dev/seed/writers/hire-writer';
import { replaceChefNameCopies } from '../../../functions/src/chefs/name-copies';
import { syncChefName } from '../../../functions/src/chefs/sync-chef-name';
import { createChef } from '../../factories/accounts';
import { DEFAULT_NOW, setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const booking = buildBooking(buildVenue(), DEFAULT_NOW, { id: 'booking' });

async function createHiredChef(overrides) {
  const chef = await createChef(server, overrides);
  await saveHire(server, booking, chef, [buildShift(booking, chef)]);
  return chef;
}

function runRenameTrigger(chef, previousName, nextName) {
  return syncChefName(
    { before: { ...chef, fullName: previousName }, after: { ...chef, fullName: nextName }, params: {} },
    server,
  );
}

test('replaces the name on applications, shifts and threads', async () => {
  await createHiredChef({ id: 'chef' });

  await replaceChefNameCopies(server, 'chef', 'Amara B.');

  expect(await server.listDocuments('applications')).toMatchObject([{ chefName: 'Amara B.' }]);
  expect(await server.listDocuments('shifts')).toMatchObject([{ chefName: 'Amara B.' }]);
  expect((await server.getDocument('threads', 'booking_chef')).participantNames).toEqual({
    chef: 'Amara B.',
    client: 'The Copper Larder',
  });
});

test('leaves the names of other chefs', async () => {
  await createHiredChef({ id: 'other' });

  await replaceChefNameCopies(server, 'chef', 'Amara B.');

  expect(await server.listDocuments('shifts')).toMatchObject([{ chefName: 'Amara O.' }]);
});

test('replaces the name beyond the first page', async () => {
  const chef = await createChef(server);
  await saveDocuments(
    server,
    'shifts',
    Array.from({ length: 201 }, (_, index) => buildShift(booking, chef, { id: `shift-${index}` })),
  );

  await replaceChefNameCopies(server, chef.id, 'Amara B.');

  expect(await server.listDocuments('shifts', { chefName: 'Amara B.' })).toHaveLength(201);
});

test('copies the current name when an earlier rename’s trigger runs late', async () => {
  const chef = await createHiredChef();
  await server.saveDocument('chefProfiles', { ...chef, fullName: 'Amara Clarke' });

  await runRenameTrigger(chef, 'Amara Okafor', 'Amara Bello');

  expect(await server.listDocuments('shifts')).toMatchObject([{ chefName: 'Amara C.' }]);
});

test('shows the full name in the support thread after a rename', async () => {
  const chef = await createChef(server, { id: 'chef' });
  await server.saveDocument('chefProfiles', { ...chef, fullName: 'Amara Bello' });

  await runRenameTrigger(chef, 'Amara Okafor', 'Amara Bello');

  expect((await server.getDocument('threads', 'support_chef')).participantNames).toEqual({
    chef: 'Amara Bello',
  });
});

test('copies no name once the profile is deleted', async () => {
  const chef = await createHiredChef();
  await server.db.doc(`chefProfiles/${chef.id}`).delete();

  await runRenameTrigger(chef, 'Amara Okafor', 'Amara Bello');

  expect(await server.listDocuments('shifts')).toMatchObject([{ chefName: 'Amara O.' }]);
});
