import {isPastHorse} from '@equestrian/rules';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, FieldFrame} from '..';
import {useOwnHorses} from '../../hooks/horses/useHorses';
import {HorseChip} from '../horses/HorseChip';
import {HorseFinderSheet} from '../horses/HorseFinderSheet';

const CHIPS_SHOWN = 12;

/** Which other horses a new event is for. */
export const CompanionsField = ({control, horseId}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'withHorseIds'});
  const [isFinding, setIsFinding] = useState(false);
  const others = (useOwnHorses().data ?? []).filter(
    horse => horse.id !== horseId && !isPastHorse(horse),
  );

  if (others.length === 0) {
    return null;
  }
  const chosen = field.value;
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
        {others
          .filter(({id}, index) => index < CHIPS_SHOWN || chosen.includes(id))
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
