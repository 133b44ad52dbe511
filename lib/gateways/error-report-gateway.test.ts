import { createErrorReportGateway } from './error-report-gateway';

let sendReport;
let gateway;

beforeEach(() => {
  sendReport = jest.fn(async () => {});
  gateway = createErrorReportGateway(sendReport, { platform: 'ios', appVersion: '2.0.0' });
});

test('sends the name, code and frames of an error, and not its message or file paths', () => {
  const message = 'No chef amara@example.com';
  const stack = `TypeError: ${message}\n    at saveEvent (address at /var/mobile/8F2A/main.jsbundle:1:482113)`;

  gateway.report({ name: 'TypeError', code: 'storage/full', message, stack }, 'clock_queue');

  expect(sendReport.mock.calls).toEqual([
    [
      {
        source: 'clock_queue',
        name: 'TypeError',
        code: 'storage/full',
        frames: ['saveEvent:1:482113'],
        platform: 'ios',
        appVersion: '2.0.0',
      },
    ],
  ]);
});

test('sends nothing of a thrown string', () => {
  gateway.report('amara@example.com', 'render');

  expect(sendReport.mock.calls).toMatchObject([[{ name: 'Unknown', code: null, frames: [] }]]);
});

test('sends a repeated error once', () => {
  gateway.report({ name: 'TypeError' }, 'render');

  gateway.report({ name: 'TypeError' }, 'render');

  expect(sendReport).toHaveBeenCalledTimes(1);
});

test('sends at most ten errors', () => {
  for (let index = 0; index < 50; index += 1) gateway.report({ name: `Error${index}` }, 'render');

  expect(sendReport).toHaveBeenCalledTimes(10);
});

test('sends an error again after its report failed', async () => {
  sendReport.mockRejectedValueOnce(new Error('offline'));
  gateway.report({ name: 'TypeError' }, 'render');
  await Promise.allSettled([sendReport.mock.results[0].value]);

  gateway.report({ name: 'TypeError' }, 'render');

  expect(sendReport).toHaveBeenCalledTimes(2);
});
