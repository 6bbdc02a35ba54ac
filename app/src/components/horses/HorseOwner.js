import {useNavigation} from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {Banner} from '../base/Banner';
import {FollowButton} from '../profile/FollowButton';
import {PersonRow} from '../profile/PersonRow';
import {useIsCramped} from './useIsCramped';

/** Whose horse it is, with Follow; or for the owner, the way to their own view of it. */
export const HorseOwner = ({
  horse: {id, owner, status, canKeep, private: isPrivate},
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const cramped = useIsCramped();
  const follow = <FollowButton userId={owner.id} variant="white" />;

  return (
    <>
      {canKeep && (
        <Banner
          tone="brand"
          icon={Eye}
          message={t(
            isPrivate ? 'horses.privacy.noVisitors' : 'horses.page.asVisitor',
          )}
          action={{
            title: t('horses.page.manage'),
            onPress: () =>
              navigation.navigate('HorseDetail', {horseId: id}, {pop: true}),
          }}
        />
      )}
      <PersonRow
        person={owner}
        subtitle={t(
          status === 'sold' ? 'horses.page.formerOwner' : 'horses.page.owner',
          {handle: owner.handle},
        )}
        action={!cramped && follow}
      />
      {cramped && follow}
    </>
  );
};
