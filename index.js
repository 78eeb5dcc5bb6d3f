import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import app from './app.json';
import { App } from './src/App';

AppRegistry.registerComponent(app.name, () => App);
