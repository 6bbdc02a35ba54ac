import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../theme';
import {Skeleton} from './Skeleton';

/** Announces its skeleton `children` as loading; without any, draws a few rows. */
export const LoadingState = ({style, children}) => {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.state, style]}>
      {children ??
        ['60%', '45%', '70%'].map(width => (
          <SkeletonRow key={width} width={width} />
        ))}
    </View>
  );
};

const SkeletonRow = ({width}) => (
  <View style={styles.row}>
    <Skeleton width={56} height={56} radius={radii.photo} />
    <View style={styles.lines}>
      <Skeleton width={width} />
      <Skeleton width="35%" height={12} />
    </View>
  </View>
);

const styles = StyleSheet.create({
  state: {gap: spacing.md},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
  },
  lines: {flex: 1, gap: spacing.sm},
});
