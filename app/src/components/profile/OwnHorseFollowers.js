import {useTranslation} from 'react-i18next';
import {EmptyState} from '../base';
import {HorseIcon} from '../../assets/icons';
import {useHorseFollowers} from '../../hooks/profile/usePeople';
import {renderFollower} from './FollowerRow';
import {PeopleList} from './PeopleList';

/** Who follows any of your horses. */
export const OwnHorseFollowers = () => {
  const {t} = useTranslation();
  return (
    <PeopleList
      query={useHorseFollowers()}
      renderItem={renderFollower}
      empty={
        <EmptyState
          icon={HorseIcon}
          title={t('profile.follows.ofHorses.title')}
          message={t('profile.follows.ofHorses.message')}
        />
      }
    />
  );
};
