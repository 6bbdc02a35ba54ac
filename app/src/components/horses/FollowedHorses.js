import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, PagedList, useLargeText} from '../base';
import {HorseIcon} from '../../assets/icons';
import {useFollowedHorses} from '../../hooks/horses/useHorses';
import {useOpenHorse} from '../../hooks/profile/useOpenHorse';
import {FollowHorseButton} from './FollowHorseButton';
import {HorseRow} from './HorseRow';

/** The horses that an account follows. `onRefresh` reloads what else the screen shows. */
export const FollowedHorses = ({userId, isOwn, onRefresh}) => {
  const {t} = useTranslation();
  const horses = useFollowedHorses(userId);
  const openHorse = useOpenHorse();
  const stacked = useLargeText();

  const renderHorse = ({item}) => (
    <>
      <HorseRow
        horse={item}
        subtitle={item.owner.displayName}
        action={!stacked && <FollowHorseButton horse={item} />}
        onPress={() => openHorse(item)}
        style={styles.horse}
      />
      {stacked && <FollowHorseButton horse={item} />}
    </>
  );

  return (
    <PagedList
      query={horses}
      gap={0}
      renderItem={renderHorse}
      onRefresh={() => Promise.all([horses.refetch(), onRefresh()])}
      empty={
        <EmptyState
          icon={HorseIcon}
          title={t('horses.follow.none')}
          message={isOwn && t('horses.follow.noneHint')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  horse: {paddingHorizontal: 0},
});
