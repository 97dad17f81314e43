import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import './firebaseApp';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The app talks to a real server, so waits are for real round trips.
configure({ asyncUtilTimeout: 30_000 });

const EXPECTED_NOISE = {
  // React Navigation's stack reads this deprecated export as it loads. This can go when it no longer does.
  warn: /^InteractionManager has been deprecated/,
  // A real server's replies and real timers arrive when they will, which may be between two `act` calls.
  error: /^An update to %s inside a test was not wrapped in act/,
};
for (const level of ['warn', 'error'] as const) {
  const print = console[level];
  console[level] = (...parts) => void (EXPECTED_NOISE[level].test(String(parts[0])) || print(...parts));
}
