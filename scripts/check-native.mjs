// What can be checked of the phone builds without Xcode or the Android SDK.
// It neither evaluates Gradle files or the Podfile nor compiles native code.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync} from 'node:fs';
import {mkdtemp, readdir, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {walkBundles} from './walk-bundle.mjs';

const PLATFORMS = ['android', 'ios'];
const BYTECODE_LIMIT = 4_500_000;
const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const app = path.join(import.meta.dirname, '../app');
const installed = file => path.join(app, '../node_modules', file);
const readJson = async file => JSON.parse(await readFile(file, 'utf8'));
const megabytes = bytes => `${(bytes / 1e6).toFixed(2)} MB`;

const run = (command, ...args) =>
  promisify(execFile)(command, args, {cwd: app, maxBuffer: 2 ** 26});
const runScript = (script, ...args) =>
  run(process.execPath, installed(script), ...args);

const nativeLibraries = async () => {
  const {dependencies} = await readJson(path.join(app, 'package.json'));
  return Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(installed(`${name}/android`)),
  );
};

const checkAutolinking = async libraries => {
  const {stdout} = await runScript('react-native/cli.js', 'config');
  const {project, dependencies} = JSON.parse(stdout);
  for (const platform of PLATFORMS) {
    assert(project[platform], `The ${platform} project was not found`);
    const unlinked = libraries.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    assert.deepEqual(unlinked, [], `Not linked on ${platform}: ${unlinked}`);
  }
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);
};

const checkCodegen = async (platform, scratch) => {
  const output = path.join(scratch, `codegen-${platform}`);
  await runScript(
    'react-native/scripts/generate-codegen-artifacts.js',
    ...['--path', app, '--targetPlatform', platform, '--outputPath', output],
  );
  const files = await readdir(output, {recursive: true});
  assert(files.length > 0, `Codegen wrote nothing for ${platform}`);
  console.log(`${platform} codegen: every spec parses`);
};

/** The Podfile applies the patches, so on a Mac they may be in place already. */
const checkPatches = async () => {
  const folder = path.join(app, 'ios/patches');
  for (const name of await readdir(folder)) {
    const dryRun = (...args) =>
      run(
        'patch',
        ...['--strip=1', '--force', '--fuzz=0', '--dry-run', ...args],
        `--directory=${installed('.')}`,
        `--input=${path.join(folder, name)}`,
      );
    await dryRun('--reverse').catch(() => dryRun());
    console.log(`ios ${name}: fits the installed library`);
  }
};

/** Bundles and compiles with the flags that a release build uses. */
const checkBundle = async (platform, scratch) => {
  const bundle = path.join(scratch, `${platform}.js`);
  const bytecode = path.join(scratch, `${platform}.hbc`);
  await runScript(
    'react-native/cli.js',
    'bundle',
    ...['--platform', platform, '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundle],
    ...['--assets-dest', path.join(scratch, `assets-${platform}`)],
  );
  await run(
    installed(`hermes-compiler/hermesc/${HERMESC}`),
    ...['-w', '-O', '-emit-binary', '-output-source-map'],
    ...['-out', bytecode, bundle],
  );
  const {size} = await stat(bytecode);
  console.log(`${platform} release bundle: ${megabytes(size)} of bytecode`);
  assert(
    size < BYTECODE_LIMIT,
    `The ${platform} bytecode must stay under ${megabytes(BYTECODE_LIMIT)}`,
  );
  return bundle;
};

const scratch = await mkdtemp(path.join(tmpdir(), 'equestrian-native-'));
try {
  await checkAutolinking(await nativeLibraries());
  await checkPatches();
  const bundles = {};
  for (const platform of PLATFORMS) {
    await checkCodegen(platform, scratch);
    bundles[platform] = await checkBundle(platform, scratch);
  }
  await walkBundles(bundles);
} catch (error) {
  console.error(error.message, error.stdout ?? '');
  process.exitCode = 1;
} finally {
  await rm(scratch, {recursive: true, force: true});
}
