import {sexTerm} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Text} from '../base';
import {useHorse} from '../../hooks/horses/useHorses';
import {spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {HorseRow} from '../horses/HorseRow';
import {entryFacts, sourceName} from './wording';

/** Whose pedigree this is, where the entry comes from, and the horse's page if it has one. */
export const EntryCard = ({entry}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {data: horse} = useHorse(entry.horseId);

  return (
    <Card flush>
      <View style={styles.facts}>
        <Text role="heading" variant="heading">
          {entry.name}
        </Text>
        <Text variant="small" tone="muted">
          {joinFacts([
            entry.sex && t(`horses.sex.${sexTerm(entry)}`),
            entryFacts(entry),
          ])}
        </Text>
        {(entry.source === 'base' || !entry.horseId) && (
          <Badge
            tone={entry.generated ? 'warning' : 'muted'}
            title={
              entry.generated
                ? t('pedigree.generated.entry')
                : sourceName(entry)
            }
            style={styles.source}
          />
        )}
      </View>
      {horse && (
        <HorseRow
          divided
          horse={horse}
          subtitle={t('pedigree.entry.page', {owner: horse.owner.displayName})}
          onPress={() => navigation.push('Horse', {horseId: horse.id})}
          style={styles.page}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  facts: {paddingVertical: spacing.md, paddingHorizontal: spacing.lg},
  source: {alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm},
  page: {paddingHorizontal: spacing.lg},
});
