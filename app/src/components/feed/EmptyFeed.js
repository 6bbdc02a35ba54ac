import {useTranslation} from 'react-i18next';
import {RiderIcon} from '../../assets/icons';
import {useSession} from '../../contexts/SessionContext';
import {useUser} from '../../hooks/profile/useUser';
import {EmptyState} from '../base';

/** `search` is the action that finds people, without its title. */
export const EmptyFeed = ({search}) => {
  const {t} = useTranslation();
  const {data: reader} = useUser(useSession().user.id);
  const reason =
    reader.followingCount > 0 || reader.followedHorseCount > 0
      ? 'quiet'
      : 'empty';
  return (
    <EmptyState
      icon={RiderIcon}
      title={t(`feed.${reason}.title`)}
      message={t(`feed.${reason}.message`)}
      action={{...search, title: t(`feed.${reason}.action`)}}
    />
  );
};
