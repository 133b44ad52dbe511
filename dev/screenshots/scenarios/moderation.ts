import type { Page } from 'playwright-core';

import { getCollection } from '../../../functions/src/core/firestore';
import {
  buildStateScenarios,
  createPressSteps,
  pressControl,
  type Scenario,
  type ScenarioServer,
} from '../scenario';

const thread = { userId: 'odile', path: '/thread/stag-carvery_odile' };
const queue = { userId: 'grace', path: '/staff/support' };
const blocks: Scenario = { name: 'moderation-blocks', userId: 'marcus', path: '/blocked' };
const OPEN_MESSAGE_REPORT = ['More options', /^Report a message/, /^Report “Do it/];
const OPEN_QUEUED_MESSAGE = [/^Reports/, /never work in York/];

/** Closes every open report, and restores the reports after the capture. */
async function clearQueue(page: Page, { db, addRestoreStep }: ScenarioServer): Promise<void> {
  const { docs } = await getCollection(db, 'reports').where('status', '==', 'open').get();
  addRestoreStep(() => Promise.all(docs.map(({ ref }) => ref.update({ status: 'open' }))));
  await Promise.all(docs.map(({ ref }) => ref.update({ status: 'dismissed' })));
  await pressControl(page, /^Reports/);
  await page.getByText('No open reports').waitFor();
}

async function openReportOfSuspendedAuthor(page: Page, { db, now, addRestoreStep }: ScenarioServer) {
  const author = getCollection(db, 'users').doc('desmond');
  addRestoreStep(() => author.update({ suspension: null }));
  await author.update({ suspension: { reason: 'Threats', suspendedAt: now } });
  await createPressSteps(...OPEN_QUEUED_MESSAGE)(page);
  await page.getByText('Close as suspended').waitFor();
}

export const scenarios: Scenario[] = [
  { ...thread, name: 'moderation-menu', prepare: createPressSteps('More options') },
  {
    ...thread,
    name: 'moderation-choose-message',
    prepare: createPressSteps('More options', /^Report a message/),
  },
  {
    ...thread,
    name: 'moderation-report-form',
    prepare: createPressSteps(...OPEN_MESSAGE_REPORT, 'Abuse or harassment'),
  },
  {
    ...thread,
    name: 'moderation-report-invalid',
    prepare: createPressSteps(...OPEN_MESSAGE_REPORT, 'Send report'),
  },
  { ...thread, name: 'moderation-block-confirm', prepare: createPressSteps('More options', /^Block/) },
  {
    name: 'moderation-job-menu',
    userId: 'odile',
    path: '/chef/job/stag-carvery',
    prepare: createPressSteps('More options'),
  },
  { name: 'moderation-reviews', userId: 'priya', path: '/client/chef/odile' },
  { name: 'moderation-thread-blocker', userId: 'marcus', path: '/thread/stag-wedding_marcus' },
  { name: 'moderation-thread-blocked', userId: 'desmond', path: '/thread/stag-wedding_marcus' },
  blocks,
  ...buildStateScenarios(blocks),
  { ...blocks, name: 'moderation-blocks-empty', userId: 'priya' },
  { ...blocks, name: 'moderation-unblock-confirm', prepare: createPressSteps(/^Unblock/) },
  { ...queue, name: 'moderation-queue', prepare: createPressSteps(/^Reports/) },
  { ...queue, name: 'moderation-queue-empty', isExclusive: true, prepare: clearQueue },
  {
    ...queue,
    name: 'moderation-report-message',
    height: 1100,
    prepare: createPressSteps(...OPEN_QUEUED_MESSAGE),
  },
  { ...queue, name: 'moderation-report-job', prepare: createPressSteps(/^Reports/, /cash in hand/) },
  { ...queue, name: 'moderation-report-review', prepare: createPressSteps(/^Reports/, /deep clean/) },
  { ...queue, name: 'moderation-report-person', prepare: createPressSteps(/^Reports/, /stopped answering/) },
  {
    ...queue,
    name: 'moderation-remove-confirm',
    prepare: createPressSteps(...OPEN_QUEUED_MESSAGE, 'Remove message'),
  },
  { ...queue, name: 'moderation-report-suspended', isExclusive: true, prepare: openReportOfSuspendedAuthor },
  {
    name: 'moderation-report-closed',
    userId: 'grace',
    path: '/staff/person/desmond',
    prepare: createPressSteps(/Content removed/),
  },
  { name: 'moderation-report-deleted', userId: 'grace', path: '/staff/report/deleted' },
];
