import {useNavigation} from '@react-navigation/native';
import {useQueryClient} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../base';
import {refresh} from '../../cache/records';
import {useHorsePosts} from '../../hooks/feed/usePosts';
import {useFamily} from '../../hooks/horses/useHorses';
import {pedigreeKeys} from '../../hooks/pedigree/usePedigree';
import {spacing} from '../../theme';
import {PedigreePanel} from '../pedigree/PedigreePanel';
import {AddFoalButton} from './AddFoalButton';
import {HorseAbout} from './HorseAbout';
import {HorseOwner} from './HorseOwner';
import {RelativeRow} from './RelativeRow';

/**
 * The tabs of a horse's page, given its `useHorse`. They share one list, so the
 * heading stays put: each gives its `lead`, its `reload`, and that list's props.
 */
export function useHorseSections(horseId, query) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const posts = useHorsePosts(horseId);
  const family = useFamily(horseId);
  const horse = query.data;

  return {
    posts: {
      query: posts,
      reload: posts.refetch,
      lead: horse && (
        <View style={styles.about}>
          <HorseOwner horse={horse} />
          <HorseAbout horse={horse} />
        </View>
      ),
      empty: horse && (
        <EmptyState
          compact
          title={t('horses.page.noPosts')}
          message={t('horses.page.noPostsHint', {name: horse.name})}
          action={
            horse.canEdit && {
              title: t('horses.page.post'),
              onPress: () => navigation.push('Compose', {horseId}),
            }
          }
        />
      ),
    },
    pedigree: {
      query: {...query, items: []},
      reload: () => refresh(queryClient, pedigreeKeys.tree(horse?.pedigreeId)),
      lead: horse && (
        <PedigreePanel
          readOnly
          pedigreeId={horse.pedigreeId}
          horseId={horseId}
        />
      ),
    },
    family: {
      query: family,
      reload: family.refetch,
      lead: horse && (
        <AddFoalButton horse={horse} variant="white" style={styles.lead} />
      ),
      renderItem: ({index}) => (
        <RelativeRow relatives={family.items} index={index} />
      ),
      getItemType: () => 'relative',
      gap: 0,
      skeleton: undefined,
      empty: (
        <EmptyState
          compact
          title={t('horses.family.none')}
          message={t('horses.family.noneHint')}
        />
      ),
    },
  };
}

const styles = StyleSheet.create({
  lead: {marginBottom: spacing.md},
  about: {gap: spacing.xs, marginBottom: spacing.md},
});
