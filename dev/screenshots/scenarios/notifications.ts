import { buildStateScenarios, type Scenario } from '../scenario';

const notifications: Scenario = { name: 'notifications', userId: 'amara', path: '/notifications' };

export const scenarios: Scenario[] = [
  notifications,
  ...buildStateScenarios(notifications),
  { ...notifications, name: 'notifications-empty', userId: 'hannah' },
];
