// Runs before `npm start`, `npm test` and packing. Each step is skipped when
// its result is current, so a second run takes a fraction of a second.
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {fileURLToPath} from 'node:url';

const PREVIEW_SOURCES = [
  'package-lock.json',
  'app/App.js',
  'app/src',
  'rules/src',
  'preview/index.html',
  'preview/src',
  'preview/vite.config.js',
];
const PREVIEW_STAMP = 'preview/dist/.sources';

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function npm(progress, args) {
  console.error(progress);
  // An outer `npm install --global` or `npm pack` passes its flags down.
  const flags = ['--global=false', '--dry-run=false', '--json=false'];
  const {status} = spawnSync('npm', [...args, ...flags], {
    // Standard output stays clean for `npm pack`, whose callers read it.
    stdio: ['ignore', process.stderr, process.stderr],
    shell: process.platform === 'win32',
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

function lacksLockedPackage() {
  return Object.entries(readJson('package-lock.json').packages)
    .filter(
      ([path, {link, optional}]) =>
        path.includes('node_modules/') && !link && !optional,
    )
    .some(([path, {version}]) => {
      const manifest = `${path}/package.json`;
      return !existsSync(manifest) || readJson(manifest).version !== version;
    });
}

function filesUnder(path) {
  return statSync(path).isDirectory()
    ? readdirSync(path).flatMap(name => filesUnder(`${path}/${name}`))
    : [path];
}

function previewFingerprint() {
  const hash = createHash('sha256');
  for (const file of PREVIEW_SOURCES.flatMap(filesUnder)) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

process.chdir(fileURLToPath(new URL('..', import.meta.url)));

// For `npm install --global GIT_URL`, npm links its temporary clone in place of
// the package that it is unpacking, and leaves a broken installation.
const {env} = process;
if (
  env._PACOTE_NO_PREPARE_ &&
  env.npm_config_global === 'true' &&
  env.npm_config_install_links !== 'true'
) {
  console.error(
    'To install this globally from git, add --install-links to the command.',
  );
  process.exit(1);
}

if (lacksLockedPackage()) {
  npm('Installing dependencies (about a minute)…', [
    'ci',
    '--ignore-scripts',
    '--include=dev',
  ]);
}

const fingerprint = previewFingerprint();
if (
  !existsSync(PREVIEW_STAMP) ||
  readFileSync(PREVIEW_STAMP, 'utf8') !== fingerprint
) {
  npm('Building the browser preview…', ['run', 'build', '--workspace=preview']);
  writeFileSync(PREVIEW_STAMP, fingerprint);
}
