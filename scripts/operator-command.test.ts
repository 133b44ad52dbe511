import { runOnProject } from './operator-command';

afterEach(() => delete process.env.GOOGLE_CLOUD_QUOTA_PROJECT);

test('sets the quota project for the Admin SDK', async () => {
  delete process.env.GOOGLE_CLOUD_QUOTA_PROJECT;

  await runOnProject('demo-operator', async () => {});

  expect(process.env.GOOGLE_CLOUD_QUOTA_PROJECT).toBe('demo-operator');
});
