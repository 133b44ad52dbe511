import type { Page } from 'playwright-core';

import { buildStateScenarios, type Scenario } from '../scenario';

const createButtonPress = (name: string) => (page: Page) =>
  page.getByRole('button', { name, exact: true }).click();

const settings: Scenario = { name: 'settings', userId: 'amara', path: '/settings' };
const deleteAccount: Scenario = { name: 'settings-delete', userId: 'hannah', path: '/delete-account' };
const team: Scenario = { name: 'team', userId: 'grace', path: '/staff/team' };
const deletions: Scenario = { name: 'deletions', userId: 'grace', path: '/staff/deletions' };
const readyDeletion: Scenario = { name: 'deletions-ready', userId: 'grace', path: '/staff/deletion/isla' };

export const scenarios: Scenario[] = [
  settings,
  { ...settings, name: 'settings-offline', state: 'offline' },
  { ...settings, name: 'settings-staff', userId: 'grace' },
  { ...settings, name: 'settings-deletion-requested', userId: 'dmitri' },
  { ...settings, name: 'settings-sign-out', prepare: createButtonPress('Sign out') },
  { name: 'settings-data', userId: 'amara', path: '/your-data', height: 1040 },
  deleteAccount,
  {
    ...deleteAccount,
    name: 'settings-delete-confirm',
    prepare: createButtonPress('Ask to delete my account'),
  },
  { ...deleteAccount, name: 'settings-delete-requested', userId: 'beatrice', height: 1000 },
  { name: 'team-more', userId: 'grace', path: '/staff/more' },
  team,
  ...buildStateScenarios(team),
  { ...team, name: 'team-remove', prepare: createButtonPress('Remove noor@example.com') },
  {
    ...team,
    name: 'team-add-refused',
    async prepare(page) {
      await page.getByRole('button', { name: 'Add a recruiter' }).click();
      await page.getByLabel('Work email').fill('amara@example.com');
      await page.getByRole('button', { name: 'Give staff access' }).click();
      await page.getByText('That email already has').waitFor();
    },
  },
  deletions,
  ...buildStateScenarios(deletions),
  readyDeletion,
  { ...readyDeletion, name: 'deletions-confirm', prepare: createButtonPress('Delete account') },
  { ...readyDeletion, name: 'deletions-blocked', path: '/staff/deletion/dmitri' },
  { ...readyDeletion, name: 'deletions-unfinished', path: '/staff/deletion/kwame' },
  {
    ...deletions,
    name: 'deletions-empty',
    // It withdraws the seeded requests, so it follows every scenario that shows one.
    async prepare(page, { db }) {
      const requests = await db.collection('users').where('deletionRequestedAt', '>', 0).get();
      await Promise.all(requests.docs.map(({ ref }) => ref.update({ deletionRequestedAt: null })));
      await page.getByText('No deletion requests').waitFor();
    },
  },
];
