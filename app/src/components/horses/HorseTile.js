import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';
import {Badge} from '../base/Badge';
import {Card} from '../base/Card';
import {Photo} from '../base/Photo';
import {Text} from '../base/Text';
import {horseFacts, joinFacts, statusWord} from './horseFacts';

const WIDTH = 156;
const MAX_GROWTH = 1.4;

/** Tiles widen with the system font, and a strip of them snaps by this. */
export const useHorseTileWidth = () =>
  Math.round(
    WIDTH * Math.min(MAX_GROWTH, Math.max(1, useWindowDimensions().fontScale)),
  );

/** A horse in a profile's strip. */
export const HorseTile = ({horse, onPress, style}) => {
  const width = useHorseTileWidth();
  const status = statusWord(horse);

  return (
    <Card
      flush
      label={joinFacts([horse.name, horseFacts(horse), status])}
      onPress={onPress}
      style={[{width}, style]}>
      <Photo photo={horse.photo} name={horse.name} style={styles.photo} />
      {status && <Badge tone="inverse" title={status} style={styles.status} />}
      <View style={styles.texts}>
        <Text variant="section" numberOfLines={1}>
          {horse.name}
        </Text>
        {Boolean(horse.breed) && (
          <Text variant="small" tone="muted" numberOfLines={1}>
            {horse.breed}
          </Text>
        )}
        <Text variant="small" tone="muted" numberOfLines={1}>
          {horseFacts(horse, {breed: false})}
        </Text>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  photo: {aspectRatio: 5 / 4},
  status: {position: 'absolute', top: spacing.sm, left: spacing.sm},
  texts: {paddingVertical: 10, paddingHorizontal: spacing.md},
});
