import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';
import './firebaseApp';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// The app talks to a real server, so waits are for real round trips.
configure({ asyncUtilTimeout: 30_000 });

// React Navigation's stack reads this deprecated export as it loads. This can go when it no longer does.
const warn = console.warn;
console.warn = (...parts) => void (String(parts[0]).startsWith('InteractionManager has been') || warn(...parts));
