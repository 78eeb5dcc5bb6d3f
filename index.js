import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import app from './app.json';
import { App } from './src/App';
import { acceptBackgroundEvents } from './src/services/notifications';

acceptBackgroundEvents();
AppRegistry.registerComponent(app.name, () => App);
