import {isPastHorse, SEXES} from '@equestrian/rules';
import {useMemo, useState} from 'react';
import {useNextCare} from '../calendar/useNextCare';
import {useToday} from '../calendar/useToday';
import {useMatchingHorses} from './useMatchingHorses';

const NO_HORSES = [];
// Fewer than this are quicker to scroll than to search.
const SEARCH_FROM = 7;

const headingOver = (id, {length}) =>
  length ? [{type: 'heading', id, count: length}] : [];

function toRows(kept, former, care) {
  const own = kept.filter(({canEdit}) => canEdit);
  const shared = kept.filter(({canEdit}) => !canEdit);
  const past = [...own.filter(isPastHorse), ...former];
  const cardOf = horse => ({
    type: 'card',
    id: horse.id,
    horse,
    due: care[horse.id],
  });
  return [
    ...own.filter(horse => !isPastHorse(horse)).map(cardOf),
    ...headingOver('shared', shared),
    ...shared.map(cardOf),
    ...headingOver('past', past),
    ...past.map((horse, index) => ({
      type: horse.former ? 'former' : 'past',
      id: horse.former ? `former ${horse.id}` : horse.id,
      horse,
      first: index === 0,
      last: index === past.length - 1,
    })),
  ];
}

/** The rows of the Horses tab, and the search and filters that narrow them. */
export function useHorseList(horses = NO_HORSES, former = NO_HORSES) {
  const care = useNextCare();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const [chosenFilter, setFilter] = useState('all');
  const canSearch = horses.length >= SEARCH_FROM;
  const matches = useMatchingHorses(horses, canSearch ? typed : '');
  const formerMatches = useMatchingHorses(former, canSearch ? typed : '');

  const {count, filters} = useMemo(() => {
    const current = horses.filter(horse => !isPastHorse(horse));
    return {
      count: current.filter(({canEdit}) => canEdit).length,
      filters: [
        {name: 'all', test: () => true},
        {
          name: 'overdue',
          test: ({id}) => Date.parse(care[id]?.startAt) < today,
        },
        ...SEXES.map(name => ({name, test: ({sex}) => sex === name})),
      ]
        .map(filter => ({...filter, count: current.filter(filter.test).length}))
        .filter(each => each.name === 'all' || (canSearch && each.count > 0)),
    };
  }, [horses, care, today, canSearch]);
  const {name: filter, test} =
    filters.find(({name}) => name === chosenFilter) ?? filters[0];
  const rows = useMemo(
    () => toRows(matches.filter(test), formerMatches.filter(test), care),
    [matches, formerMatches, test, care],
  );

  return {count, filters, filter, rows, canSearch, typed, setTyped, setFilter};
}
