// By relative path, because the installed package has no workspace links.
export * from '../../rules/src/index.js';
