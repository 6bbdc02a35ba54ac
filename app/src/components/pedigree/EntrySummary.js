import {StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Badge} from '../base/Badge';
import {Text} from '../base/Text';
import {breedingLine, entryFacts, sourceName} from './wording';

/** What tells an entry from its namesakes. It may be known by name alone. */
export const EntrySummary = ({entry, style}) => (
  <View style={style}>
    <View style={styles.heading}>
      <Text variant="bodyStrong" style={styles.name}>
        {entry.name}
      </Text>
      {Boolean(entry.source || entry.generated) && (
        <Badge
          tone={entry.generated ? 'warning' : 'muted'}
          title={sourceName(entry)}
        />
      )}
    </View>
    {[entryFacts(entry), breedingLine(entry.sireName, entry.damName)]
      .filter(Boolean)
      .map(line => (
        <Text key={line} variant="small" tone="muted">
          {line}
        </Text>
      ))}
  </View>
);

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: {flexShrink: 1},
});
