import { completeDeletionContract, requestDeletionContract } from '../../../domain/accounts/contracts';
import { hireApplicant } from '../../../functions/src/hiring/hire-applicant';
import { createRecruiter } from '../../factories/accounts';
import {
  createApplicant,
  createHire,
  createPostedBooking,
  expectRefusal,
  releaseChef,
  updateDocument,
  withdrawFromHire,
} from '../../factories/hiring';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer({ usesAuth: true });

async function deleteAccount(user) {
  await server.invokeCallable(requestDeletionContract, user);
  await server.invokeCallable(completeDeletionContract, await createRecruiter(server), { userId: user.id });
}

test('a hire is refused when the client’s deletion starts after the role check', async () => {
  const { client, booking } = await createPostedBooking(server);
  const { applicationId } = await createApplicant(server, booking);
  const caller = await server.getDocument('users', client.id);
  await updateDocument(server, 'users', client.id, { deletionRequestedAt: 1, deletionStartedAt: 2 });

  await expectRefusal(hireApplicant({ applicationId }, { ...server, caller }), 'account_disabled');
});

test('an applicant keeps a notice that the job has closed, without the venue’s name', async () => {
  const { client, booking } = await createPostedBooking(server);
  const { chef } = await createApplicant(server, booking);

  await deleteAccount(client);

  expect(await server.listDocuments('notifications', { userId: chef.id })).toMatchObject([
    {
      title: 'This job has closed',
      body: 'Chef de partie at Former venue, Tue 12 Jan. The venue is no longer hiring for it.',
    },
  ]);
});

test('the reason for a release is erased', async () => {
  const hire = await createHire(server);
  await releaseChef(server, hire);

  await deleteAccount(hire.client);

  expect(await server.getDocument('applications', hire.applicationId)).toMatchObject({
    hireEnd: { reason: null },
  });
});

test('a deleted chef’s ended hire stays on its booking, without their name or reason', async () => {
  const hire = await createHire(server);
  await withdrawFromHire(server, hire);

  await deleteAccount(hire.chef);

  expect(await server.getDocument('applications', hire.applicationId)).toMatchObject({
    chefName: 'Former chef',
    chefSkills: [],
    hireEnd: { reason: null, workedShiftCount: 0 },
  });
});
