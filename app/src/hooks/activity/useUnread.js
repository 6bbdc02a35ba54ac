import {useIsFocused} from '@react-navigation/native';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {api} from '../../api';
import {useOnline} from '../../api/useOnline';
import {activityKeys, noticesRead} from '../../cache/activity';
import {readIfChanged} from '../../cache/readIfChanged';
import {refresh} from '../../cache/records';

const unreadQuery = {
  queryKey: activityKeys.unread,
  queryFn: context => readIfChanged(context, '/activity/places'),
  meta: {persist: true},
  // The socket says when it is out of date.
  refetchOnMount: ({state}) => state.isInvalidated,
};

const useUnread = select => useQuery({...unreadQuery, select}).data;

export const useUnreadCount = () => useUnread(({count}) => count) ?? 0;

/** Whether this class or group has an unread notice; without `id`, any of them; without `type`, any of either. */
export const useIsMarked = (type, id) =>
  useUnread(({places}) =>
    Object.keys(places).some(place => {
      const [placeType, placeId] = place.split(':');
      return (type ?? placeType) === placeType && (id ?? placeId) === placeId;
    }),
  ) ?? false;

/** While its screen is in view, marks the notices up to `upTo`, if any, as read. */
export function useMarkRead(upTo, place) {
  const queryClient = useQueryClient();
  const [isFocused, isOnline] = [useIsFocused(), useOnline()];

  useEffect(() => {
    if (!(upTo && isFocused && isOnline)) {
      return;
    }
    api.post('/activity/read', {upTo, place}).then(
      () => {
        if (!place) {
          noticesRead(queryClient, upTo);
        }
        refresh(queryClient, activityKeys.unread);
      },
      // They stay unread, and the next visit tries again.
      () => {},
    );
  }, [upTo, place, isFocused, isOnline, queryClient]);
}

/** For a class's or group's screen: a notice about it reloads `keys`, and is then read. */
export function useReadPlace(type, id, ...keys) {
  const queryClient = useQueryClient();
  const place = `${type}:${id}`;
  const upTo = useUnread(({places}) => places[place]);
  const reload = useEffectEvent(() => refresh(queryClient, ...keys));
  useEffect(() => {
    if (upTo) {
      reload();
    }
  }, [upTo]);
  useMarkRead(upTo, place);
}
