import {StyleSheet} from 'react-native';
import {spacing} from '../../theme';
import {isGone} from '../../api/errors';
import {ErrorState} from './ErrorState';
import {LoadingState} from './LoadingState';

/**
 * Calls `children(data)` once a query has data. Saved data outlives a failed
 * refresh, unless the server says that the record is gone. `inset` gives the
 * loading and failed states the page's margins, where no list does.
 */
export const QueryState = ({query, skeleton, compact, inset, children}) => {
  const style = inset && styles.inset;

  if (query.data !== undefined && !isGone(query.error)) {
    return typeof children === 'function' ? children(query.data) : children;
  }
  if (query.isPaused || (query.isError && !query.isFetching)) {
    return (
      <ErrorState
        error={query.error}
        offline={query.isPaused}
        onRetry={query.refetch}
        compact={compact}
        style={style}
      />
    );
  }
  return <LoadingState style={style}>{skeleton}</LoadingState>;
};

const styles = StyleSheet.create({
  inset: {marginHorizontal: spacing.gutter},
});
