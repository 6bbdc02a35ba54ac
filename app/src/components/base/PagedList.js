import {useScrollToTop} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isGone} from '../../api/errors';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';
import {Banner} from './Banner';
import {useBottomClearance} from './clearance';
import {QueryState} from './QueryState';
import {Spinner} from './Spinner';
import {usePullToRefresh} from './usePullToRefresh';
import {useTuckOnScroll} from './useTuckOnScroll';

const SCREENS_AHEAD = 2;
const NO_ITEMS = [];
// FlashList would hold the first row still, and push a growing header off the top.
const NO_ANCHORING = {disabled: true};

const idOf = item => item.id;

/**
 * A FlashList over `usePagedQuery`'s result, with every state that a list can
 * be in. `header`, `footer`, `empty`, `skeleton` and `endMarker` are elements;
 * `data` replaces the query's items; `compact` suits a list that is only a
 * section of its screen; other props go to FlashList.
 */
export const PagedList = ({
  ref,
  query,
  data = query.items,
  header,
  footer,
  empty = null,
  skeleton,
  endMarker,
  gap = spacing.md,
  compact,
  floatingButton,
  onRefresh = query.refetch,
  onHeaderLayout,
  onScroll,
  contentContainerStyle,
  ...props
}) => {
  const {t} = useTranslation();
  const list = useRef(null);
  const [endReachedAt, setEndReachedAt] = useState(null);
  const paddingBottom = useBottomClearance({floatingButton});
  const refreshControl = usePullToRefresh(onRefresh);
  const followScroll = useTuckOnScroll({
    floatingButton,
    opensPartWay: props.initialScrollIndex !== undefined,
    onScroll,
  });
  const Gap = useCallback(() => <View style={{height: gap}} />, [gap]);
  useImperativeHandle(ref, () => list.current);
  useScrollToTop(list);

  const rows = isGone(query.error) ? NO_ITEMS : data;
  const settled = !query.isFetching && !query.isPaused;
  const refreshFailed = rows.length > 0 && settled && query.isRefetchError;

  // After a failed page, only the retry row asks again.
  const canLoadMore =
    settled && query.hasNextPage && !query.isFetchNextPageError;

  // FlashList reports the end once, and may do so in the middle of a refresh.
  useEffect(() => {
    if (canLoadMore && endReachedAt === rows.length) {
      query.fetchNextPage();
    }
  }, [canLoadMore, endReachedAt, rows.length, query]);

  return (
    <FlashList
      ref={list}
      data={rows}
      keyExtractor={idOf}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={
        <View onLayout={onHeaderLayout}>
          {header}
          {refreshFailed && (
            <RetryRow
              title={t('common.failed.refresh')}
              error={query.error}
              onRetry={onRefresh}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryState query={query} compact={compact} skeleton={skeleton}>
          {empty}
        </QueryState>
      }
      ListFooterComponent={
        <>
          {rows.length > 0 && <ListEnd query={query} marker={endMarker} />}
          {footer}
        </>
      }
      onScroll={followScroll}
      onEndReached={() => setEndReachedAt(rows.length)}
      onEndReachedThreshold={SCREENS_AHEAD}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={StyleSheet.flatten([
        styles.content,
        {paddingBottom},
        contentContainerStyle,
      ])}
      {...props}
    />
  );
};

const ListEnd = ({query, marker = null}) => {
  const {t} = useTranslation();

  if (!query.hasNextPage) {
    return marker;
  }
  if (query.isPaused || (query.isFetchNextPageError && !query.isFetching)) {
    return (
      <RetryRow
        title={t('common.failed.nextPage')}
        error={query.isPaused ? t('common.offline.banner') : query.error}
        onRetry={query.fetchNextPage}
      />
    );
  }
  return <Spinner style={styles.spinner} />;
};

const RetryRow = ({title, error, onRetry}) => {
  const {t} = useTranslation();
  return (
    <Banner
      title={title}
      message={errorMessage(error)}
      action={{title: t('common.retry'), onPress: () => onRetry()}}
      style={styles.retry}
    />
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: spacing.gutter},
  spinner: {paddingVertical: spacing.xl},
  retry: {marginVertical: spacing.md},
});
