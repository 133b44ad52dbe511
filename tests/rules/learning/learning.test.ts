import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import {
  buildAllModulesQuery,
  buildCompletionsQuery,
  buildPublishedModulesQuery,
} from '../../../lib/queries/learning';
import { expectDenied, setUpRules } from '../../support/test-rules';

const { saveDocuments, listAllowedActors, getDatabase } = setUpRules();

const COMPLETION = { id: 'chef_published', chefId: 'chef', moduleId: 'published', completedAt: 1 };

beforeEach(() =>
  saveDocuments({ 'modules/published': { isPublished: true }, 'modules/draft': { isPublished: false } }),
);

function saveCompletion(db, overrides = {}) {
  const completion = { ...COMPLETION, ...overrides };
  return setDoc(doc(db, 'completions', completion.id), completion);
}

describe('modules', () => {
  test('every signed-in user lists the published ones', async () => {
    expect(await listAllowedActors((db) => getDocs(buildPublishedModulesQuery(db)))).toEqual([
      'chef',
      'otherChef',
      'client',
      'otherClient',
      'recruiter',
      'removedRecruiter',
    ]);
  });

  test('only staff list all of them', async () => {
    expect(await listAllowedActors((db) => getDocs(buildAllModulesQuery(db)))).toEqual(['recruiter']);
  });

  test('only staff read a draft', async () => {
    expect(await listAllowedActors((db) => getDoc(doc(db, 'modules/draft')))).toEqual(['recruiter']);
  });

  test('nobody writes one directly', async () => {
    expect(
      await listAllowedActors((db) => updateDoc(doc(db, 'modules/draft'), { isPublished: true })),
    ).toEqual([]);
  });
});

describe('completions', () => {
  test('a chef creates their own', () =>
    expect(saveCompletion(getDatabase('chef'))).resolves.toBeUndefined());

  test('a chef cannot create another chef’s', () => expectDenied(saveCompletion(getDatabase('otherChef'))));

  test('a client cannot create one', () =>
    expectDenied(saveCompletion(getDatabase('client'), { id: 'client_published', chefId: 'client' })));

  test.each([
    ['a draft module', { id: 'chef_draft', moduleId: 'draft' }],
    ['a missing module', { id: 'chef_missing', moduleId: 'missing' }],
    ['an id that is not derived from the chef and module', { id: 'second' }],
    ['an unknown field', { score: 100 }],
  ])('refuses %s', (_description, overrides) => expectDenied(saveCompletion(getDatabase('chef'), overrides)));

  test('only the chef and staff list them', async () => {
    expect(await listAllowedActors((db) => getDocs(buildCompletionsQuery(db, 'chef')))).toEqual([
      'chef',
      'recruiter',
    ]);
  });

  test('nobody changes one', async () => {
    await saveDocuments({ 'completions/chef_published': COMPLETION });

    expect(await listAllowedActors((db) => saveCompletion(db, { completedAt: 2 }))).toEqual([]);
  });

  test('nobody deletes one', async () => {
    await saveDocuments({ 'completions/chef_published': COMPLETION });

    expect(await listAllowedActors((db) => deleteDoc(doc(db, 'completions/chef_published')))).toEqual([]);
  });
});
