import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EditorScreen,
  useLeaveGuard,
  useToast,
} from '../../components/base';
import {AllHorsesChoice} from '../../components/calendar/AllHorsesChoice';
import {EventFields} from '../../components/calendar/EventFields';
import {useCalendar} from '../../hooks/calendar/useCalendar';
import {useCompanions} from '../../hooks/calendar/useCompanions';
import {findEditable, useEventForm} from '../../hooks/calendar/useEventForm';
import {formatDay} from '../../i18n';

/** Params: `horseId`, then `id` and `scheduledAt` to edit, or a `day` or `preset` to start from. */
export const EventEditorScreen = ({navigation, route: {params}}) => {
  const {t} = useTranslation();
  const toast = useToast();
  const calendar = useCalendar(params.horseId).data;
  // As it was on opening: saving may split the series or move this date away.
  const [occurrence] = useState(
    () => params.id && findEditable(calendar, params),
  );
  const [allHorses, setAllHorses] = useState(params.allHorses);
  const companions = useCompanions(occurrence);

  const form = useEventForm({
    ...params,
    occurrence,
    allHorses,
    onSaved: ({startAt}) => {
      release();
      navigation.goBack();
      toast.show(t('calendar.toast.saved', {day: formatDay(startAt)}));
    },
  });
  const release = useLeaveGuard(form.formState.isDirty);

  return (
    <EditorScreen
      form={form}
      title={t(occurrence ? 'calendar.editor.edit' : 'calendar.editor.new')}
      submitTitle={t('common.save')}>
      {Boolean(occurrence?.repeatWeeks) && (
        <Banner
          tone="brand"
          message={t('calendar.editor.seriesNote', {
            day: formatDay(occurrence.scheduledAt),
          })}
        />
      )}
      <AllHorsesChoice
        companions={companions}
        value={allHorses}
        onChange={setAllHorses}
      />
      <EventFields form={form} horseId={params.horseId} isNew={!occurrence} />
    </EditorScreen>
  );
};
