import { buildNotification } from '../../../functions/src/notifications/add-notification';
import { saveDocuments } from '../../seed/writers/document-writers';
import { buildStateScenarios, type Scenario } from '../scenario';

const notifications: Scenario = { name: 'notifications', userId: 'amara', path: '/notifications' };

const permissionScenarios = (['undetermined', 'denied'] as const).map((permission): Scenario => ({
  ...notifications,
  name: `notifications-permission-${permission}`,
  async prepare(page) {
    await page.evaluate((value) => (window.hotpass.gateways.push.permission = value), permission);
    // The app reads the permission again when `AppState` changes.
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
    await page.getByRole('button', { name: /^(Turn on alerts|Open phone settings)$/ }).waitFor();
  },
}));

export const scenarios: Scenario[] = [
  notifications,
  ...buildStateScenarios(notifications),
  ...permissionScenarios,
  { ...notifications, name: 'notifications-empty', userId: 'hannah' },
  {
    name: 'notifications-banner',
    isExclusive: true,
    userId: 'leila',
    path: '/chef/jobs',
    async prepare(page, server) {
      const alert = buildNotification(
        {
          id: 'banner',
          userId: 'leila',
          type: 'urgent_job_alert',
          title: 'Urgent: Chef de partie, £19.50 an hour',
          body: 'The Copper Larder · 17:00–23:30',
          payload: { screen: 'jobs' },
          subjectUserId: null,
        },
        server.now,
      );
      await saveDocuments(server, 'notifications', [alert]);
      await page.getByText(alert.title).waitFor();
    },
  },
];
