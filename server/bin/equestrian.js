#!/usr/bin/env node
import {Command} from 'commander';
import {AppError, SetupError} from '../src/errors.js';

// Each command loads only what it needs, which keeps start-up short.
const load =
  (module, name) =>
  async (...args) =>
    (await import(`../src/cli/${module}.js`))[name](...args);

const program = new Command('equestrian').description(
  'The Equestrian Social Network server. Settings are environment variables.',
);

program
  .command('local')
  .description(
    'run on this machine, with stand-ins, demo content and the browser preview',
  )
  .option('--bare', 'API and stand-ins only: no demo content, no preview')
  .option('--no-demo', 'leave an empty database empty')
  .option('--memory', 'keep everything in memory')
  .action(load('run', 'local'));

program
  .command('serve')
  .description('run the real service, on PostgreSQL')
  .action(load('run', 'serve'));

program
  .command('import-pedigree <file>')
  .description('add and update pedigree base entries from a CSV file')
  .option(
    '--columns <names>',
    'name the columns of a file without a header, such as name,sire,dam,year,sex',
  )
  .option('--skip-header', 'with --columns: replace the file’s own header')
  .option('--breed <breed>', 'the breed of rows that have none')
  .option(
    '--source <studbook>',
    'the studbook that the ids or names belong to (for the first one only, the file’s name by default)',
  )
  .option(
    '--unknown <word>',
    'a name that means "unknown" in this file; may be repeated',
    (word, words = []) => [...words, word],
  )
  .action(load('studbooks', 'importPedigree'));

program
  .command('remove-pedigree <source>')
  .description('remove an imported studbook, but for entries that users need')
  .action(load('studbooks', 'removePedigree'));

const moderator = program
  .command('moderator')
  .description('grant or take the moderator role');
moderator.command('add <handle>').action(load('moderator', 'addModerator'));
moderator
  .command('remove <handle>')
  .action(load('moderator', 'removeModerator'));

try {
  await program.parseAsync();
} catch (error) {
  const expected = error instanceof SetupError || error instanceof AppError;
  console.error(expected ? `equestrian: ${error.message}` : error);
  process.exit(1);
}
