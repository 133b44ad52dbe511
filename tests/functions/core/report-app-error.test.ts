import * as logger from 'firebase-functions/logger';

import { reportAppErrorContract } from '../../../domain/core/error-report';
import { setUpTestServer } from '../../support/test-server';

jest.mock('firebase-functions/logger');

const server = setUpTestServer();
const REPORT = {
  source: 'render',
  name: 'TypeError',
  code: null,
  frames: ['JobCard:1:482113'],
  platform: 'ios',
  appVersion: '2.0.0',
};

const sendReport = (overrides) =>
  server.invokeCallable(reportAppErrorContract, null, { ...REPORT, ...overrides });

test('writes the report to the log', async () => {
  await sendReport();

  expect(logger.write).toHaveBeenLastCalledWith({
    severity: 'ERROR',
    message: 'App error: TypeError in render',
    report: REPORT,
  });
});

test('refuses free text', async () => {
  await expect(sendReport({ name: 'amara@example.com' })).rejects.toMatchObject({
    reason: 'invalid_request',
  });
});

test('refuses a 31st report from one IP address in an hour', async () => {
  for (let index = 0; index < 30; index += 1) await sendReport();

  await expect(sendReport()).rejects.toMatchObject({ reason: 'rate_limited' });
});
