import {ErrorState, isGone} from './ErrorState';
import {LoadingState} from './LoadingState';

/**
 * Calls `children(data)` once a query has data. Saved data outlives a failed
 * refresh, unless the server says that the record is gone. `style` places the
 * loading and failed states.
 */
export const QueryState = ({query, skeleton, compact, style, children}) => {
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
