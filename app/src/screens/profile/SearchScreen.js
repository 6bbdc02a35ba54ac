import {TEXT_LIMITS} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {HorseIcon} from '../../assets/icons';
import {
  EmptyState,
  Screen,
  ScreenHeader,
  SearchField,
  Segments,
} from '../../components/base';
import {
  HorseResults,
  PeopleResults,
  SuggestedPeople,
} from '../../components/profile/SearchResults';
import {useDebounced} from '../../hooks/useDebounced';
import {spacing} from '../../theme';

const KINDS = ['people', 'horses'];

/** With `browsing`, no keyboard covers the suggestions. */
export const SearchScreen = ({route}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState('people');
  const query = useDebounced(typed.trim());

  return (
    <Screen surface="white">
      <ScreenHeader back>
        <SearchField
          autoFocus={!route.params?.browsing}
          label={t('profile.search.label')}
          placeholder={t(`profile.search.placeholder.${kind}`)}
          maxLength={TEXT_LIMITS.name}
          value={typed}
          onChangeText={setTyped}
        />
      </ScreenHeader>
      <Segments
        label={t('profile.search.kind')}
        options={KINDS.map(value => ({
          value,
          label: t(`profile.search.${value}`),
        }))}
        value={kind}
        onChange={setKind}
        style={styles.kinds}
      />
      {kind === 'people' &&
        (query ? <PeopleResults query={query} /> : <SuggestedPeople />)}
      {kind === 'horses' &&
        (query ? (
          <HorseResults query={query} />
        ) : (
          <EmptyState
            icon={HorseIcon}
            title={t('profile.search.horsesTitle')}
            message={t('profile.search.horsesMessage')}
          />
        ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  kinds: {marginBottom: spacing.sm, marginHorizontal: spacing.gutter},
});
