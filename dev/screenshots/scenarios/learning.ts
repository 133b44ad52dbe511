import { buildStateScenarios, type Scenario } from '../scenario';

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
  { ...learning, name: 'learning-finished', userId: 'tomasz' },
  unreadModule,
  { ...unreadModule, name: 'learning-module-offline', state: 'offline' },
  { ...unreadModule, name: 'learning-module-complete', path: '/chef/module/allergens' },
  { ...unreadModule, name: 'learning-module-unpublished', path: '/chef/module/costing' },
  staffModules,
  ...buildStateScenarios(staffModules),
  newModule,
  {
    ...newModule,
    name: 'learning-new-errors',
    prepare: (page) => page.getByRole('button', { name: 'Save draft' }).click(),
  },
  editModule,
  {
    ...editModule,
    name: 'learning-edit-preview',
    prepare: (page) => page.getByRole('tab', { name: 'Preview' }).click(),
  },
];
