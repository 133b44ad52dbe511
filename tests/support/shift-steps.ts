import { waitFor } from '@testing-library/react-native';

import { press } from './test-app';

export async function clockOut() {
  await press('Clock out');
  await press('Yes, clock out');
}

/** Waits until the server's copy of `shift` has `expectedFields`. */
export function waitForShift(server, shift, expectedFields) {
  return waitFor(async () =>
    expect(await server.getDocument('shifts', shift.id)).toMatchObject(expectedFields),
  );
}
