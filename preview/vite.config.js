import {readFileSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {defineConfig, transformWithOxc} from 'vite';

const STAND_INS = {
  '@d11/react-native-fast-image': 'fastImage',
  '@react-native-community/datetimepicker': 'dateTimePicker',
  'react-native': 'reactNative',
  'react-native-app-auth': 'appAuth',
  'react-native-config': 'config',
  'react-native-file-access': 'fileAccess',
  'react-native-haptic-feedback': 'haptics',
  'react-native-image-picker': 'imagePicker',
  'react-native-keychain': 'keychain',
  'react-native-maps': 'maps',
  'react-native-notify-kit': 'notifyKit',
  'react-native-share': 'share',
};

const EXTENSIONS = ['.mjs', '.js', '.tsx', '.ts'];

const fromHere = path => fileURLToPath(new URL(path, import.meta.url));

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: (code, id) =>
    id.endsWith('.js') && !id.includes('/node_modules/') && !id.startsWith('\0')
      ? transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}})
      : null,
};

const serviceWorker = {
  name: 'service-worker',
  generateBundle(_options, bundle) {
    const files = Object.keys(bundle).filter(
      name => name.startsWith('assets/') && !name.endsWith('.map'),
    );
    const paths = JSON.stringify(['/', ...files.map(name => `/${name}`)]);
    const code = readFileSync(fromHere('src/serviceWorker.js'), 'utf8');
    this.emitFile({
      type: 'asset',
      fileName: 'serviceWorker.js',
      source: `const APP_FILES = ${paths};\n${code}`,
    });
  },
};

export default defineConfig(({mode}) => ({
  plugins: [jsxInJs, serviceWorker],
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {
    alias: Object.entries(STAND_INS).map(([name, file]) => ({
      find: new RegExp(`^${name}$`),
      replacement: fromHere(`src/standIns/${file}.js`),
    })),
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
  },
  build: {
    // One bundle, as on the phone.
    chunkSizeWarningLimit: 4000,
    assetsInlineLimit: 0,
    minify: mode !== 'development',
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      // Libraries mark files 'use client', which means nothing here.
      onLog: (level, log, report) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || report(level, log),
    },
  },
}));
