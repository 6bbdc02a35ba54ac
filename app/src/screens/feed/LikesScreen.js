import Heart from 'lucide-react-native/icons/heart';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen, ScreenHeader} from '../../components/base';
import {PeopleList} from '../../components/profile/PeopleList';
import {useLikers} from '../../hooks/profile/usePeople';

export const LikesScreen = ({route}) => {
  const {t} = useTranslation();
  const likers = useLikers(route.params.postId);

  return (
    <Screen surface="white">
      <ScreenHeader back title={t('feed.likes.title')} />
      <PeopleList
        query={likers}
        empty={<EmptyState icon={Heart} title={t('feed.likes.empty')} />}
      />
    </Screen>
  );
};
