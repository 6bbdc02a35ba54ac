import {foldForSearch} from '@equestrian/rules';
import {FlashList} from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, EmptyState, Icon, SearchField, Sheet} from '..';
import {spacing} from '../../theme';
import {HorseRow} from '../horses/HorseRow';

/** A searchable sheet of horses, for more of them than chips can show. */
export const HorseFinder = ({visible, multiple, onClose, ...list}) => {
  const {t} = useTranslation();
  return (
    <Sheet
      tall
      scroll={false}
      visible={visible}
      title={t('calendar.finder.title')}
      footer={multiple && <Button title={t('common.done')} onPress={onClose} />}
      onClose={onClose}>
      <Matches role={multiple ? 'checkbox' : 'radio'} {...list} />
    </Sheet>
  );
};

const Matches = ({horses, chosen, role, onChoose}) => {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const wanted = foldForSearch(text);

  const renderHorse = ({item}) => (
    <HorseRow
      horse={item}
      role={role}
      aria-checked={chosen.includes(item.id)}
      chevron={false}
      {...(chosen.includes(item.id) && {
        trailing: <Icon icon={Check} tone="brand" strokeWidth={3} />,
      })}
      onPress={() => onChoose(item.id)}
      style={styles.row}
    />
  );

  return (
    <>
      <SearchField
        label={t('calendar.finder.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <FlashList
        key={wanted}
        data={horses.filter(({name}) => foldForSearch(name).includes(wanted))}
        renderItem={renderHorse}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState compact title={t('calendar.finder.none')} />
        }
      />
    </>
  );
};

const styles = StyleSheet.create({
  search: {marginHorizontal: spacing.formGutter, marginBottom: spacing.sm},
  row: {paddingHorizontal: spacing.formGutter},
});
