import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {isGone} from '../../api/errors';
import {
  OfflineBanner,
  QueryState,
  Screen,
  ScreenHeader,
  ScrollArea,
  TextTabs,
} from '../../components/base';
import {PostList} from '../../components/feed/PostList';
import {HorseHero} from '../../components/horses/HorseHero';
import {HorseOwner} from '../../components/horses/HorseOwner';
import {HorsePageBar} from '../../components/horses/HorsePageBar';
import {useHorseSections} from '../../components/horses/useHorseSections';
import {useHorse, useHorseTag} from '../../hooks/horses/useHorses';
import {spacing} from '../../theme';

const BAR_FROM_OFFSET = 180;

/** A horse's page, on the `tab` posts, pedigree or family. */
export const HorseScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {horseId, tab = 'posts'} = route.params;
  const query = useHorse(horseId);
  const tag = useHorseTag(horseId);
  const sections = useHorseSections(horseId, query);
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

  const {lead, reload, ...list} = sections[tab];
  const details = horse && (
    <>
      <OfflineBanner style={styles.banner} />
      <HorseOwner horse={horse} />
      <TextTabs
        options={Object.keys(sections).map(value => ({
          value,
          label: t(`horses.page.tabs.${value}`),
        }))}
        value={tab}
        onChange={value => navigation.setParams({tab: value})}
        style={styles.spaced}
      />
      {lead}
    </>
  );

  return (
    <Screen>
      <PostList
        compact
        {...list}
        // The rows wait for the horse, or they would be pushed down as it loads.
        data={horse ? list.query.items : []}
        onRefresh={() => Promise.all([query.refetch(), reload()])}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > BAR_FROM_OFFSET)
        }
        header={
          <>
            <HorseHero
              horse={horse}
              tag={tag}
              style={!horse && styles.spaced}
            />
            {details}
          </>
        }
      />
      <HorsePageBar horse={horse} scrolled={scrolled} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  banner: {marginTop: spacing.md},
  spaced: {marginBottom: spacing.md},
});
