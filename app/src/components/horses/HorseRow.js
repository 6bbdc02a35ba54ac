import {StyleSheet, useWindowDimensions} from 'react-native';
import {radii, spacing} from '../../theme';
import {Badge} from '../Badge';
import {ListRow} from '../ListRow';
import {horseFacts, joinFacts, statusWord} from './horseFacts';
import {HorsePhoto} from './HorsePhoto';

// Above this, a badge would leave the name too little room.
const BADGE_UP_TO_FONT_SCALE = 1.2;

/** A ListRow for a horse. `subtitle` replaces its facts. */
export const HorseRow = ({
  horse,
  subtitle = horseFacts(horse),
  style,
  ...props
}) => {
  const hasRoom = useWindowDimensions().fontScale <= BADGE_UP_TO_FONT_SCALE;
  const status = statusWord(horse);

  return (
    <ListRow
      title={horse.name}
      subtitle={joinFacts([subtitle, !hasRoom && status])}
      leading={<HorsePhoto horse={horse} size={44} radius={radii.row} />}
      trailing={hasRoom && status && <Badge title={status} />}
      style={[styles.row, style]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  row: {paddingHorizontal: spacing.md},
});
