// Metro loads a module when one of its names is first used, but it can only do
// so for names that an index spells out: `export *` loads everything at once.
const {mkdir, readdir, writeFile} = require('node:fs/promises');
const path = require('node:path');
const {pathToFileURL} = require('node:url');

const RULES = path.dirname(require.resolve('@equestrian/rules'));
const FOLDER = path.join(__dirname, '../node_modules/.cache/equestrian');
const INDEX = path.join(FOLDER, 'rules.js');

const load = file => import(pathToFileURL(path.join(RULES, file)));
const isIndex = file => path.basename(file) === 'index.js';

/** Writes the rules' index again, with each name beside its own module, and gives its path. */
module.exports = async function writeLazyRules() {
  const rules = await load('index.js');
  const files = (await readdir(RULES, {recursive: true}))
    .filter(file => /(?<!\.test)\.js$/.test(file) && file !== 'index.js')
    .sort((a, b) => isIndex(a) - isIndex(b));
  const modules = await Promise.all(files.map(load));

  const lines = Object.entries(rules).map(([name, value]) => {
    const file = files[modules.findIndex(each => each[name] === value)];
    const from = path.relative(FOLDER, path.join(RULES, file));
    return `export {${name}} from '${from.replaceAll(path.sep, '/')}';\n`;
  });
  await mkdir(FOLDER, {recursive: true});
  await writeFile(INDEX, lines.join(''));
  return INDEX;
};
