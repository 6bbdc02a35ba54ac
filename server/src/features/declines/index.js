import {forgetDeclinesOf, forgetOldDeclines} from './declines.js';

export const declines = {
  routes: [],
  chores: [{name: 'old declines', everySeconds: 3600, run: forgetOldDeclines}],
  onAccountDeleted: forgetDeclinesOf,
};
