import { AppRegistry, InteractionManager } from 'react-native';
import app from '../app.json';
import { App } from '../src/App';

// With no deadline, lists wait for an idle callback to draw more rows, and Chromium can withhold it.
InteractionManager.setDeadline(8);
AppRegistry.registerComponent(app.name, () => App);
AppRegistry.runApplication(app.name, { rootTag: document.getElementById('root') });
