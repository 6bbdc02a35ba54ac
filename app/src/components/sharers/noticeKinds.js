import Users from 'lucide-react-native/icons/users';
import {InvitationReplies} from './InvitationReplies';

const forOwner = {icon: Users, opens: ({horseId}) => ['Sharers', {horseId}]};

// A private horse has a page only for those who share it.
const toHorseOrOwner = ({horse, horseId, actors}) =>
  horse && !horse.private
    ? ['Horse', {horseId}]
    : ['Profile', {userId: actors[0].id}];

/** Rows of `activity/kinds.js`. */
export const SHARER_KINDS = {
  sharerInvited: {
    icon: Users,
    Actions: InvitationReplies,
    detail: (_notice, t) => t('sharers.accept.hint'),
    opens: toHorseOrOwner,
  },
  sharerAccepted: forOwner,
  sharerDeclined: forOwner,
  sharerLeft: forOwner,
  sharerRemoved: {
    icon: Users,
    context: ({horse}) => (horse ? undefined : 'nameless'),
    opens: toHorseOrOwner,
  },
};
