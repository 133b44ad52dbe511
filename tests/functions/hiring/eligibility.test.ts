import { createChef } from '../../factories/accounts';
import {
  createApplicant,
  createPostedBooking,
  expectRefusal,
  hireApplication,
  submitApplication,
  THREE_DAY_TERMS,
  updateDocument,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

const SUSPENSION = { reason: 'Under review', suspendedAt: 1 };

const suspendChef = ({ chef }) => updateDocument(server, 'users', chef.id, { suspension: SUSPENSION });
const suspendClient = ({ client }) => updateDocument(server, 'users', client.id, { suspension: SUSPENSION });
const blockPair = ({ chef, client }) =>
  updateDocument(server, 'chefProfiles', chef.id, { blockedClientIds: [client.id] });
const setExpiry = ({ chef }, date = '2027-01-13') =>
  updateDocument(server, 'chefProfiles', chef.id, { rightToWorkExpiresOn: date });

describe.each([
  ['the chef is suspended', suspendChef, 'account_suspended', 'applicant_unavailable'],
  ['the client is suspended', suspendClient, 'job_unavailable', 'account_suspended'],
  ['the pair is blocked', blockPair, 'job_unavailable', 'applicant_unavailable'],
  [
    'the right to work expires before the last shift',
    setExpiry,
    'right_to_work_expires',
    'applicant_unavailable',
  ],
])('when %s', (_, changeState, applyRefusal, hireRefusal) => {
  test(`an application is refused with ${applyRefusal}`, async () => {
    const { client, booking } = await createPostedBooking(server, THREE_DAY_TERMS);
    const chef = await createChef(server);
    await changeState({ chef, client });

    await expectRefusal(submitApplication(server, booking, chef), applyRefusal);
  });

  test(`a hire is refused with ${hireRefusal}`, async () => {
    const { client, booking } = await createPostedBooking(server, THREE_DAY_TERMS);
    const { chef, applicationId } = await createApplicant(server, booking);
    await changeState({ chef, client });

    await expectRefusal(hireApplication(server, booking, applicationId), hireRefusal);
  });
});

test('a chef whose right to work expires on the date of the last shift is hired', async () => {
  const { booking } = await createPostedBooking(server, THREE_DAY_TERMS);
  const { chef, applicationId } = await createApplicant(server, booking);
  await setExpiry({ chef }, '2027-01-14');

  await hireApplication(server, booking, applicationId);

  expect(await server.listDocuments('shifts')).toHaveLength(3);
});
