import {eventChangesSchema, movesReplacedBy} from '@equestrian/rules';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner} from '../base';
import {findEvent, offsetsOf} from '../../logic/calendar/agenda';
import {replacing} from '../../hooks/calendar/names';
import {planChanges} from '../../hooks/calendar/useEventForm';
import {formatDay} from '../../i18n';

/** Above the editor of a series: what saving it now would reach and replace. */
export const SeriesNote = ({control, calendar, occurrence, companions}) => {
  const {t} = useTranslation();
  const [startAt, repeatWeeks] = useWatch({
    control,
    name: ['startAt', 'repeatWeeks'],
  });
  const {data: changes} = eventChangesSchema.safeParse(
    planChanges(occurrence, {startAt, repeatWeeks}),
  );
  const replaced = [
    findEvent(calendar, occurrence.id),
    ...companions.map(({event}) => event),
  ].flatMap(event =>
    event && changes
      ? movesReplacedBy(event, changes, offsetsOf(calendar))
      : [],
  );

  const message = t('calendar.editor.seriesNote', {
    day: formatDay(occurrence.startAt),
    context: occurrence.hasOwnNote ? 'noted' : undefined,
  });
  return <Banner tone="brand" message={replacing(message, replaced)} />;
};
