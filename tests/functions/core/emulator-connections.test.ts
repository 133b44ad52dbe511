import { DEV_PROJECT_ID, getPortOffset, getPorts, LOOPBACK_HOST } from '../../../dev/environment';
import { FUNCTIONS_REGION } from '../../../domain/core/region';

test('an emulated function closes its connection, so that no request reaches the previous function', async () => {
  const origin = `http://${LOOPBACK_HOST}:${getPorts(getPortOffset()).functions}`;

  const response = await fetch(`${origin}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/getDevClockOffset`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  });

  expect(response.status).toBe(200);
  expect(response.headers.get('Connection')).toBe('close');
});
