import { createFunctions } from '../functions/src/create-functions';
import { listDeploySteps } from './deploy-steps';

const listFunctionBatches = () =>
  listDeploySteps()
    .slice(1)
    .map((step) => step.split(','));

test('deploys the rules and indexes first', () => {
  expect(listDeploySteps()[0]).toBe('firestore');
});

test('deploys every exported function once', () => {
  const exportedTargets = Object.keys(createFunctions({})).map((name) => `functions:${name}`);

  expect(listFunctionBatches().flat().sort()).toEqual(exportedTargets.sort());
});

test('deploys at most 8 functions in a step', () => {
  expect(Math.max(...listFunctionBatches().map((batch) => batch.length))).toBe(8);
});
