import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DateTimeField} from '../base';
import {NumberChoice} from './NumberChoice';
import {durationText} from './wording';

/** The `startAt` of an event's or a class's form. */
export const StartField = ({control}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name: 'startAt'});
  return (
    <DateTimeField
      label={t('calendar.editor.when')}
      value={field.value}
      error={fieldState.error}
      onChange={date => field.onChange(date.toISOString())}
    />
  );
};

/** Its `durationMin`, with a chip for each of `usualMinutes`. */
export const DurationField = ({control, usualMinutes}) => {
  const {t} = useTranslation();
  return (
    <NumberChoice
      control={control}
      name="durationMin"
      label={t('calendar.editor.duration')}
      otherLabel={t('calendar.editor.minutes')}
      values={usualMinutes}
      titleOf={durationText}
    />
  );
};
