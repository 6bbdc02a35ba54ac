import {CALENDAR_LIMITS, occurrenceChangesSchema} from '@equestrian/rules';
import {endOfDay} from 'date-fns/endOfDay';
import {isSameDay} from 'date-fns/isSameDay';
import {min} from 'date-fns/min';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Banner, Button, Chip, ChipRow, DateTimeField, FormField} from '../base';
import {useToday} from '../../hooks/calendar/useToday';
import {useApiForm} from '../../hooks/useApiForm';
import {errorMessage} from '../../i18n';
import {spacing} from '../../theme';
import {PhotosField} from '../records/PhotosField';

function sameTimeOn(day, time) {
  const date = new Date(day);
  date.setHours(new Date(time).getHours(), new Date(time).getMinutes());
  return date;
}

/** Asks when a visit took place, since the next may be counted from it. */
export const DoneStep = ({occurrence, actions, onBack, onDirty}) => {
  const {t} = useTranslation();
  const today = useToday();
  const planned = new Date(occurrence.startAt);
  const todayAtTime = min([sameTimeOn(today, planned), Date.now()]);
  const wasAsPlanned =
    occurrence.done || (occurrence.kind === 'training' && planned < today);
  const [when, setWhen] = useState(wasAsPlanned ? planned : todayAtTime);
  const [files, setFiles] = useState([]);
  const form = useApiForm({
    schema: occurrenceChangesSchema,
    defaultValues: {notes: ''},
    send: ({notes}) => {
      const time = min([when, Date.now()]).toISOString();
      return occurrence.done
        ? actions.redate(time)
        : actions.markDone(time, {note: notes, files});
    },
  });
  const shortcuts = [
    [t('calendar.strip.today'), todayAtTime],
    [t('calendar.sheet.asPlanned'), planned],
  ];

  return (
    <>
      <DateTimeField
        label={t('calendar.sheet.doneWhen')}
        value={when}
        maximumDate={endOfDay(today)}
        onChange={setWhen}
      />
      {!occurrence.done && planned < today && (
        <ChipRow wrap>
          {shortcuts.map(([title, date]) => (
            <Chip
              key={title}
              title={title}
              selected={isSameDay(date, when)}
              onPress={() => setWhen(date)}
            />
          ))}
        </ChipRow>
      )}
      {!occurrence.done && (
        <>
          <NotesField form={form} onChange={onDirty} />
          <PhotosField
            stays
            horseId={occurrence.horseId}
            photos={files}
            onAdd={added => {
              onDirty();
              setFiles([...files, ...added]);
            }}
            onRemove={file => setFiles(files.filter(each => each !== file))}
          />
        </>
      )}
      <StepButtons
        title={t(occurrence.done ? 'common.save' : 'calendar.actions.done')}
        loading={actions.isPending}
        onPress={form.submit}
        onBack={onBack}
      />
    </>
  );
};

export const MoveStep = ({occurrence, actions, onBack}) => {
  const {t} = useTranslation();
  const [when, setWhen] = useState(new Date(occurrence.startAt));

  return (
    <>
      <DateTimeField
        label={t('calendar.sheet.moveTo')}
        hint={occurrence.repeatWeeks && t('calendar.sheet.moveHint')}
        value={when}
        onChange={setWhen}
      />
      <StepButtons
        title={t('calendar.actions.move')}
        loading={actions.isPending}
        onPress={() => actions.move(when.toISOString())}
        onBack={onBack}
      />
    </>
  );
};

/** Edits the notes; or for a done visit `adds` one, which needs no signal. */
export const NotesStep = ({occurrence, actions, adds, onBack, onDirty}) => {
  const {t} = useTranslation();
  const form = useApiForm({
    schema: occurrenceChangesSchema,
    defaultValues: {notes: adds ? '' : occurrence.notes},
    send: ({notes}) => (adds ? actions.addNote : actions.saveNotes)(notes),
  });

  return (
    <>
      <NotesField autoFocus form={form} onChange={onDirty} />
      {form.formError && (
        <Banner tone="danger" message={errorMessage(form.formError)} />
      )}
      <StepButtons
        title={t('common.save')}
        loading={form.isSubmitting}
        onPress={form.submit}
        onBack={onBack}
      />
    </>
  );
};

const NotesField = ({form, ...props}) => {
  const {t} = useTranslation();
  return (
    <FormField
      multiline
      control={form.control}
      name="notes"
      label={t('calendar.editor.notes')}
      placeholder={t('calendar.sheet.notesExample')}
      limit={CALENDAR_LIMITS.notes}
      {...props}
    />
  );
};

const StepButtons = ({onBack, ...main}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.buttons}>
      <Button variant="quiet" title={t('common.back')} onPress={onBack} />
      <Button style={styles.main} {...main} />
    </View>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  main: {flexGrow: 1},
});
