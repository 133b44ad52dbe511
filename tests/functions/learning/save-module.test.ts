import { retireModuleContract, saveModuleContract } from '../../../domain/learning/contracts';
import { buildModuleCompletion } from '../../../domain/learning/module';
import { refreshPublicChefProfile } from '../../../functions/src/chefs/public-profile';
import { createChef, createRecruiter } from '../../factories/accounts';
import { createModule } from '../../factories/messages';
import { loadMigratedFormat1 } from '../../support/format-1';
import { DEFAULT_NOW, setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
const EDIT_ID = '7c0e5b1a-4d2f-4e8a-9b36-5f1a2c3d4e5f';
let recruiter;
beforeEach(async () => (recruiter = await createRecruiter(server)));

function saveModule(overrides = {}) {
  const request = {
    moduleId: null,
    editId: EDIT_ID,
    title: 'Stock',
    body: 'Skim it.',
    isPublished: false,
    baseUpdatedAt: null,
  };
  return server.invokeCallable(saveModuleContract, recruiter, { ...request, ...overrides });
}

const editKnivesModule = (overrides) =>
  saveModule({ moduleId: 'knives', baseUpdatedAt: DEFAULT_NOW, ...overrides });
const retireModule = (moduleId) => server.invokeCallable(retireModuleContract, recruiter, { moduleId });
const createModules = (moduleCount) =>
  Promise.all(Array.from({ length: moduleCount }, () => createModule(server)));

test('creates a draft', async () => {
  await saveModule();

  expect(await server.getDocument('modules', EDIT_ID)).toMatchObject({
    title: 'Stock',
    body: 'Skim it.',
    isPublished: false,
    isRetired: false,
    createdAt: DEFAULT_NOW,
    updatedAt: DEFAULT_NOW,
  });
});

test('publishes a draft and keeps its creation time', async () => {
  await createModule(server, { id: 'knives', isPublished: false });
  server.now += 1000;

  await editKnivesModule({ isPublished: true });

  expect(await server.getDocument('modules', 'knives')).toMatchObject({
    isPublished: true,
    createdAt: DEFAULT_NOW,
  });
});

test('accepts a repeat of a save without changing the module', async () => {
  await saveModule();
  server.now += 1000;

  await saveModule();

  expect((await server.getDocument('modules', EDIT_ID)).updatedAt).toBe(DEFAULT_NOW);
});

test('stores the values of a changed repeat after a lost response', async () => {
  await saveModule();
  server.now += 1000;

  await saveModule({ body: 'Skim it often.' });

  expect(await server.listDocuments('modules')).toMatchObject([{ body: 'Skim it often.' }]);
});

test('refuses an edit of an outdated version', async () => {
  await createModule(server, { id: 'knives' });

  await expect(editKnivesModule({ baseUpdatedAt: DEFAULT_NOW - 1 })).rejects.toMatchObject({
    reason: 'module_changed',
  });
});

test('refuses an edit of a retired module', async () => {
  await createModule(server, { id: 'knives' });
  await retireModule('knives');

  await expect(editKnivesModule()).rejects.toMatchObject({ reason: 'module_changed' });
});

test('accepts a body of 20,000 characters', async () => {
  await saveModule({ body: 'a'.repeat(20_000) });

  expect((await server.getDocument('modules', EDIT_ID)).body).toHaveLength(20_000);
});

test('refuses a body of 20,001 characters', async () => {
  await expect(saveModule({ body: 'a'.repeat(20_001) })).rejects.toMatchObject({ reason: 'invalid_request' });
});

test('refuses a module beyond the hundredth', async () => {
  await createModules(100);

  await expect(saveModule()).rejects.toMatchObject({ reason: 'module_limit_reached' });
});

test('does not count a retired module towards the limit', async () => {
  const [firstModule] = await createModules(100);
  await retireModule(firstModule.id);

  await saveModule();

  expect(await server.getDocument('modules', EDIT_ID)).toMatchObject({ title: 'Stock' });
});

describe('a module that a chef has completed', () => {
  let chef;

  beforeEach(async () => {
    chef = await createChef(server);
    await createModule(server, { id: 'knives', title: 'Knife care' });
    await server.saveDocument('completions', buildModuleCompletion(chef.id, 'knives', server.now));
  });

  async function listBadgeTitles() {
    await refreshPublicChefProfile(server, chef.id);
    const { completedModules } = await server.getDocument('publicChefProfiles', chef.id);
    return completedModules.map(({ title }) => title);
  }

  test('keeps its badge when it is rewritten under a new title', async () => {
    await editKnivesModule({ title: 'Allergens', isPublished: true });

    expect(await listBadgeTitles()).toEqual(['Knife care']);
  });

  test('is replaced once by a repeated rewrite under a new title', async () => {
    await editKnivesModule({ title: 'Allergens', isPublished: true });

    await editKnivesModule({ title: 'Allergens', isPublished: true });

    expect(await server.listDocuments('modules', { isPublished: true })).toMatchObject([
      { id: EDIT_ID, title: 'Allergens' },
    ]);
  });

  test('keeps its id when only its text changes', async () => {
    await editKnivesModule({ title: 'Knife care' });

    expect(await server.listDocuments('modules')).toMatchObject([{ id: 'knives', body: 'Skim it.' }]);
  });

  test('keeps its badge when it is retired', async () => {
    await retireModule('knives');

    expect(await listBadgeTitles()).toEqual(['Knife care']);
  });
});

test('the migration lists format 1 modules as not retired', async () => {
  await loadMigratedFormat1(server);

  expect(await server.listDocuments('modules', { isRetired: false })).toHaveLength(2);
});
