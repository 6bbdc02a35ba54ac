import {StyleSheet, View} from 'react-native';
import {Card, Skeleton} from '../base';
import {radii, spacing} from '../../theme';

export const PostSkeleton = ({withPhoto}) => (
  <Card style={styles.card}>
    <View style={styles.byline}>
      <Skeleton width={40} height={40} radius={radii.pill} />
      <View style={styles.names}>
        <Skeleton width="45%" />
        <Skeleton width="30%" height={10} />
      </View>
    </View>
    <Skeleton />
    <Skeleton width="70%" />
    {withPhoto && <Skeleton height={220} radius={radii.photo} />}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  byline: {flexDirection: 'row', alignItems: 'center', gap: 10},
  names: {flex: 1, gap: spacing.sm},
});
