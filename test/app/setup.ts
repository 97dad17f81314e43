import '@testing-library/react-native/dont-cleanup-after-each';
import '@shopify/flash-list/jestSetup';
import { cleanupAsync, configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import './firebaseApp';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The app talks to a real server, so waits are for real round trips.
configure({ asyncUtilTimeout: 30_000 });

// React Navigation's stack reads a deprecated export as it loads. This can go when it no longer does.
const { warn } = console;
console.warn = (...parts) => void (/^InteractionManager has been deprecated/.test(String(parts[0])) || warn(...parts));

// The library's own clean-up first lets a turn of the event loop pass, in which the app would still be updating.
afterEach(cleanupAsync);
