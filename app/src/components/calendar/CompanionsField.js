import {CALENDAR_LIMITS, isPastHorse} from '@equestrian/rules';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, FieldFrame} from '../base';
import {useKeptHorses} from '../../hooks/horses/useKeptHorses';
import {HorseChip} from '../horses/HorseChip';
import {HorseFinderSheet} from '../horses/HorseFinderSheet';

const CHIPS_SHOWN = 12;
// Fewer than this are as quickly tapped one by one.
const ALL_FROM = 3;

/** Which other horses a new event is for. */
export const CompanionsField = ({control, horseId}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'withHorseIds'});
  const [isFinding, setIsFinding] = useState(false);
  const others = useKeptHorses().filter(
    horse => horse.id !== horseId && !isPastHorse(horse),
  );

  if (others.length === 0) {
    return null;
  }
  const chosen = field.value;
  const isAll = others.every(({id}) => chosen.includes(id));
  const offersAll =
    others.length >= ALL_FROM && others.length < CALENDAR_LIMITS.horsesPerVisit;
  const toggle = ({id}) =>
    field.onChange(
      chosen.includes(id)
        ? chosen.filter(each => each !== id)
        : [...chosen, id],
    );

  return (
    <FieldFrame
      label={t('calendar.editor.companions')}
      aside={t('common.optional')}
      error={fieldState.error}>
      <ChipRow wrap>
        {offersAll && (
          <Chip
            multiple
            title={t('calendar.editor.allCompanions', {count: others.length})}
            selected={isAll}
            onPress={() =>
              field.onChange(isAll ? [] : others.map(({id}) => id))
            }
          />
        )}
        {others
          .filter(
            ({id}, index) =>
              index < CHIPS_SHOWN || (!isAll && chosen.includes(id)),
          )
          .map(horse => (
            <HorseChip
              key={horse.id}
              multiple
              horse={horse}
              selected={chosen.includes(horse.id)}
              onPress={() => toggle(horse)}
            />
          ))}
        {others.length > CHIPS_SHOWN && (
          <Chip
            icon={Search}
            title={t('horses.finder.title')}
            onPress={() => setIsFinding(true)}
          />
        )}
      </ChipRow>
      <HorseFinderSheet
        multiple
        visible={isFinding}
        horses={others}
        chosenIds={chosen}
        onChoose={toggle}
        onClose={() => setIsFinding(false)}
      />
    </FieldFrame>
  );
};
