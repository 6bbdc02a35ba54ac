import PenLine from 'lucide-react-native/icons/pen-line';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Divider,
  EmptyState,
  ListRow,
  PagedList,
  SearchField,
  Touchable,
} from '../base';
import {useEntrySearch} from '../../hooks/pedigree/usePedigree';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';
import {EntrySummary} from './EntrySummary';

const NOT_ASKED = {data: [], refetch() {}};

/**
 * The body of a sheet that finds an entry. `first` lead the list, `exceptId` is left out,
 * `onType` offers to type the horse instead, and `error` is why a choice failed.
 */
export const EntrySearch = ({
  text,
  onChangeText,
  sex,
  source,
  first = [],
  exceptId,
  hint,
  error,
  disabled,
  onChoose,
  onType,
}) => {
  const {t} = useTranslation();
  const query = useEntrySearch(text, {sex, source});
  const name = text.trim();
  const matches = [...first, ...(name ? query.items : [])].filter(
    ({id}, index, all) =>
      id !== exceptId && all.findIndex(other => other.id === id) === index,
  );

  const renderEntry = ({item}) => (
    <Touchable
      disabled={disabled}
      onPress={() => onChoose(item)}
      style={styles.match}>
      <EntrySummary entry={item} />
    </Touchable>
  );

  return (
    <View style={styles.search}>
      <View style={styles.top}>
        <SearchField
          autoFocus
          label={t('pedigree.search.label')}
          value={text}
          onChangeText={onChangeText}
          autoCapitalize="words"
        />
        {error && <Banner tone="danger" message={errorMessage(error)} />}
      </View>
      {name || matches.length > 0 ? (
        <PagedList
          query={name ? query : NOT_ASKED}
          data={matches}
          renderItem={renderEntry}
          extraData={disabled}
          ItemSeparatorComponent={Divider}
          keyboardDismissMode="on-drag"
          empty={
            <EmptyState
              compact
              title={t('pedigree.search.none')}
              message={t('pedigree.search.noneHint')}
            />
          }
          contentContainerStyle={styles.list}
        />
      ) : (
        <EmptyState compact title={t('pedigree.search.start')} message={hint} />
      )}
      {/* Last, since a typed horse has none of the base's ancestors. */}
      {onType && (
        <ListRow
          icon={PenLine}
          tone="brand"
          title={t(name ? 'pedigree.search.typeName' : 'pedigree.search.type', {
            name,
          })}
          onPress={onType}
          style={styles.type}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  search: {flex: 1},
  top: {
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.formGutter,
  },
  type: {paddingHorizontal: spacing.formGutter},
  list: {paddingHorizontal: spacing.formGutter},
  match: {justifyContent: 'center', paddingVertical: 10},
});
