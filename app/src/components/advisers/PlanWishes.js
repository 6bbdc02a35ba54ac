import {FITNESSES, WEEKDAYS} from '@equestrian/rules';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, DateTimeField, FieldFrame} from '../base';
import {clockTimeOf, dateAt, weekdayName} from '../../logic/advisers/wishes';

/** What the coach asks before planning. `wishes` is what `usePlanWishes` gives. */
export const PlanWishes = ({wishes: {values, change}}) => {
  const {t} = useTranslation();
  const {fitness, weekdays, time} = values;

  const toggle = day => {
    const next = WEEKDAYS.filter(
      each => weekdays.includes(each) !== (each === day),
    );
    change({weekdays: next});
  };

  return (
    <>
      <FieldFrame label={t('advisers.wishes.fitness')}>
        <ChipRow
          wrap
          role="radiogroup"
          aria-label={t('advisers.wishes.fitness')}>
          {FITNESSES.map(value => (
            <Chip
              key={value}
              title={t(`advisers.wishes.${value}`)}
              selected={value === fitness}
              onPress={() => change({fitness: value})}
            />
          ))}
        </ChipRow>
      </FieldFrame>
      {fitness !== 'unwell' && (
        <>
          <FieldFrame label={t('advisers.wishes.weekdays')}>
            <ChipRow
              wrap
              role="group"
              aria-label={t('advisers.wishes.weekdays')}>
              {WEEKDAYS.map(day => (
                <Chip
                  multiple
                  key={day}
                  title={weekdayName(day)}
                  label={weekdayName(day, 'long')}
                  selected={weekdays.includes(day)}
                  onPress={() => toggle(day)}
                />
              ))}
            </ChipRow>
          </FieldFrame>
          <DateTimeField
            mode="time"
            label={t('advisers.wishes.time')}
            value={dateAt(time)}
            onChange={date => change({time: clockTimeOf(date)})}
          />
        </>
      )}
    </>
  );
};
