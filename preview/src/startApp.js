import {AppRegistry} from 'react-native';
import {App} from '../../app/App';
import {showSystemBars} from './device/systemBars';
import {uploadAsPhonesDo} from './device/uploads';

export function startApp() {
  uploadAsPhonesDo();
  showSystemBars();
  AppRegistry.registerComponent('Equestrian', () => App);
  AppRegistry.runApplication('Equestrian', {
    rootTag: document.getElementById('root'),
  });
}
