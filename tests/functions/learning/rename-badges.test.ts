import { buildModuleCompletion } from '../../../domain/learning/module';
import { renameBadges } from '../../../functions/src/learning/rename-badges';
import { createChef } from '../../factories/accounts';
import { createModule } from '../../factories/messages';
import { setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();

test('shows a module’s new title on the profile of a chef who completed it', async () => {
  const chef = await createChef(server);
  const renamedModule = await createModule(server, { id: 'knives', title: 'Knife skills' });
  await server.saveDocument('completions', buildModuleCompletion(chef.id, 'knives', server.now));

  await renameBadges({ before: { ...renamedModule, title: 'Knife care' }, after: renamedModule }, server);

  expect((await server.getDocument('publicChefProfiles', chef.id)).completedModules).toEqual([
    { id: 'knives', title: 'Knife skills' },
  ]);
});
