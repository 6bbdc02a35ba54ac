import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EditorScreen, useLeaveGuard, useToast} from '../../components/base';
import {AllHorsesChoice} from '../../components/calendar/AllHorsesChoice';
import {EventFields} from '../../components/calendar/EventFields';
import {SeriesNote} from '../../components/calendar/SeriesNote';
import {useCalendar} from '../../hooks/calendar/useCalendar';
import {useCompanions} from '../../hooks/calendar/useCompanions';
import {findEditable, useEventForm} from '../../hooks/calendar/useEventForm';
import {useOfferReminders} from '../../hooks/reminders/useReminderSettings';
import {formatDay} from '../../i18n';

/** Params: `horseId`, then `id` and `scheduledAt` to edit, or a `day`, `preset` or `followed` visit to start from. */
export const EventEditorScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const offerReminders = useOfferReminders();
  const calendar = useCalendar(params.horseId).data;
  // As it was on opening: saving may split the series or move this date away.
  const [occurrence] = useState(
    () => params.id && findEditable(calendar, params),
  );
  const [wantsAll, setWantsAll] = useState(params.allHorses);
  // A done visit is one horse's record.
  const companions = useCompanions(occurrence?.done ? null : occurrence).inPlan;
  const allHorses = Boolean(wantsAll) && companions.length > 0;

  const form = useEventForm({
    ...params,
    occurrence,
    allHorses,
    onSaved: ({startAt}) => {
      release();
      navigation.goBack();
      toast.show(t('calendar.toast.saved', {day: formatDay(startAt)}));
      offerReminders();
    },
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const purpose = occurrence?.isRecord ? 'record' : occurrence ? 'edit' : 'new';

  return (
    <EditorScreen
      form={form}
      title={t(`calendar.editor.${purpose}`)}
      submitTitle={t('common.save')}>
      {Boolean(occurrence?.repeatWeeks) && !occurrence.isRecord && (
        <SeriesNote
          control={form.control}
          calendar={calendar}
          occurrence={occurrence}
          companions={allHorses ? companions : []}
        />
      )}
      <AllHorsesChoice
        companions={companions}
        value={allHorses}
        onChange={setWantsAll}
      />
      <EventFields
        form={form}
        horseId={params.horseId}
        isNew={!occurrence}
        isRecord={occurrence?.isRecord}
      />
    </EditorScreen>
  );
};
