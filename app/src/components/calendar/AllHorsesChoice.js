import {useTranslation} from 'react-i18next';
import {FieldFrame, Segments} from '../base';
import {companionsText} from '../../hooks/calendar/names';

/** Whether a change to a shared visit reaches its other horses. */
export const AllHorsesChoice = ({companions, value, onChange}) => {
  const {t} = useTranslation();

  if (companions.length === 0) {
    return null;
  }
  const label = t('calendar.visit.changesApplyTo');
  return (
    <FieldFrame
      label={label}
      hint={t(value ? 'calendar.visit.also' : 'calendar.visit.not', {
        names: companionsText(companions),
      })}>
      <Segments
        label={label}
        value={value}
        onChange={onChange}
        options={[
          {
            value: true,
            label: t('calendar.visit.all', {
              count: companions.length,
              total: companions.length + 1,
            }),
          },
          {value: false, label: t('calendar.visit.one')},
        ]}
      />
    </FieldFrame>
  );
};
