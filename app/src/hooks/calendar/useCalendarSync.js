import {CALENDAR_LIMITS} from '@equestrian/rules';
import {useQuery, useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {useOwnHorses} from '../horses/useHorses';

import {useSharedHorses} from '../sharers/useSharedHorses';
import {calendarKeys} from '../../cache/calendar';
import {careCardKeys} from '../../cache/careCards';
import {refresh} from '../../cache/records';
import {forgetKeptHorses} from '../../cache/sharers';
import {emptyCalendar, fetchCalendars} from './useCalendar';
import {careQuery} from './useNextCare';

async function syncCalendars(queryClient, care, signal) {
  const save = calendar =>
    queryClient.setQueryData(calendarKeys.horse(calendar.horseId), saved =>
      saved?.revision > calendar.revision ? undefined : calendar,
    );

  const kept = new Set(care.map(({horseId}) => horseId));
  queryClient.setQueryDefaults(calendarKeys.horses, {meta: {persist: true}});
  queryClient.removeQueries({
    queryKey: calendarKeys.horses,
    type: 'inactive',
    predicate: ({queryKey}) => !kept.has(queryKey.at(-1)),
  });

  const behind = [];
  for (const {horseId, revision} of care) {
    const saved = queryClient.getQueryData(calendarKeys.horse(horseId));
    if (!saved && revision === 0) {
      save(emptyCalendar(horseId));
    } else if (!saved || saved.revision < revision) {
      behind.push(horseId);
    }
  }
  while (behind.length > 0) {
    const batch = behind.splice(0, CALENDAR_LIMITS.calendarsPerRequest);
    (await fetchCalendars(batch, signal)).forEach(save);
  }
}

function useForgetWhenUnshared(shared) {
  const queryClient = useQueryClient();
  const before = useRef(shared);
  useEffect(() => {
    const ids = new Set(shared?.map(({id}) => id));
    const lost = before.current?.map(({id}) => id).filter(id => !ids.has(id));
    before.current = shared;
    if (lost?.length) {
      forgetKeptHorses(queryClient, lost);
    }
  }, [queryClient, shared]);
}

/** Keeps your own and shared horses, and every one's calendar, on the phone, fetching only what changed. */
export function useCalendarSync() {
  const queryClient = useQueryClient();
  const [own, shared] = [useOwnHorses().data, useSharedHorses().data];
  useForgetWhenUnshared(shared);
  const {data: care, dataUpdatedAt} = useQuery(careQuery);

  // A horse added, deleted, shared or sold changes what is due, and which care cards are yours to read.
  const roll =
    own &&
    shared &&
    [...own, ...shared].map(({id, status}) => id + status).join();
  const lastRoll = useRef(roll);
  useEffect(() => {
    if (lastRoll.current !== undefined && lastRoll.current !== roll) {
      refresh(queryClient, calendarKeys.care, careCardKeys.kept);
    }
    lastRoll.current = roll;
  }, [queryClient, roll]);

  useEffect(() => {
    if (care) {
      const controller = new AbortController();
      // What fails now is still behind at the next refresh, and is fetched then.
      syncCalendars(queryClient, care, controller.signal).catch(() => {});
      return () => controller.abort();
    }
  }, [queryClient, care, dataUpdatedAt]);
}
