import {
  foldForSearch,
  hasEveryWord,
  readSearch,
  rideEntry,
  soonestFirst,
  visitEntries,
} from '@equestrian/rules';
import {useMemo} from 'react';
import {i18n} from '../../i18n';
import {history} from '../../logic/calendar/agenda';
import {withMonths} from './useAgenda';
import {useDiaryRides} from './useDiaryRides';
import {useToday} from './useToday';

function searchTextOf({kind, occurrences: [{title, notes} = {}] = []}) {
  return foldForSearch(
    [i18n.t(`calendar.kinds.${kind}`), title, notes].join(' '),
  );
}

/** List items for a horse's past, newest first: of one `kind`, and holding what was `typed`. */
export function useHistory({horseId, calendar, kind, typed}) {
  const today = useToday();
  const rides = useDiaryRides({horseId, ofHorse: true, since: 0});
  const entries = useMemo(
    () =>
      calendar
        ? visitEntries(history(calendar, today))
            .concat(rides.map(rideEntry))
            .sort((a, b) => soonestFirst(b, a))
        : [],
    [calendar, rides, today],
  );
  const isSearching = typed !== '';
  const texts = useMemo(
    () => isSearching && entries.map(searchTextOf),
    [isSearching, entries],
  );

  return useMemo(() => {
    const {words} = readSearch(typed);
    return withMonths(
      entries.filter(
        (entry, index) =>
          (!kind || entry.kind === kind) &&
          (!texts || hasEveryWord(texts[index], words)),
      ),
    );
  }, [entries, texts, kind, typed]);
}
