import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {RiderIcon} from '../../assets/icons';
import {useSession} from '../../contexts/SessionContext';
import {useUser} from '../../hooks/profile/useUser';
import {spacing} from '../../theme';
import {EmptyState} from '../base';
import {FirstSteps} from './FirstSteps';

/** `search` is the action that finds people, without its title. */
export const EmptyFeed = ({search}) => {
  const {t} = useTranslation();
  const {data: reader} = useUser(useSession().user.id);
  const followsAnyone =
    reader.followingCount > 0 || reader.followedHorseCount > 0;
  const reason = followsAnyone ? 'quiet' : 'empty';
  return (
    <>
      <EmptyState
        icon={RiderIcon}
        title={t(`feed.${reason}.title`)}
        message={t(`feed.${reason}.message`)}
        action={{...search, title: t(`feed.${reason}.action`)}}
        style={styles.state}
      />
      <FirstSteps user={reader} followsAnyone={followsAnyone} />
    </>
  );
};

const styles = StyleSheet.create({state: {paddingVertical: spacing.xxl}});
