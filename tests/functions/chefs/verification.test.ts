import { approveChefContract, rejectChefContract } from '../../../domain/chefs/contracts';
import { pickReviewedProfile } from '../../../domain/chefs/verification';
import { createRecruiter } from '../../factories/accounts';
import { createPendingChef } from '../../factories/chefs';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let chef;
let recruiter;

beforeEach(async () => {
  [chef, recruiter] = await Promise.all([createPendingChef(server), createRecruiter(server)]);
});

const buildRequest = () => ({ chefId: chef.id, reviewed: pickReviewedProfile(chef) });
const approveChef = () => server.invokeCallable(approveChefContract, recruiter, buildRequest());
const rejectChef = (reason = 'The photo is blurred.') =>
  server.invokeCallable(rejectChefContract, recruiter, { ...buildRequest(), reason });

test('verifies an approved chef', async () => {
  await approveChef();

  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({ verification: 'verified' });
});

test('records the approval on the reviewed document', async () => {
  await approveChef();

  expect(await server.getDocument('documents', chef.rightToWorkDocumentId)).toMatchObject({
    approval: { recruiterId: recruiter.id, approvedAt: server.now },
  });
});

test('notifies the chef once when an approval is repeated', async () => {
  const approvedAt = server.now;
  await approveChef();
  server.now += 1000;

  await approveChef();

  expect(await server.listDocuments('notifications')).toMatchObject([
    { userId: chef.id, title: 'You’re verified', createdAt: approvedAt },
  ]);
});

test.each([
  ['rightToWorkDocumentId', 'another'],
  ['fullName', 'Amara Bello'],
  ['level', 'head'],
  ['submittedAt', 1000],
])('refuses an approval when %s has changed since the review', async (field, value) => {
  await server.saveDocument('chefProfiles', { ...chef, [field]: value });

  await expect(approveChef()).rejects.toMatchObject({ reason: 'chef_profile_changed' });
});

test('saves the reason for a rejection', async () => {
  await rejectChef(' The photo is blurred. ');

  expect(await server.getDocument('chefProfiles', chef.id)).toMatchObject({
    verification: 'rejected',
    rejectReason: 'The photo is blurred.',
  });
});

test('notifies a rejected chef', async () => {
  await rejectChef();

  expect(await server.listDocuments('notifications')).toMatchObject([
    { userId: chef.id, payload: { screen: 'profile' } },
  ]);
});

test('refuses a rejection without a reason', async () => {
  await expect(rejectChef('  ')).rejects.toMatchObject({ reason: 'invalid_request' });
});

test('refuses a rejection after an approval', async () => {
  await approveChef();

  await expect(rejectChef()).rejects.toMatchObject({ reason: 'chef_already_reviewed' });
});
