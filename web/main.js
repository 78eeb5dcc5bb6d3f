import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import app from '../app.json';
import { App } from '../src/App';

// Takes covered screens out of the page, where the keyboard could otherwise reach them.
enableScreens();
AppRegistry.registerComponent(app.name, () => App);
AppRegistry.runApplication(app.name, { rootTag: document.getElementById('root') });
