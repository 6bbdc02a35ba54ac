import AtSign from 'lucide-react-native/icons/at-sign';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Heart from 'lucide-react-native/icons/heart';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Reply from 'lucide-react-native/icons/reply';
import Shield from 'lucide-react-native/icons/shield';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import {formatDayAndTime} from '../../i18n';
import {HANDOVER_KINDS} from '../handover/noticeKinds';
import {joinFacts} from '../horses/horseFacts';
import {SHARER_KINDS} from '../sharers/noticeKinds';
import {FollowBack} from './FollowBack';

const aboutPost = {
  detail: ({comment, post}) => (comment ?? post)?.text,
  opens: ({postId, commentId}) =>
    postId ? ['Post', {postId, commentId}] : ['Profile'],
};

const aboutClass = {
  detail: notice => formatDayAndTime(notice.class.startAt),
  opens: ({classId}) => ['Class', {classId}],
};

/**
 * How each kind of notice is drawn. Its sentence is `activity.kinds.<kind>`.
 * - `opens(notice, viewerId)`: the screen and its params
 * - `context(notice)`: picks a variant of the sentence
 * - `detail(notice, t)`: a line under it
 * - `Actions`: the row's buttons, given `notice`
 */
export const KINDS = {
  like: {icon: Heart, ...aboutPost},
  comment: {icon: MessageCircle, ...aboutPost},
  reply: {icon: Reply, ...aboutPost},
  mention: {
    icon: AtSign,
    ...aboutPost,
    context: ({commentId}) => (commentId ? 'comment' : undefined),
  },
  follow: {
    icon: UserPlus,
    Actions: FollowBack,
    opens: ({actors, actorCount}, viewerId) =>
      actorCount > 1
        ? ['Follows', {userId: viewerId, list: 'followers'}]
        : ['Profile', {userId: actors[0].id}],
  },
  classChanged: {
    icon: CalendarClock,
    ...aboutClass,
    context: ({changed}) =>
      ['startAt', 'location'].find(field => changed.includes(field)),
  },
  classCancelled: {
    icon: CalendarX,
    ...aboutClass,
    context: ({actorCount}) => (actorCount === 0 ? 'nameless' : undefined),
    detail: (notice, t) =>
      joinFacts([
        aboutClass.detail(notice),
        notice.credits > 0 && t('activity.refund', {count: notice.credits}),
      ]),
  },
  registration: {icon: CalendarCheck, ...aboutClass},
  credits: {
    icon: Wallet,
    context: ({credits}) => (credits < 0 ? 'undone' : undefined),
    opens: ({actors}) => ['Wallet', {trainerId: actors[0].id}],
  },
  groupAdded: {icon: Users, opens: ({groupId}) => ['Group', {groupId}]},
  groupInvited: {icon: Users, opens: () => ['Groups']},
  groupNews: {icon: Megaphone, ...aboutPost},
  ...HANDOVER_KINDS,
  ...SHARER_KINDS,
  moderation: {
    icon: Shield,
    ...aboutPost,
    context: ({target, hidden}) => `${target}${hidden ? 'Hidden' : 'Restored'}`,
  },
};
