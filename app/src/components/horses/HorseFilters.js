import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow, SearchField} from '../base';
import {spacing} from '../../theme';

/** The search field and chips over a long list; `list` is `useHorseList`'s. */
export const HorseFilters = ({list}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.filters}>
      <SearchField
        label={t('horses.list.search')}
        value={list.typed}
        onChangeText={list.setTyped}
      />
      <ChipRow>
        {list.filters.map(({name, count}) => (
          <Chip
            key={name}
            title={t(`horses.list.filters.${name}`, {total: count})}
            selected={name === list.filter}
            onPress={() => list.setFilter(name)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

const styles = StyleSheet.create({
  filters: {gap: spacing.xs, paddingBottom: spacing.xs},
});
