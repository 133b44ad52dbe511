import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { setTimeout as waitForTimeout } from 'node:timers/promises';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, cleanup, configure, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel, terminate } from 'firebase/firestore';

import { connectToEmulators, signInAsUser } from '../../dev/emulator-connection';
import { DEV_PROJECT_ID } from '../../dev/environment';
import { getDevTime, setDevTime } from '../../dev/functions/dev-time';
import { waitForTriggers } from '../../dev/functions/trigger-queue';
import { registerTriggers, resetFirestore } from '../../dev/stack/emulator-api';
import { createStandInGateways } from '../../dev/stand-ins/stand-in-gateways';
import { GatewaysContext } from '../../lib/gateways/context';
import { useSessionStore } from '../../stores/session-store';
import { hideToast } from '../../stores/toast-store';
import { flushListenerChanges, flushListenersBeforeWrites } from './listener-changes';
import { clearTimeoutsAfterAll } from './pending-timeouts';
import { resetStores } from './reset-stores';
import { DEFAULT_NOW, setUpTestServer } from './test-server';

configure({ asyncUtilTimeout: 20_000 });
setLogLevel('silent');

// With an empty Jest cache, transforming the app takes minutes. At module level, no test timeout applies.
for (const fileName of readdirSync('app', { recursive: true })) {
  if (fileName.endsWith('.tsx')) jest.requireActual(`../../app/${fileName}`);
}

/**
 * Returns `server`, a test server on the project that the Functions emulator serves, `renderApp`, which
 * renders the real routes against it, and `setTime`. Each test starts at `startTime` in the app, `server`
 * and the emulated functions. Firestore triggers run only with `hasTriggers`.
 */
export function setUpTestApp({
  hasTriggers = false,
  isClearedBeforeEach = true,
  startTime = DEFAULT_NOW,
} = {}) {
  const server = setUpTestServer({
    projectId: DEV_PROJECT_ID,
    isClearedBeforeEach,
    getStartTime: () => startTime,
    usesAuth: true,
  });
  clearTimeoutsAfterAll();
  let activeGateways = null;
  flushListenersBeforeWrites(server.db, () => activeGateways?.db);

  async function stopApp() {
    cleanup();
    hideToast();
    if (!activeGateways) return;
    // The emulator keeps the listeners of a closed stream, and evaluates them again at every later write.
    await flushListenerChanges(activeGateways.db);
    await terminate(activeGateways.db);
    await deleteApp(activeGateways.auth.app);
    activeGateways = null;
  }

  /**
   * Starts the app at `path`, signed in as `user`, and returns its stand-in gateways. `configureGateways`
   * changes them first. A second call in one test is a restart: AsyncStorage keeps its content.
   */
  async function renderApp({ user = null, path = '/', configureGateways = () => {} } = {}) {
    await stopApp();
    // A notification from the setup's triggers would otherwise arrive as a banner, at any time in the test.
    if (hasTriggers) await waitForTriggers(server.db);
    const gateways = createStandInGateways(
      connectToEmulators({ persistence: inMemoryPersistence, appName: randomUUID() }),
      getDevTime,
    );
    activeGateways = gateways;
    if (user) await signInAsUser(gateways.auth, user.id);
    useSessionStore.setState({ user: user && (await server.getDocument('users', user.id)) });
    await configureGateways(gateways);
    renderRouter('./app', {
      initialUrl: path,
      // The navigator and FlashList call these on the ref of a `View`.
      createNodeMock: () => ({ measure() {}, setNativeProps() {} }),
      wrapper: ({ children }) => <GatewaysContext value={gateways}>{children}</GatewaysContext>,
    });
    jest.useRealTimers();
    await waitFor(() => expect(screen.queryAllByRole('button').length).toBeGreaterThan(0));
    return gateways;
  }

  /** Sets the time of the app, `server` and the functions. Call it before `renderApp`: `useNow` caches the time. */
  function setTime(instant) {
    server.now = instant;
    setDevTime(instant);
  }

  beforeAll(async () => {
    setTime(startTime);
    // A test that goes offline leaves its listeners in the emulator, where each one slows every later write.
    await resetFirestore();
    if (hasTriggers) await registerTriggers();
  });

  beforeEach(() => {
    setTime(startTime);
    // The emulators push updates at any time, so no `act` scope can contain them. Tests wait with `findBy`.
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  });

  afterEach(async () => {
    await stopApp();
    // A pending trigger would run on the next test's data, or lose its transaction in a reset and block callables.
    if (hasTriggers) await waitForTriggers(server.db);
    resetStores();
    await AsyncStorage.clear();
  });

  return { server, renderApp, setTime };
}

/** A render can remove, disable or duplicate an element while `findBy` resolves, so the event follows a synchronous query. */
async function fireWhenPresent(findElement, queryElements, fireOnElement) {
  // Firestore delivers the snapshots that it has already received through zero timeouts.
  await waitForTimeout(0);
  const elements = queryElements();
  if (elements.length === 1) return act(async () => fireOnElement(elements[0]));
  await findElement();
  return fireWhenPresent(findElement, queryElements, fireOnElement);
}

/** Waits for the control to be enabled, then presses it. */
export function press(name, role = 'button') {
  const options = { name, disabled: false };
  return fireWhenPresent(
    () => screen.findByRole(role, options),
    () => screen.queryAllByRole(role, options),
    fireEvent.press,
  );
}

export function typeText(label, text) {
  return fireWhenPresent(
    () => screen.findByLabelText(label),
    () => screen.queryAllByLabelText(label),
    (input) => fireEvent.changeText(input, text),
  );
}

export async function pickTime(label, time) {
  const [hour, minute] = time.split(':');
  await press(new RegExp(`^${label},`));
  await press(`Hour ${hour}`, 'radio');
  await press(`Minute ${minute}`, 'radio');
  await press('Done');
}

export function setOnline(gateways, isOnline) {
  return act(() => gateways.connectivity.setOnline(isOnline));
}
