import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {colors, radii, spacing} from '../../theme';
import {Text} from '../base/Text';

/** "×2", for an ancestor that fills several slots. */
export const RepeatCount = ({count}) => {
  const {t} = useTranslation();
  return count > 1 ? (
    <View style={styles.pill}>
      <Text variant="tab" tone="brand" style={styles.text}>
        {t('pedigree.repeats.badge', {count})}
      </Text>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  pill: {
    paddingVertical: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  text: {fontWeight: '700'},
});
