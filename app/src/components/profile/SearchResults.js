import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {EmptyState, Overline, PagedList} from '../base';
import {useOpenHorse} from '../../hooks/profile/useOpenHorse';
import {
  useHorseSearch,
  usePeopleSearch,
  useSuggestedPeople,
} from '../../hooks/profile/useSearch';
import {spacing} from '../../theme';
import {horseFacts} from '../horses/horseFacts';
import {HorseRow} from '../horses/HorseRow';
import {FoundPersonRow} from './FoundPersonRow';
import {PeopleList} from './PeopleList';

const renderPerson = ({item, index}) => (
  <FoundPersonRow person={item} divided={index > 0} />
);

const FoundPeople = props => (
  <PeopleList
    renderItem={renderPerson}
    keyboardDismissMode="on-drag"
    {...props}
  />
);

export const SuggestedPeople = () => {
  const {t} = useTranslation();
  const people = useSuggestedPeople();
  return (
    <FoundPeople
      query={people}
      header={
        people.items.length > 0 && (
          <Overline style={styles.heading}>
            {t('profile.search.suggested')}
          </Overline>
        )
      }
      empty={
        <EmptyState
          icon={Users}
          title={t('profile.search.aloneTitle')}
          message={t('profile.search.aloneMessage')}
        />
      }
    />
  );
};

export const PeopleResults = ({query}) => {
  const {t} = useTranslation();
  return (
    <FoundPeople
      // Each search starts from the top.
      key={query}
      query={usePeopleSearch(query)}
      empty={
        <EmptyState
          icon={SearchX}
          title={t('profile.search.noPeople', {query})}
          message={t('profile.search.noPeopleMessage')}
        />
      }
    />
  );
};

export const HorseResults = ({query}) => {
  const {t} = useTranslation();
  const horses = useHorseSearch(query);
  const openHorse = useOpenHorse();

  const renderHorse = ({item}) => (
    <HorseRow
      horse={item}
      subtitle={`${horseFacts(item)}\n${item.owner.displayName}`}
      onPress={() => openHorse(item)}
      style={styles.horse}
    />
  );

  return (
    <PagedList
      key={query}
      query={horses}
      gap={0}
      renderItem={renderHorse}
      keyboardDismissMode="on-drag"
      empty={
        <EmptyState
          icon={SearchX}
          title={t('profile.search.noHorses', {query})}
          message={t('profile.search.horsesMessage')}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.sm, paddingBottom: spacing.xs},
  horse: {paddingHorizontal: 0},
});
