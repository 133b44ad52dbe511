import { buildStateScenarios, createPressSteps, pressControl, type Scenario } from '../scenario';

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
  { ...settings, name: 'settings-sign-out', prepare: createPressSteps('Sign out') },
  { name: 'settings-data', userId: 'amara', path: '/your-data', height: 1400 },
  deleteAccount,
  {
    ...deleteAccount,
    name: 'settings-delete-confirm',
    prepare: createPressSteps('Ask to delete my account'),
  },
  { ...deleteAccount, name: 'settings-delete-requested', userId: 'beatrice', height: 1000 },
  { name: 'team-more', userId: 'grace', path: '/staff/more' },
  team,
  ...buildStateScenarios(team),
  { ...team, name: 'team-remove', prepare: createPressSteps('Remove noor@example.com') },
  {
    ...team,
    name: 'team-add-refused',
    async prepare(page) {
      await pressControl(page, 'Add a recruiter');
      await page.getByLabel('Work email').fill('amara@example.com');
      await pressControl(page, 'Give staff access');
      await page.getByText('That email already has').waitFor();
    },
  },
  deletions,
  ...buildStateScenarios(deletions),
  readyDeletion,
  { ...readyDeletion, name: 'deletions-confirm', prepare: createPressSteps('Delete account') },
  { ...readyDeletion, name: 'deletions-withdrawn', path: '/staff/deletion/amara' },
  { ...readyDeletion, name: 'deletions-completed', path: '/staff/deletion/deleted-user' },
  { ...readyDeletion, name: 'deletions-blocked', path: '/staff/deletion/dmitri' },
  { ...readyDeletion, name: 'deletions-unfinished', path: '/staff/deletion/kwame' },
  {
    ...deletions,
    name: 'deletions-empty',
    isExclusive: true,
    async prepare(page, { db, addRestoreStep }) {
      const requests = await db.collection('users').where('deletionRequestedAt', '>', 0).get();
      addRestoreStep(() => Promise.all(requests.docs.map((user) => user.ref.set(user.data()))));
      await Promise.all(requests.docs.map(({ ref }) => ref.update({ deletionRequestedAt: null })));
      await page.getByText('No deletion requests').waitFor();
    },
  },
];
