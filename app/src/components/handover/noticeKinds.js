import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {useHorse} from '../../hooks/horses/useHorses';
import {formatDate} from '../../i18n';
import {FollowHorseButton} from '../horses/FollowHorseButton';
import {OfferReplies} from './OfferReplies';

const icon = ArrowRightLeft;

const FollowChoice = ({notice}) => {
  const {data: horse} = useHorse(notice.horseId);
  return horse ? <FollowHorseButton horse={horse} /> : null;
};

/** Rows of `activity/kinds.js`. A private horse has no page for its buyer yet, nor for its seller any more. */
export const HANDOVER_KINDS = {
  horseOffered: {
    icon,
    Actions: OfferReplies,
    detail: ({includeRecords, expiresAt}, t) =>
      t(`handover.reply.${includeRecords ? 'with' : 'without'}`, {date: formatDate(expiresAt)}),
    opens: ({horse, horseId, actors}) =>
      horse.private ? ['Profile', {userId: actors[0].id}] : ['Horse', {horseId}],
  },
  offerAccepted: {
    icon,
    context: ({horse}) => (horse ? undefined : 'nameless'),
    opens: ({horseId, actors}) =>
      horseId ? ['FormerHorse', {horseId}] : ['Profile', {userId: actors[0].id}],
  },
  offerDeclined: {icon, opens: ({horseId}) => ['HorseDetail', {horseId}]},
  horseHandedOver: {icon, Actions: FollowChoice, opens: ({horseId}) => ['Horse', {horseId}]},
};
