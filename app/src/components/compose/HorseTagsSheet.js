import {foldForSearch} from '@equestrian/rules';
import {FlashList} from '@shopify/flash-list';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  EmptyState,
  FieldFrame,
  Icon,
  ListRow,
  SearchField,
  Sheet,
} from '..';
import {radii, spacing} from '../../theme';
import {HorsePhoto} from '../horses/HorsePhoto';

export const HorseTagsSheet = ({
  horses,
  taggedIds,
  error,
  onToggle,
  ...sheet
}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      tall
      scroll={false}
      title={t('compose.horses.label')}
      footer={<Button title={t('common.done')} onPress={sheet.onClose} />}
      {...sheet}>
      <HorseSearch {...{horses, taggedIds, error, onToggle}} />
    </Sheet>
  );
};

// Mounted only while the sheet is open, so typing a post searches nothing.
const HorseSearch = ({horses, taggedIds, error, onToggle}) => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const wanted = foldForSearch(search);
  const matches = horses.filter(({name, registeredName}) =>
    foldForSearch(`${name} ${registeredName ?? ''}`).includes(wanted),
  );

  const renderHorse = ({item: horse}) => {
    const tagged = taggedIds.includes(horse.id);
    return (
      <ListRow
        role="checkbox"
        aria-checked={tagged}
        label={horse.name}
        title={horse.name}
        subtitle={horse.registeredName ?? horse.breed}
        leading={<HorsePhoto horse={horse} size={40} radius={radii.pill} />}
        trailing={
          <Icon
            icon={tagged ? CircleCheck : Circle}
            size={24}
            tone={tagged ? 'brand' : 'muted'}
          />
        }
        chevron={false}
        onPress={() => onToggle(horse)}
      />
    );
  };

  return (
    <>
      <FieldFrame error={error} style={styles.search}>
        <SearchField
          label={t('compose.horses.search')}
          value={search}
          onChangeText={setSearch}
        />
      </FieldFrame>
      <FlashList
        data={matches}
        keyExtractor={horse => horse.id}
        renderItem={renderHorse}
        ListEmptyComponent={
          <EmptyState compact title={t('compose.horses.noMatch')} />
        }
        maintainVisibleContentPosition={{disabled: true}}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
    </>
  );
};

const styles = StyleSheet.create({
  rows: {paddingHorizontal: spacing.sm},
  search: {marginHorizontal: spacing.formGutter, marginBottom: spacing.sm},
});
