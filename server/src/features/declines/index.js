import {forgetDeclinesOf, forgetOldDeclines} from './declines.js';
import {inExport} from './inExport.js';

export const declines = {
  routes: [],
  chores: [{name: 'old declines', everySeconds: 3600, run: forgetOldDeclines}],
  inExport,
  onAccountDeleted: forgetDeclinesOf,
};
