import {formatHeight} from '@equestrian/rules';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Icon, Text} from '../base';
import {spacing} from '../../theme';
import {CareRow} from '../calendar/CareRow';
import {horseBreeding} from '../pedigree/wording';
import {horseFacts, joinFacts, statusWord} from './horseFacts';
import {HorsePhoto} from './HorsePhoto';
import {useIsCramped} from './useIsCramped';

/** A horse that you keep, with the care that is `due` next. */
export const HorseCard = memo(({horse, due, onOpen}) => {
  const {t} = useTranslation();
  const cramped = useIsCramped();
  const more = joinFacts([
    horse.colour,
    horse.heightCm && formatHeight(horse.heightCm),
  ]);
  const ownLines = due || cramped ? [] : [more, horseBreeding(horse)];
  const extraLines = horse.canEdit
    ? ownLines
    : [t('sharers.sharedBy', {name: horse.owner.displayName})];
  const status = statusWord(horse);

  return (
    <Card onPress={() => onOpen(horse.id)} style={styles.card}>
      <View style={styles.row}>
        <HorsePhoto horse={horse} size={cramped ? 72 : 96} />
        <View style={styles.texts}>
          <View style={styles.heading}>
            <Text variant="section" numberOfLines={2} style={styles.name}>
              {horse.name}
            </Text>
            {status && !cramped && <Badge title={status} />}
            <Icon icon={ChevronRight} size={18} tone="muted" />
          </View>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {joinFacts([horseFacts(horse), cramped && status])}
          </Text>
          {extraLines.filter(Boolean).map(line => (
            <Text key={line} variant="small" tone="muted" numberOfLines={1}>
              {line}
            </Text>
          ))}
          {!cramped && <CareRow item={due} style={styles.care} />}
        </View>
      </View>
      {cramped && <CareRow item={due} style={styles.care} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {padding: 9},
  row: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1, justifyContent: 'center'},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  name: {flex: 1},
  care: {marginTop: 6},
});
