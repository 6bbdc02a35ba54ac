import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../base';

/** An empty grid, perhaps only of one `horse`'s posts. */
export const NoPosts = ({user, horse, isOwn}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const scope = horse ? 'horse' : 'all';
  const invitesFollow = user?.following === false;

  return (
    <EmptyState
      compact
      title={t(`profile.posts.empty.${scope}.title`, {name: horse?.name})}
      message={
        isOwn
          ? t(`profile.posts.empty.${scope}.own`, {name: horse?.name})
          : invitesFollow && t('profile.posts.empty.follow')
      }
      action={
        isOwn && {
          title: t('profile.posts.write'),
          onPress: () => navigation.push('Compose', {horseId: horse?.id}),
        }
      }
    />
  );
};
