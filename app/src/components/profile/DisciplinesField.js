import {DISCIPLINES, MAX_DISCIPLINES} from '@equestrian/rules';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, FieldFrame} from '../base';
import {disciplineName} from './personLine';

/** A form's `disciplines`, in the order in which they are chosen. */
export const DisciplinesField = ({control}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'disciplines'});
  const chosen = field.value;
  const label = t('profile.edit.disciplines');

  return (
    <FieldFrame
      label={label}
      aside={t('profile.edit.chosen', {
        chosen: chosen.length,
        most: MAX_DISCIPLINES,
      })}
      error={fieldState.error}>
      <ChipRow wrap role="group" aria-label={label}>
        {DISCIPLINES.map(discipline => {
          const selected = chosen.includes(discipline);
          return (
            <Chip
              multiple
              key={discipline}
              title={disciplineName(discipline)}
              selected={selected}
              disabled={!selected && chosen.length === MAX_DISCIPLINES}
              onPress={() =>
                field.onChange(
                  selected
                    ? chosen.filter(each => each !== discipline)
                    : [...chosen, discipline],
                )
              }
            />
          );
        })}
      </ChipRow>
    </FieldFrame>
  );
};
