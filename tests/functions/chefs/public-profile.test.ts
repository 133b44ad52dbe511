import { buildModuleCompletion } from '../../../domain/learning/module';
import { refreshPublicChefProfile } from '../../../functions/src/chefs/public-profile';
import { createChef } from '../../factories/accounts';
import { createRating } from '../../factories/chefs';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

async function refreshProjection(chef) {
  await refreshPublicChefProfile(server, chef.id);
  return server.getDocument('publicChefProfiles', chef.id);
}

test('publishes only the public fields', async () => {
  const chef = await createChef(server, { id: 'chef', ratingAvg: 4.5, ratingCount: 1, shiftsCompleted: 3 });
  await createRating(server, chef);

  expect(await refreshProjection(chef)).toEqual({
    id: 'chef',
    chefName: 'Amara O.',
    level: 'sous',
    cuisines: ['Modern British'],
    skills: ['Grill'],
    isVerified: true,
    hasFoodHygieneCertificate: false,
    ratingAvg: 4.5,
    ratingCount: 1,
    shiftsCompleted: 3,
    recentReviews: [{ performance: 5, punctuality: 4, comment: 'Calm on the pass.', month: '2027-01' }],
    completedModules: [],
  });
});

test('lists the ten newest reviews, newest first', async () => {
  const chef = await createChef(server);
  await Promise.all(
    Array.from({ length: 11 }, (_, index) =>
      createRating(server, chef, { id: `shift-${index}`, comment: String(index), createdAt: index }),
    ),
  );

  const { recentReviews } = await refreshProjection(chef);

  expect(recentReviews.map(({ comment }) => comment)).toEqual([
    '10',
    '9',
    '8',
    '7',
    '6',
    '5',
    '4',
    '3',
    '2',
    '1',
  ]);
});

test('lists completed modules by title', async () => {
  const chef = await createChef(server);
  await server.saveDocument('modules', {
    id: 'allergens',
    title: 'Allergens',
    body: 'Text',
    isPublished: true,
  });
  await server.saveDocument('completions', buildModuleCompletion(chef.id, 'allergens', server.now));

  expect((await refreshProjection(chef)).completedModules).toEqual([{ id: 'allergens', title: 'Allergens' }]);
});

test('deletes the projection when the profile is gone', async () => {
  const chef = await createChef(server);
  await refreshProjection(chef);
  await server.db.doc(`chefProfiles/${chef.id}`).delete();

  expect(await refreshProjection(chef)).toBeUndefined();
});
