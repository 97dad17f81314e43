import { AppRegistry } from 'react-native';
import { PhoneApp } from './App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => PhoneApp);
