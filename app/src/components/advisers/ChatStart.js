import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Chip, ChipRow, FieldFrame, QueryState, ScrollArea, Text} from '../base';
import {spacing} from '../../theme';
import {HorseChip} from '../horses/HorseChip';
import {IdeaChips} from './IdeaChips';
import {PlanWishes} from './PlanWishes';

/** A chat before its first question. `horse` is what `useChatHorse` gives. */
export const ChatStart = ({adviser, horse, wishes, onIdea}) => {
  const {t} = useTranslation();
  return (
    <ScrollArea contentContainerStyle={styles.content}>
      <Text tone="muted">{t(`advisers.${adviser}.intro`)}</Text>
      {horse.query && (
        <QueryState compact query={horse.query}>
          {() => <HorseChoice adviser={adviser} horse={horse} />}
        </QueryState>
      )}
      {wishes && <PlanWishes wishes={wishes} />}
      <FieldFrame label={t('advisers.chat.ideas')}>
        <IdeaChips wrap adviser={adviser} onPress={onIdea} />
      </FieldFrame>
    </ScrollArea>
  );
};

const HorseChoice = ({adviser, horse: {id, choices, choose}}) => {
  const {t} = useTranslation();
  const label = t(`advisers.${adviser}.pick`);

  if (choices.length === 0) {
    return <Text tone="long">{t(`advisers.${adviser}.noHorse`)}</Text>;
  }
  return (
    <FieldFrame label={label}>
      <ChipRow role="radiogroup" aria-label={label}>
        {choices.map(horse => (
          <HorseChip
            key={horse.id}
            horse={horse}
            selected={horse.id === id}
            onPress={() => choose(horse.id)}
          />
        ))}
        {adviser !== 'coach' && (
          <Chip
            title={t('advisers.chat.general')}
            selected={id === null}
            onPress={() => choose(null)}
          />
        )}
      </ChipRow>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  content: {gap: spacing.xxl, paddingTop: spacing.sm},
});
