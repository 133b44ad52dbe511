import type { Page } from 'playwright-core';

import type { Verification } from '../../../domain/chefs/chef-profile';
import { getCollection } from '../../../functions/src/core/firestore';
import {
  buildStateScenarios,
  createPressSteps,
  pressControl,
  type Scenario,
  type ScenarioServer,
} from '../scenario';

const fillField = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).fill(text);
const takePhoto = (page: Page) => pressControl(page, 'Take a photo with the camera');

async function failPhoto(page: Page, status: 'denied' | 'too_large') {
  await page.evaluate((failure) => {
    window.hotpass.gateways.photos.pickPhoto = () => Promise.resolve({ status: failure });
  }, status);
  await takePhoto(page);
}

const STEP_FILLERS: ((page: Page) => Promise<void>)[] = [
  async (page) => {
    await fillField(page, 'Full name', 'Sam Rivera');
    await fillField(page, 'Phone number', '07700 900456');
  },
  async (page) => {
    await page.getByRole('radio', { name: 'Sous chef' }).click();
    for (const name of ['French', 'Italian', 'Grill', 'Sauces'])
      await page.getByRole('checkbox', { name }).click();
  },
  (page) => fillField(page, 'Home postcode', 'E8 3PH'),
  async (page) => {
    await takePhoto(page);
    await page.getByText('Check that every word is readable').waitFor();
  },
  async (page) => {
    await fillField(page, 'Name on the account', 'S Rivera');
    await fillField(page, 'Sort code', '20-00-00');
    await fillField(page, 'Account number', '12345678');
  },
];

/** Completes the steps before `stepNumber`, then runs `prepareStep`, which by default fills that step in. */
function buildSetupScenario(
  name: string,
  stepNumber: number,
  prepareStep = STEP_FILLERS[stepNumber - 1],
): Scenario {
  return {
    name: `chefs-setup-${name}`,
    userId: 'new-chef',
    path: '/setup/chef',
    async prepare(page) {
      for (const fillStep of STEP_FILLERS.slice(0, stepNumber - 1)) {
        await fillStep(page);
        await pressControl(page, 'Continue');
      }
      await prepareStep?.(page);
    },
  };
}

/** Other scenarios show the pending chefs, so they return to the queue after the capture. */
async function emptyQueue(page: Page, { db, addRestoreStep }: ScenarioServer) {
  const pendingChefs = await getCollection(db, 'chefProfiles').where('verification', '==', 'pending').get();
  const setVerification = (verification: Verification) =>
    Promise.all(pendingChefs.docs.map(({ ref }) => ref.update({ verification })));
  addRestoreStep(() => setVerification('pending'));
  await setVerification('none');
  await page.getByText('Nobody’s waiting').waitFor();
}

const profile: Scenario = { name: 'chefs-profile', userId: 'amara', path: '/chef/profile' };
const details: Scenario = { name: 'chefs-edit-details', userId: 'amara', path: '/chef/edit/details' };
const certificate: Scenario = { name: 'chefs-certificate', userId: 'tomasz', path: '/chef/edit/certificate' };
const publicProfile: Scenario = { name: 'chefs-public', userId: 'priya', path: '/client/chef/tomasz' };
const queue: Scenario = { name: 'chefs-queue', userId: 'grace', path: '/staff/verify' };
const review: Scenario = { name: 'chefs-review', userId: 'grace', path: '/staff/verification/ifeoma' };

export const scenarios: Scenario[] = [
  buildSetupScenario('1-details', 1),
  buildSetupScenario('1-invalid', 1, createPressSteps('Continue')),
  buildSetupScenario('1-leave', 1, createPressSteps('Back')),
  { ...buildSetupScenario('2-experience', 2), height: 1050 },
  buildSetupScenario('2-invalid', 2, createPressSteps('Continue')),
  buildSetupScenario('2-new-skill', 2, createPressSteps('Add a skill')),
  buildSetupScenario('3-preferences', 3),
  buildSetupScenario('4-photo', 4),
  buildSetupScenario('4-missing', 4, createPressSteps('Continue')),
  buildSetupScenario('4-denied', 4, (page) => failPhoto(page, 'denied')),
  buildSetupScenario('4-too-large', 4, (page) => failPhoto(page, 'too_large')),
  buildSetupScenario('5-bank', 5),
  { ...buildSetupScenario('5-offline', 5), state: 'offline' },

  { ...profile, height: 1100 },
  ...buildStateScenarios(profile),
  { ...profile, name: 'chefs-profile-pending', userId: 'callum' },
  { ...profile, name: 'chefs-profile-rejected', userId: 'declan' },
  { ...profile, name: 'chefs-profile-long-name', userId: 'maximilian' },

  { ...details, name: 'chefs-edit-details-offline', state: 'offline' },
  {
    ...details,
    name: 'chefs-edit-details-confirm',
    async prepare(page) {
      await fillField(page, 'Full name', 'Amara Bello');
      await pressControl(page, 'Save');
    },
  },
  { name: 'chefs-edit-experience', userId: 'amara', path: '/chef/edit/experience' },
  { name: 'chefs-edit-bank', userId: 'amara', path: '/chef/edit/bank' },
  { name: 'chefs-edit-right-to-work', userId: 'amara', path: '/chef/edit/right-to-work' },
  { name: 'chefs-edit-certificate', userId: 'amara', path: '/chef/edit/certificate' },
  certificate,
  { ...certificate, name: 'chefs-certificate-remove', prepare: createPressSteps('Remove certificate') },

  { ...publicProfile, height: 1100 },
  ...buildStateScenarios(publicProfile),
  { ...publicProfile, name: 'chefs-public-new', path: '/client/chef/hannah' },
  { name: 'chefs-public-preview', userId: 'amara', path: '/chef/public-profile', height: 1100 },

  queue,
  ...buildStateScenarios(queue),
  { ...queue, name: 'chefs-queue-empty', isExclusive: true, prepare: emptyQueue },
  { ...review, height: 1600 },
  ...buildStateScenarios(review),
  {
    ...review,
    name: 'chefs-review-zoomed',
    path: '/staff/verification/bartholomew',
    prepare: createPressSteps('Zoom in'),
  },
  { ...review, name: 'chefs-review-approve', prepare: createPressSteps('Approve') },
  {
    ...review,
    name: 'chefs-review-reject',
    prepare: createPressSteps('Reject', 'Reject chef'),
  },
  { ...review, name: 'chefs-review-decided', path: '/staff/verification/declan' },
];
