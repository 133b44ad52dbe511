import { addEventListener, refresh } from '@react-native-community/netinfo';
import { enableNetwork } from 'firebase/firestore';
import { AppState } from 'react-native';

import { createNetInfoGateway } from '../../../lib/gateways/netinfo-gateway';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
  refresh: jest.fn(),
}));
jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }));

beforeEach(() => {
  jest.clearAllMocks();
  createNetInfoGateway({}).subscribe(() => {});
});

async function reportConnection(isConnected) {
  const [listener] = addEventListener.mock.lastCall;
  await listener({ isConnected });
}

test('reconnects Firestore when the network returns', async () => {
  await reportConnection(false);

  await reportConnection(true);

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});

test('leaves Firestore connected while the network stays up', async () => {
  await reportConnection(true);

  expect(enableNetwork).not.toHaveBeenCalled();
});

test('reads the network state again when the app returns to the foreground', () => {
  const [, listener] = AppState.addEventListener.mock.lastCall;

  listener('active');

  expect(refresh).toHaveBeenCalledTimes(1);
});
