import { buildStateScenarios, type Scenario } from '../scenario';

const queue: Scenario = { name: 'interviews', userId: 'grace', path: '/staff/interviews' };
const log: Scenario = { name: 'interviews-log', userId: 'grace', path: '/staff/interview/hiring-urgent_maximilian' };

export const scenarios: Scenario[] = [
  queue,
  ...buildStateScenarios(queue),
  {
    ...queue,
    name: 'interviews-interviewed',
    prepare: (page) => page.getByRole('tab', { name: 'Interviewed' }).click(),
  },
  log,
  ...buildStateScenarios(log),
  {
    ...log,
    name: 'interviews-log-invalid',
    prepare: (page) => page.getByRole('button', { name: 'Save interview' }).click(),
  },
  { ...log, name: 'interviews-log-shortlisted', path: '/staff/interview/hiring-urgent_tomasz', height: 1000 },
  { ...log, name: 'interviews-log-closed', path: '/staff/interview/hiring-filled_leila' },
];
