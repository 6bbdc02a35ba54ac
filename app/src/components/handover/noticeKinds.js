import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import {useTranslation} from 'react-i18next';
import {useHorse} from '../../hooks/horses/useHorses';
import {formatDate} from '../../i18n';
import {FollowHorseButton} from '../horses/FollowHorseButton';
import {OfferReplies} from './OfferReplies';

const icon = ArrowRightLeft;

const FollowChoice = ({notice}) => {
  const {t} = useTranslation();
  const {data: horse} = useHorse(notice.horseId);
  const unfollow = horse?.following && {
    title: t('handover.unfollow.title'),
    label: t('handover.unfollow.label', {name: horse.name}),
  };
  return horse ? <FollowHorseButton horse={horse} {...unfollow} /> : null;
};

/** Rows of `activity/kinds.js`. A private horse has no page for its buyer yet, nor for its seller any more. */
export const HANDOVER_KINDS = {
  horseOffered: {
    icon,
    Actions: OfferReplies,
    detail: ({includeRecords, expiresAt}, t) =>
      t(`handover.reply.${includeRecords ? 'with' : 'without'}`, {
        date: formatDate(expiresAt),
      }),
    opens: ({horse, horseId, actors}) =>
      horse.private
        ? ['Profile', {userId: actors[0].id}]
        : ['Horse', {horseId}],
  },
  offerAccepted: {
    icon,
    context: ({horse}) => (horse ? undefined : 'nameless'),
    opens: ({horseId, actors}) =>
      horseId
        ? ['FormerHorse', {horseId}]
        : ['Profile', {userId: actors[0].id}],
  },
  offerDeclined: {icon, opens: ({horseId}) => ['HorseDetail', {horseId}]},
  horseHandedOver: {
    icon,
    Actions: FollowChoice,
    opens: ({horseId}) => ['Horse', {horseId}],
  },
};
