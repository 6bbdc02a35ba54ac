import {EVENT_PRESETS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '../base';

export const PresetChips = ({onChoose, ...rowProps}) => {
  const {t} = useTranslation();
  return (
    <ChipRow {...rowProps}>
      {Object.keys(EVENT_PRESETS).map(preset => (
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
