import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, Text} from '../base';
import {colors, radii, spacing} from '../../theme';

export const CaughtUpLine = () => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <View style={styles.rule} />
      <View style={styles.tick}>
        <Icon icon={Check} size={12} strokeWidth={3.5} tone="inverse" />
      </View>
      <Text role="heading" variant="bodyStrong" style={styles.words}>
        {t('feed.caughtUp')}
      </Text>
      <View style={styles.rule} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  rule: {flex: 1, height: 1, backgroundColor: colors.line},
  tick: {
    marginLeft: spacing.xs,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
  words: {flexShrink: 1, marginRight: spacing.xs},
});
