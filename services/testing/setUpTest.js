import { configure } from '@testing-library/react-native';
import { AppState, PermissionsAndroid } from 'react-native';
import { runCleanups } from './cleanups';
import { network, phoneFetch } from './network';
import { phone } from './phone';

jest.mock('react-native-safe-area-context', () => {
  const actual = jest.requireActual('react-native-safe-area-context');
  const initialWindowMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  return {
    ...actual,
    initialWindowMetrics,
    SafeAreaProvider: props => (
      <actual.SafeAreaProvider
        {...props}
        initialMetrics={initialWindowMetrics}
      />
    ),
  };
});

// The test renderer has no native views, whose tags a scrolling sheet asks for.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

// The bottom sheet names its hooks' dependencies for the web's sake, and on phones
// Reanimated remarks that it ignores them. All else that it says is passed on.
global.__reanimatedLoggerConfig = {
  level: 1,
  strict: true,
  logFunction: ({ message }) => {
    // eslint-disable-next-line no-console
    if (!message.includes('Dependencies should only')) console.warn(message);
  },
};

global.fetch = phoneFetch;
// React Native's own, which lacks `reason`, `AbortSignal.any` and more.
const {
  AbortController,
  AbortSignal,
} = require('abort-controller/dist/abort-controller');
Object.assign(global, { AbortController, AbortSignal });
// On a first run, a wait includes compiling the screen that it waits for.
configure({ asyncUtilTimeout: 60_000 });
// React records a stack for each element, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

// A real server answers when it likes, so React is not asked to warn of updates
// outside `act`. The testing library still turns this on inside its own calls.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

AppState.currentState = 'active';
phone.on('appState', state => (AppState.currentState = state));
AppState.addEventListener = (event, listener) => ({
  remove: phone.on(event === 'change' ? 'appState' : event, listener),
});

const isAllowed = permission => {
  const { location, preciseLocation } = phone.permissions;
  if (permission.includes('FINE_LOCATION')) return location && preciseLocation;
  if (permission.includes('LOCATION')) return location;
  if (permission.includes('CAMERA')) return phone.permissions.camera;
  return phone.permissions.notifications;
};
const answer = permission => (isAllowed(permission) ? 'granted' : 'denied');
PermissionsAndroid.check = async permission => isAllowed(permission);
PermissionsAndroid.request = async permission => answer(permission);
PermissionsAndroid.requestMultiple = async permissions =>
  Object.fromEntries(permissions.map(name => [name, answer(name)]));

afterEach(async () => {
  await runCleanups();
  // The store tells React of its last actions a frame later.
  await new Promise(resolve => requestAnimationFrame(resolve));
  const { crashes } = phone;
  phone.reset();
  network.reset();
  AppState.currentState = 'active';
  expect(crashes).toEqual([]);
});

// RTK Query reports closed subscriptions half a second later, which must not
// outlive the test file's environment.
const timers = [];
const startTimer = setTimeout;
global.setTimeout = (...args) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
};
afterAll(() => {
  timers.forEach(timer => clearTimeout(timer));
  global.setTimeout = () => {};
});
