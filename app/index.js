// The polyfills come first: other modules use them as they load.
import 'react-native-url-polyfill/auto';
import 'react-native-get-random-values';
import 'intl-pluralrules';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {hearTapsInBackground} from './src/logic/reminders/taps';

hearTapsInBackground();
AppRegistry.registerComponent(name, () => App);
