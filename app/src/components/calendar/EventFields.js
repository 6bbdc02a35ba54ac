import {CALENDAR_LIMITS, EVENT_KINDS, isPastHorse} from '@equestrian/rules';
import {addWeeks} from 'date-fns/addWeeks';
import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow, FieldFrame, FormField, Segments} from '../base';
import {isBeforeToday, presetValues} from '../../hooks/calendar/useEventForm';
import {useHorse} from '../../hooks/horses/useHorses';
import {formatDay} from '../../i18n';
import {spacing} from '../../theme';
import {CompanionsField} from './CompanionsField';
import {NumberChoice} from './NumberChoice';
import {PresetChips} from './PresetChips';
import {DurationField, StartField} from './TimeFields';
import {kindName, repeatText} from './wording';

const USUAL_MINUTES = [15, 30, 45, 60, 90, 120];
const USUAL_WEEKS = [null, 1, 6, 8, 12, 52];

export const EventFields = ({
  form: {control, setValue},
  horseId,
  isNew,
  isRecord,
}) => {
  const {t} = useTranslation();
  const horse = useHorse(horseId).data;
  const mayRepeat = !isRecord && !(horse && isPastHorse(horse));
  const {field: kind} = useController({control, name: 'kind'});
  const {field: done} = useController({control, name: 'done'});
  const weeks = useWatch({control, name: 'repeatWeeks'});
  const startAt = useWatch({control, name: 'startAt'});

  const applyPreset = preset => {
    const values = {
      ...presetValues(preset),
      ...(!mayRepeat && {repeatWeeks: null}),
    };
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, {shouldDirty: true, shouldValidate: true});
    }
  };

  return (
    <>
      {isNew && (
        <FieldFrame label={t('calendar.editor.presets')}>
          <PresetChips bleed={spacing.formGutter} onChoose={applyPreset} />
        </FieldFrame>
      )}
      <Segments
        label={t('calendar.editor.kind')}
        options={EVENT_KINDS.map(value => ({value, label: kindName(value)}))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormField
        control={control}
        name="title"
        label={t('calendar.editor.title')}
        aside={horse && t('calendar.editor.forHorse', {name: horse.name})}
        placeholder={t(`calendar.editor.example.${kind.value}`)}
        enterKeyHint="done"
      />
      <View style={styles.start}>
        <StartField control={control} />
        {isNew && isBeforeToday(startAt) && (
          <ChipRow wrap>
            <Chip
              multiple
              title={t('calendar.editor.alreadyDone')}
              selected={done.value}
              onPress={() => done.onChange(!done.value)}
            />
          </ChipRow>
        )}
      </View>
      <DurationField control={control} usualMinutes={USUAL_MINUTES} />
      {mayRepeat && (
        <NumberChoice
          control={control}
          name="repeatWeeks"
          label={t('calendar.editor.repeat')}
          otherLabel={t('calendar.editor.weeks')}
          values={USUAL_WEEKS}
          titleOf={count =>
            count ? repeatText(count, 'choice') : t('calendar.repeat.never')
          }
          hint={
            weeks >= 1 &&
            weeks <= CALENDAR_LIMITS.repeatWeeks &&
            t('calendar.repeat.preview', {
              second: formatDay(addWeeks(startAt, weeks)),
              third: formatDay(addWeeks(startAt, 2 * weeks)),
            })
          }
        />
      )}
      {isNew && <CompanionsField control={control} horseId={horseId} />}
      <FormField
        multiline
        control={control}
        name="notes"
        label={t('calendar.editor.notes')}
        aside={t('common.optional')}
        limit={CALENDAR_LIMITS.notes}
      />
    </>
  );
};

const styles = StyleSheet.create({
  start: {gap: spacing.xs},
});
