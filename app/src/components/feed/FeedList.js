import {useNavigation} from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from '../base';
import {CAUGHT_UP} from '../../cache/timeline';
import {AT_TOP, useReadingPosition} from '../../hooks/feed/useReadingPosition';
import {colors, spacing} from '../../theme';
import {OutboxNotice} from '../compose/OutboxNotice';
import {QueuedPosts} from '../compose/QueuedPosts';
import {CaughtUpLine} from './CaughtUpLine';
import {EmptyFeed} from './EmptyFeed';
import {PostCard} from './PostCard';
import {PostList} from './PostList';
import {SavedFeedBanner} from './SavedFeedBanner';

// Rows that come or go above the reader move nothing, except at the very top,
// where a queued post must come into view.
const HOLD_PLACE = {autoscrollToTopThreshold: AT_TOP};

const renderRow = ({item}) =>
  item === CAUGHT_UP ? <CaughtUpLine /> : <PostCard inFeed post={item} />;

/** With `resume`, it opens where the reader last was. */
export const FeedList = ({query, resume}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {isAtTop, ...position} = useReadingPosition(query.items, {resume});
  const [bannerHeight, setBannerHeight] = useState(0);
  const search = {icon: Search, onPress: () => navigation.push('Search')};
  const toTop = () =>
    position.ref.current.scrollToOffset({offset: 0, animated: true});

  return (
    <View style={styles.fill}>
      {/* Over the list, so that losing the signal does not move the post being read. */}
      <View
        onLayout={({nativeEvent}) => setBannerHeight(nativeEvent.layout.height)}
        style={styles.banner}>
        {query.data && <SavedFeedBanner savedAt={query.dataUpdatedAt} />}
      </View>
      <PostList
        floatingButton
        query={query}
        renderItem={renderRow}
        maintainVisibleContentPosition={HOLD_PLACE}
        contentContainerStyle={{paddingTop: bannerHeight}}
        header={<QueuedPosts />}
        empty={<EmptyFeed search={search} />}
        endMarker={
          <EmptyState
            compact
            title={t('feed.end.title')}
            message={t('feed.end.message')}
            action={{...search, title: t('feed.end.action'), variant: 'white'}}
            style={styles.end}
          />
        }
        {...position}
      />
      <OutboxNotice onShowQueue={isAtTop ? null : toTop} />
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1},
  banner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.page,
  },
  end: {paddingTop: spacing.xxxl, paddingBottom: spacing.sm},
});
