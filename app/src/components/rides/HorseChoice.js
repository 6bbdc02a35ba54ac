import {useTranslation} from 'react-i18next';
import {Banner, Chip, ChipRow, FieldFrame} from '../base/index';
import {HorseChip} from '../horses/HorseChip';

/** Asks who was ridden. `choice` is from `useHorseChoice`. */
export const HorseChoice = ({choice, onChoose}) => {
  const {t} = useTranslation();
  const {horses, chosen, isLoaded, refetch} = choice;
  return (
    <>
      <FieldFrame label={t('rides.finish.horse')}>
        <ChipRow wrap role="radiogroup" aria-label={t('rides.finish.horse')}>
          {horses.map(horse => (
            <HorseChip
              key={horse.id}
              horse={horse}
              selected={horse === chosen}
              onPress={() => onChoose(horse.id)}
            />
          ))}
          <Chip
            title={t('rides.finish.noHorse')}
            selected={!chosen}
            onPress={() => onChoose(null)}
          />
        </ChipRow>
      </FieldFrame>
      {!isLoaded && (
        <Banner
          message={t('rides.finish.horsesMissing')}
          action={{title: t('common.retry'), onPress: () => refetch()}}
        />
      )}
    </>
  );
};
