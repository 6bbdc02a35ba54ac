import {AppRegistry} from 'react-native';
import {App} from '../../app/App';
import {showSystemBars} from './device/systemBars';
import {acceptFileParts} from './device/uploads';

export function startApp() {
  acceptFileParts();
  showSystemBars();
  AppRegistry.registerComponent('Equestrian', () => App);
  AppRegistry.runApplication('Equestrian', {
    rootTag: document.getElementById('root'),
  });
}
