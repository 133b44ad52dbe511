import type { Page } from 'playwright-core';

import { SINGLE_TAP } from '../../stack/browser';
import { buildStateScenarios, createPressSteps, pressControl, type Scenario } from '../scenario';

const jobs: Scenario = { name: 'jobs', userId: 'amara', path: '/chef/jobs' };
const jobDetail: Scenario = { name: 'job-detail', userId: 'jobs-busy', path: '/chef/job/job-urgent' };
const busyJobs: Scenario = { ...jobs, userId: 'jobs-busy' };

const waitForButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).waitFor();
const showMatchesOnly = createPressSteps('Matches');
const openPreferences = createPressSteps(/^What you’re looking for/);
const toggleOption = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name }).click(SINGLE_TAP);

async function selectDays(page: Page, dayOffsets: number[]): Promise<void> {
  const cells = page.getByRole('group', { name: 'Dates' }).getByRole('checkbox');
  // The first cell is "Any day".
  for (const dayOffset of dayOffsets) await cells.nth(dayOffset + 1).click(SINGLE_TAP);
}

async function draftFreeEvenings(page: Page): Promise<void> {
  await selectDays(page, [2, 3, 4]);
  await toggleOption(page, 'I’m free');
  await pressControl(page, 'Filters');
  for (const name of [/^Evening/, 'CDP', 'Sous']) await toggleOption(page, name);
  await waitForButton(page, /^Show \d+ job/);
}

export const scenarios: Scenario[] = [
  jobs,
  ...buildStateScenarios(jobs),
  { ...jobs, name: 'jobs-pending', userId: 'callum' },
  { ...jobs, name: 'jobs-rejected', userId: 'jobs-rejected' },
  {
    ...jobs,
    name: 'jobs-scrolled',
    async prepare(page) {
      await page.getByText('Matched').first().hover();
      await page.mouse.wheel(0, 900);
    },
  },
  { ...busyJobs, name: 'jobs-clashes', height: 1500, prepare: (page) => selectDays(page, [2, 5]) },
  { ...busyJobs, name: 'jobs-filters-sheet', prepare: draftFreeEvenings },
  {
    ...busyJobs,
    name: 'jobs-free-evenings',
    prepare: (page) => draftFreeEvenings(page).then(() => pressControl(page, /^Show \d+ job/)),
  },
  {
    ...jobs,
    name: 'jobs-filters-invalid',
    async prepare(page) {
      await pressControl(page, 'Filters');
      await page.getByLabel('Rate from', { exact: true }).fill('9');
      await pressControl(page, 'Show jobs');
    },
  },
  {
    ...jobs,
    name: 'jobs-permanent',
    height: 1500,
    async prepare(page) {
      await pressControl(page, 'Filters');
      await toggleOption(page, 'Permanent');
      await pressControl(page, /^Show \d+ job/);
    },
  },
  { ...jobs, name: 'jobs-later-date', prepare: createPressSteps('Later date', 'Done') },
  {
    ...jobs,
    name: 'jobs-no-matches',
    userId: 'jobs-high-rate',
    prepare: (page) => waitForButton(page, /^Lower my minimum/),
  },
  {
    ...jobs,
    name: 'jobs-offline-empty',
    userId: 'jobs-high-rate',
    state: 'offline',
    prepare: showMatchesOnly,
  },
  { ...jobs, name: 'jobs-offline-filtered', state: 'offline', prepare: showMatchesOnly },
  { ...jobs, name: 'jobs-deletion-requested', userId: 'dmitri' },
  {
    ...jobs,
    name: 'jobs-empty-radius',
    userId: 'hannah',
    prepare: (page) => showMatchesOnly(page).then(() => waitForButton(page, 'Widen to 25 km')),
  },
  {
    ...jobs,
    name: 'jobs-empty-rate',
    userId: 'jobs-high-rate',
    prepare: (page) => showMatchesOnly(page).then(() => waitForButton(page, /^Lower my minimum/)),
  },
  {
    ...jobs,
    name: 'jobs-empty-filter',
    async prepare(page) {
      await showMatchesOnly(page);
      await pressControl(page, 'Filters');
      await toggleOption(page, 'Permanent');
      await pressControl(page, 'Save – no jobs fit');
      await waitForButton(page, 'Remove that filter');
    },
  },
  { ...jobs, name: 'jobs-empty-nothing', userId: 'jobs-remote' },
  {
    ...jobs,
    name: 'jobs-preferences',
    prepare: (page) => openPreferences(page).then(() => waitForButton(page, /^Save and show/)),
  },
  {
    ...jobs,
    name: 'jobs-preferences-invalid',
    async prepare(page) {
      await openPreferences(page);
      await page.getByLabel('Home postcode').fill('E8');
      await page.getByLabel('Minimum rate', { exact: true }).fill('9');
      await page.getByRole('dialog').getByRole('checkbox', { name: 'Temp' }).click();
      await pressControl(page, 'Save');
    },
  },
  jobDetail,
  ...buildStateScenarios(jobDetail),
  { ...jobDetail, name: 'job-detail-long-term', path: '/chef/job/job-long-term', height: 1100 },
  { ...jobDetail, name: 'job-detail-permanent', path: '/chef/job/job-permanent' },
  { ...jobDetail, name: 'job-detail-no-match', userId: 'hannah', path: '/chef/job/job-permanent' },
  { ...jobDetail, name: 'job-detail-clash', path: '/chef/job/job-clash' },
  { ...jobDetail, name: 'job-detail-day-off', path: '/chef/job/job-day-off' },
  { ...jobDetail, name: 'job-detail-invited', path: '/chef/job/job-invited' },
  { ...jobDetail, name: 'job-detail-hired', path: '/chef/job/job-held' },
  { ...jobDetail, name: 'job-detail-start-now', path: '/chef/job/job-start-now' },
  { ...jobDetail, name: 'job-detail-suspended', userId: 'viktor' },
  {
    ...jobDetail,
    name: 'job-detail-blocked',
    isExclusive: true,
    async prepare(page, { db, addRestoreStep }) {
      const profileReference = db.doc('chefProfiles/jobs-busy');
      addRestoreStep(() => profileReference.update({ blockedClientIds: [] }));
      await profileReference.update({ blockedClientIds: ['london-client-0'] });
      await waitForButton(page, 'See other jobs');
    },
  },
  { ...jobDetail, name: 'job-detail-pending', userId: 'callum' },
  { ...jobDetail, name: 'job-detail-unavailable', path: '/chef/job/job-cancelled' },
];
