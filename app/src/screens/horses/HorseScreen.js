import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isGone} from '../../api/errors';
import {
  EmptyState,
  OfflineBanner,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollArea,
  SectionTitle,
  ShortenedText,
} from '../../components/base';
import {PostList} from '../../components/feed/PostList';
import {FamilyStrip} from '../../components/horses/FamilyStrip';
import {HorseHero} from '../../components/horses/HorseHero';
import {HorseOwner} from '../../components/horses/HorseOwner';
import {HorsePageBar} from '../../components/horses/HorsePageBar';
import {PedigreePanel} from '../../components/pedigree/PedigreePanel';
import {useHorsePosts} from '../../hooks/feed/usePosts';
import {useFamily, useHorse, useHorseTag} from '../../hooks/horses/useHorses';
import {pedigreeKeys} from '../../hooks/pedigree/usePedigree';
import {spacing} from '../../theme';

const BAR_FROM_OFFSET = 180;

/** A horse as everyone sees it, its owner included. */
export const HorseScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {horseId} = route.params;
  const queryClient = useQueryClient();
  const query = useHorse(horseId);
  const tag = useHorseTag(horseId);
  const family = useFamily(horseId);
  const posts = useHorsePosts(horseId);
  const [scrolled, setScrolled] = useState(false);
  const horse = query.data;

  if (isGone(query.error) || (!horse && (query.isError || query.isPaused))) {
    return (
      <Screen>
        <ScreenHeader back title={tag?.name} />
        <ScrollArea>
          <QueryState query={query} />
        </ScrollArea>
      </Screen>
    );
  }

  const refresh = () =>
    Promise.all([
      query.refetch(),
      family.refetch(),
      posts.refetch(),
      queryClient.invalidateQueries({
        queryKey: pedigreeKeys.tree(horse?.pedigreeId),
      }),
    ]);

  const details = horse && (
    <>
      <OfflineBanner style={styles.section} />
      <HorseOwner horse={horse} />
      {horse.story && <ShortenedText text={horse.story} style={styles.story} />}
      <FamilyStrip horseId={horseId} family={family} style={styles.section} />
      <SectionTitle title={t('pedigree.title')} style={styles.section} />
      <PedigreePanel readOnly pedigreeId={horse.pedigreeId} horseId={horseId} />
      <SectionTitle title={t('horses.page.posts')} style={styles.posts} />
    </>
  );

  return (
    <Screen>
      <PostList
        compact
        query={posts}
        // The posts wait for the horse, or they would be pushed down as it loads.
        data={horse ? posts.items : []}
        onRefresh={refresh}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > BAR_FROM_OFFSET)
        }
        header={
          <>
            <HorseHero
              horse={horse}
              tag={tag}
              style={!horse && styles.waiting}
            />
            {details}
          </>
        }
        empty={
          horse && (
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
          )
        }
      />
      <HorsePageBar horse={horse} scrolled={scrolled} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: {marginTop: spacing.md},
  story: {marginTop: spacing.xs},
  waiting: {marginBottom: spacing.md},
  posts: {marginTop: spacing.xl},
});
