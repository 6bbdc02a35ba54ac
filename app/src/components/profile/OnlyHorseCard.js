import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {Card, Icon, Photo, Text} from '../base';
import {spacing} from '../../theme';
import {horseFacts, joinFacts, statusWord} from '../horses/horseFacts';
import {HorsePhoto} from '../horses/HorsePhoto';

/** Someone's one horse gets the whole width, and room for the start of its story. */
export const OnlyHorseCard = ({horse, onPress}) => {
  const facts = horseFacts(horse);
  const status = statusWord(horse);

  return (
    <Card
      flush
      label={joinFacts([horse.name, facts, status])}
      onPress={onPress}>
      {horse.photo && (
        <Photo
          photo={horse.photo}
          name={horse.name}
          size="card"
          style={styles.photo}
        />
      )}
      <View style={styles.caption}>
        <View style={styles.row}>
          {!horse.photo && <HorsePhoto horse={horse} size={56} />}
          <View style={styles.texts}>
            <Text variant="section" numberOfLines={3}>
              {horse.name}
            </Text>
            <Text variant="small" tone="muted">
              {joinFacts([facts, status])}
            </Text>
          </View>
          <Icon icon={ChevronRight} size={18} tone="muted" />
        </View>
        {Boolean(horse.story) && (
          <Text variant="small" tone="long" numberOfLines={2}>
            {horse.story}
          </Text>
        )}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  photo: {aspectRatio: 16 / 9},
  caption: {gap: 6, padding: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
