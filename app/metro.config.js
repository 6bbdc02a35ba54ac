const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const repository = path.resolve(__dirname, '..');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: [
    path.join(repository, 'node_modules'),
    path.join(repository, 'rules'),
  ],
});
