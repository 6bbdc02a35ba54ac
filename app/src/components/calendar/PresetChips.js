import {EVENT_PRESETS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../base';

/** `routine` leaves out the presets that happen once. */
export const PresetChips = ({routine, onChoose, ...rowProps}) => {
  const {t} = useTranslation();
  const presets = Object.keys(EVENT_PRESETS).filter(
    preset => !routine || EVENT_PRESETS[preset].repeatWeeks,
  );
  return (
    <ChipRow {...rowProps}>
      {presets.map(preset => (
        <Chip
          key={preset}
          tinted
          title={t(`calendar.presets.${preset}`)}
          onPress={() => onChoose(preset)}
        />
      ))}
    </ChipRow>
  );
};
