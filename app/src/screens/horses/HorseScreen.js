import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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
import {HorsePageBar} from '../../components/horses/HorsePageBar';
import {useHorseSections} from '../../components/horses/useHorseSections';
import {useHorse, useHorseTag} from '../../hooks/horses/useHorses';
import {sizes, spacing} from '../../theme';

const BAR_FROM_OFFSET = 180;
const BAR_HEIGHT = sizes.touch + spacing.lg;

/** A horse's page, on the `tab` posts, pedigree or family. */
export const HorseScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const {horseId, tab = 'posts'} = route.params;
  const query = useHorse(horseId);
  const tag = useHorseTag(horseId);
  const sections = useHorseSections(horseId, query);
  const [scrolled, setScrolled] = useState(false);
  const [taps, setTaps] = useState(0);
  const listRef = useRef(null);
  const heroHeight = useRef(0);
  const horse = query.data;

  // The photo fills most of a phone, so a tapped tab rises to the top once it is drawn.
  useEffect(() => {
    if (taps > 0) {
      listRef.current?.scrollToOffset({
        offset: heroHeight.current - BAR_HEIGHT,
        animated: true,
      });
    }
  }, [taps]);

  const chooseTab = value => {
    navigation.setParams({tab: value});
    setTaps(taps + 1);
  };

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
      <TextTabs
        options={Object.keys(sections).map(value => ({
          value,
          label: t(`horses.page.tabs.${value}`),
        }))}
        value={tab}
        onChange={chooseTab}
        style={styles.tabs}
      />
      <OfflineBanner style={styles.spaced} />
      {lead}
    </>
  );

  return (
    <Screen>
      <PostList
        compact
        ref={listRef}
        {...list}
        // The rows wait for the horse, or they would be pushed down as it loads.
        data={horse ? list.query.items : []}
        onRefresh={() => Promise.all([query.refetch(), reload()])}
        onScroll={({nativeEvent}) =>
          setScrolled(nativeEvent.contentOffset.y > BAR_FROM_OFFSET)
        }
        header={
          <>
            <View
              onLayout={({nativeEvent}) =>
                (heroHeight.current = nativeEvent.layout.height)
              }>
              <HorseHero
                horse={horse}
                tag={tag}
                style={!horse && styles.spaced}
              />
            </View>
            {details}
          </>
        }
      />
      <HorsePageBar horse={horse} scrolled={scrolled} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: {marginTop: spacing.xs, marginBottom: spacing.md},
  spaced: {marginBottom: spacing.md},
});
