import {i18n} from '../../i18n';
import {joinFacts} from '../horses/horseFacts';

/** "Otterbeck Riding Centre · 12 members" */
export const groupLine = ({centre, memberCount: count}) =>
  joinFacts([centre.displayName, i18n.t('groups.members', {count})]);
