import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ChipRow} from '../base';

/** Questions to start from. */
export const IdeaChips = ({adviser, onPress, wrap}) => {
  const {t} = useTranslation();
  return (
    <ChipRow wrap={wrap}>
      {t(`advisers.${adviser}.ideas`, {returnObjects: true}).map(idea => (
        <Chip
          key={idea}
          title={idea}
          onPress={() => onPress(idea)}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
};

const styles = StyleSheet.create({
  chip: {maxWidth: '100%'},
});
