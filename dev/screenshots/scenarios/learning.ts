import type { Page } from 'playwright-core';

import { getCollection, listData } from '../../../functions/src/core/firestore';
import { saveDocuments } from '../../seed/writers/document-writers';
import { buildStateScenarios, type Scenario, type ScenarioServer } from '../scenario';

/** Other scenarios show the modules, so they are restored after the capture. */
async function deleteModules(page: Page, server: ScenarioServer) {
  const snapshot = await getCollection(server.db, 'modules').get();
  server.addRestoreStep(() => saveDocuments(server, 'modules', listData(snapshot)));
  await Promise.all(snapshot.docs.map(({ ref }) => ref.delete()));
  await page.getByText('No modules yet').waitFor();
}

const learning: Scenario = { name: 'learning', userId: 'amara', path: '/chef/learning' };
const unreadModule: Scenario = {
  name: 'learning-module',
  userId: 'amara',
  path: '/chef/module/kitchen-safety',
};
const staffModules: Scenario = { name: 'learning-staff', userId: 'grace', path: '/staff/modules' };
const newModule: Scenario = { name: 'learning-new', userId: 'grace', path: '/staff/module/new' };
const editModule: Scenario = { name: 'learning-edit', userId: 'grace', path: '/staff/module/costing' };

export const scenarios: Scenario[] = [
  learning,
  ...buildStateScenarios(learning),
  { ...learning, name: 'learning-empty', isExclusive: true, prepare: deleteModules },
  { ...learning, name: 'learning-finished', userId: 'tomasz' },
  unreadModule,
  { ...unreadModule, name: 'learning-module-offline', state: 'offline' },
  { ...unreadModule, name: 'learning-module-complete', path: '/chef/module/allergens' },
  { ...unreadModule, name: 'learning-module-unpublished', path: '/chef/module/costing' },
  staffModules,
  ...buildStateScenarios(staffModules),
  { ...staffModules, name: 'learning-staff-empty', isExclusive: true, prepare: deleteModules },
  newModule,
  {
    ...newModule,
    name: 'learning-new-errors',
    prepare: (page) => page.getByRole('button', { name: 'Save draft' }).click(),
  },
  editModule,
  {
    ...editModule,
    name: 'learning-retire',
    prepare: (page) => page.getByRole('button', { name: 'Retire module' }).click(),
  },
  {
    ...editModule,
    name: 'learning-edit-preview',
    prepare: (page) => page.getByRole('tab', { name: 'Preview' }).click(),
  },
];
