/** Test doubles for third-party native modules, as their own docs advise. Project modules are never mocked. */

// Firestore sends transactions through XMLHttpRequest, which a phone has and Node does not.
globalThis.XMLHttpRequest = require('xhr2');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// FlashList renders rows from measured sizes, which the test renderer does not have.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureViewport,
    measureFirstChildLayout: measureViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

// The real exports, memoized: each is a getter that calls `require`, which Jest resolves again at every access.
jest.mock('react-native', () => {
  const values = Object.create(null);
  return new Proxy(jest.requireActual('react-native'), {
    get: (exports, name) => (values[name] ??= exports[name]),
  });
});

// The preset wraps each in a class component, which every render and query would have to visit.
jest.mock('react-native/Libraries/Components/View/View', () => ({ __esModule: true, default: 'View' }));
jest.mock('react-native/Libraries/Text/Text', () => ({ __esModule: true, default: 'Text' }));

// The preset mocks each native shape with six `jest.fn` methods, and every icon has several shapes.
jest.mock('react-native-svg', () => {
  const shapeNames = ['Svg', 'Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
  return { __esModule: true, default: 'Svg', ...Object.fromEntries(shapeNames.map((name) => [name, name])) };
});

// The preset's `jest.fn(Date.now)` would record each of React's calls, which are several for every component.
performance.now = Date.now;
