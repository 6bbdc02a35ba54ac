import {postKeys} from './posts';
import {rewrite} from './records';
import {beginVisit, revealIfBare} from './timeline';

// A saved query, so that it is restored before the first screen is drawn.
const placeKey = ['readingPosition'];

/** The post being read and the distance into it, or nothing at the top of the feed. */
export const readingPlace = queryClient => queryClient.getQueryData(placeKey);

export function saveReadingPlace(queryClient, place) {
  queryClient.setQueryDefaults(placeKey, {meta: {persist: true}});
  queryClient.setQueryData(placeKey, place);
}

/** Takes a step of `timeline.js`, then reads afresh, as a running read may no longer fit. */
export function stepFeed(queryClient, step) {
  rewrite(queryClient, postKeys.feed, feed => step(revealIfBare(feed)));
  return queryClient.invalidateQueries({queryKey: postKeys.feed});
}

export const beginFeedVisit = queryClient =>
  stepFeed(queryClient, feed => beginVisit(feed, readingPlace(queryClient)));
