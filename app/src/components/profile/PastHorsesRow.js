import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Text, useLargeText} from '../base';
import {colors, radii, spacing} from '../../theme';
import {HorsePhoto} from '../horses/HorsePhoto';

const FACES = 3;

export const PastHorsesRow = ({horses, onPress}) => {
  const {t} = useTranslation();
  const faces = horses.slice(0, useLargeText() ? 1 : FACES);
  return (
    <Card
      label={t('profile.horses.pastLabel', {count: horses.length})}
      onPress={onPress}
      style={styles.row}>
      <Text variant="row" style={styles.title}>
        {t('profile.horses.past')}
        <Text tone="muted"> {horses.length}</Text>
      </Text>
      <View style={styles.faces}>
        {faces.map(horse => (
          <View key={horse.id} style={styles.face}>
            <HorsePhoto horse={horse} size={28} radius={radii.pill} />
          </View>
        ))}
      </View>
      <Icon icon={ChevronRight} size={18} tone="muted" />
    </Card>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
  },
  title: {flex: 1},
  faces: {flexDirection: 'row', paddingLeft: spacing.sm},
  face: {
    marginLeft: -spacing.sm,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
  },
});
