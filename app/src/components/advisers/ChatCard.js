import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text} from '../base';
import {colors, radii, shadows, spacing} from '../../theme';

export const ChatCard = ({icon, overline, title, children}) => (
  <Card role="group" aria-label={title} style={styles.card}>
    <View style={styles.head}>
      <View style={styles.tile}>
        <Icon icon={icon} tone="brand" />
      </View>
      <View style={styles.titles}>
        <Text variant="overline" tone="muted">
          {overline}
        </Text>
        <Text variant="cardTitle">{title}</Text>
      </View>
    </View>
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: {gap: spacing.md, ...shadows.soft},
  head: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  tile: {
    padding: spacing.sm,
    borderRadius: radii.photo,
    backgroundColor: colors.brandTint,
  },
  titles: {flex: 1},
});
