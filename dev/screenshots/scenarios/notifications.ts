import { buildNotification } from '../../../functions/src/notifications/add-notification';
import { saveDocuments } from '../../seed/writers';
import { buildStateScenarios, type Scenario } from '../scenario';

const notifications: Scenario = { name: 'notifications', userId: 'amara', path: '/notifications' };

const permissionScenarios = (['undetermined', 'denied'] as const).map((permission): Scenario => ({
  name: `notifications-permission-${permission}`,
  userId: 'amara',
  path: '/chef/profile',
  async prepare(page) {
    await page.evaluate((value) => (window.hotpass.gateways.push.permission = value), permission);
    await page.getByRole('button', { name: /^Notifications/ }).click();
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
