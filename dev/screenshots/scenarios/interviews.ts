import type { Page } from 'playwright-core';

import { PENDING_APPLICATION_STATUSES } from '../../../domain/hiring/application';
import { getCollection, listData, requireData } from '../../../functions/src/core/firestore';
import { saveDocuments } from '../../seed/writers/document-writers';
import { buildStateScenarios, type Scenario, type ScenarioServer } from '../scenario';

const queue: Scenario = { name: 'interviews', userId: 'grace', path: '/staff/interviews' };
const log: Scenario = {
  name: 'interviews-log',
  userId: 'grace',
  path: '/staff/interview/hiring-urgent_maximilian',
};

/** Deletes the pending applications, and restores them after the capture. */
async function clearQueue(page: Page, server: ScenarioServer): Promise<void> {
  const snapshot = await getCollection(server.db, 'applications')
    .where('status', 'in', PENDING_APPLICATION_STATUSES)
    .get();
  server.addRestoreStep(() => saveDocuments(server, 'applications', listData(snapshot)));
  await Promise.all(snapshot.docs.map(({ ref }) => ref.delete()));
  await page.getByText('Nobody to call').waitFor();
}

export const scenarios: Scenario[] = [
  queue,
  ...buildStateScenarios(queue),
  {
    ...queue,
    name: 'interviews-interviewed',
    prepare: (page) => page.getByRole('tab', { name: 'Interviewed' }).click(),
  },
  { ...queue, name: 'interviews-empty', isExclusive: true, prepare: clearQueue },
  {
    ...queue,
    name: 'interviews-interviewed-empty',
    isExclusive: true,
    async prepare(page, server) {
      await clearQueue(page, server);
      await page.getByRole('tab', { name: 'Interviewed' }).click();
    },
  },
  log,
  {
    ...log,
    name: 'interviews-log-unsaved-note',
    isExclusive: true,
    async prepare(page, { db, addRestoreStep }) {
      await page.getByLabel('Interview note', { exact: true }).fill('Five years on grill.');
      const reference = getCollection(db, 'applications').doc('hiring-urgent_maximilian');
      const application = requireData(await reference.get());
      addRestoreStep(() => reference.set(application));
      await reference.update({ status: 'hired' });
      await page.getByText('This chef has been hired').waitFor();
    },
  },
  ...buildStateScenarios(log),
  {
    ...log,
    name: 'interviews-log-invalid',
    prepare: (page) => page.getByRole('button', { name: 'Save interview' }).click(),
  },
  { ...log, name: 'interviews-log-shortlisted', path: '/staff/interview/hiring-urgent_tomasz', height: 1000 },
  { ...log, name: 'interviews-log-closed', path: '/staff/interview/hiring-filled_leila' },
];
