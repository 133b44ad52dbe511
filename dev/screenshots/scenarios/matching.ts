import type { Page } from 'playwright-core';

import { buildStateScenarios, createPressSteps, pressControl, type Scenario } from '../scenario';

const jobs: Scenario = { name: 'jobs', userId: 'amara', path: '/chef/jobs' };
const jobDetail: Scenario = { name: 'job-detail', userId: 'amara', path: '/chef/job/job-urgent' };

const waitForButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).waitFor();
const showMatchesOnly = createPressSteps('Matches only');
const openPreferences = createPressSteps(/^What you’re looking for/);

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
  {
    ...jobs,
    name: 'jobs-filtered',
    prepare: createPressSteps(/^Sort by/, /^Nearest/, /^Rate/, /^Show jobs/, 'Later date', 'Done'),
  },
  { ...jobs, name: 'jobs-offline-filtered', state: 'offline', prepare: showMatchesOnly },
  { ...jobs, name: 'jobs-deletion-requested', userId: 'dmitri' },
  { ...jobs, name: 'jobs-sort-sheet', prepare: createPressSteps(/^Sort by/) },
  { ...jobs, name: 'jobs-rate-sheet', prepare: createPressSteps(/^Rate/) },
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
      await page.getByRole('checkbox', { name: 'Permanent' }).click();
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
  { ...jobDetail, name: 'job-detail-pending', userId: 'callum' },
  { ...jobDetail, name: 'job-detail-unavailable', path: '/chef/job/job-cancelled' },
];
