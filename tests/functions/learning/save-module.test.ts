import { saveModuleContract } from '../../../domain/learning/contracts';
import { createRecruiter } from '../../factories/accounts';
import { createModule } from '../../factories/messages';
import { DEFAULT_NOW, setUpTestServer } from '../../support/test-server';

const server = setUpTestServer();
let recruiter;
beforeEach(async () => (recruiter = await createRecruiter(server)));

function saveModule(overrides = {}) {
  const request = {
    moduleId: 'stock',
    title: 'Stock',
    body: 'Skim it.',
    isPublished: false,
    baseUpdatedAt: null,
  };
  return server.call(saveModuleContract, recruiter, { ...request, ...overrides });
}

test('creates a draft', async () => {
  await saveModule();

  expect(await server.getDocument('modules', 'stock')).toEqual({
    id: 'stock',
    title: 'Stock',
    body: 'Skim it.',
    isPublished: false,
    createdAt: DEFAULT_NOW,
    updatedAt: DEFAULT_NOW,
  });
});

test('publishes a draft and keeps its creation time', async () => {
  await saveModule();
  server.now += 1000;

  await saveModule({ isPublished: true, baseUpdatedAt: DEFAULT_NOW });

  expect(await server.getDocument('modules', 'stock')).toMatchObject({
    isPublished: true,
    createdAt: DEFAULT_NOW,
  });
});

test('accepts a repeat of a save without changing the module', async () => {
  await saveModule();
  server.now += 1000;

  await saveModule();

  expect((await server.getDocument('modules', 'stock')).updatedAt).toBe(DEFAULT_NOW);
});

test('refuses an edit of an outdated version', async () => {
  await createModule(server, { id: 'stock' });

  await expect(saveModule({ baseUpdatedAt: DEFAULT_NOW - 1 })).rejects.toMatchObject({
    reason: 'module_changed',
  });
});

test('accepts a body of 20,000 characters', async () => {
  await saveModule({ body: 'a'.repeat(20_000) });

  expect((await server.getDocument('modules', 'stock')).body).toHaveLength(20_000);
});

test('refuses a body of 20,001 characters', async () => {
  await expect(saveModule({ body: 'a'.repeat(20_001) })).rejects.toMatchObject({ reason: 'invalid_request' });
});

test('refuses a module beyond the hundredth', async () => {
  await Promise.all(Array.from({ length: 100 }, () => createModule(server)));

  await expect(saveModule()).rejects.toMatchObject({ reason: 'module_limit_reached' });
});
