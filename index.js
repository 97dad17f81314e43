import { AppRegistry } from 'react-native';
import { PhoneApp } from './App';
import { name } from './app.json';
// Android starts the app for a notification without mounting it, and Metro loads an imported name only when it is used.
import './src/utils/device/notifications/notifications';

AppRegistry.registerComponent(name, () => PhoneApp);
