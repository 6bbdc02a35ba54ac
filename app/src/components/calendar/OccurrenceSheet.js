import {isOpen, mayCorrect, mayPlan} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {isSameDay} from 'date-fns/isSameDay';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import FastForward from 'lucide-react-native/icons/fast-forward';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button, IconButton, ListRow, Sheet, useConfirmLeave} from '../base';
import {findOccurrence, isOnSchedule} from '../../logic/calendar/agenda';
import {useCompanions, useHorseNames} from '../../hooks/calendar/useCompanions';
import {useOccurrenceActions} from '../../hooks/calendar/useOccurrenceActions';
import {useToday} from '../../hooks/calendar/useToday';
import {useKeeper} from '../../hooks/sharers/useKeeper';
import {formatDay} from '../../i18n';
import {isWaiting} from '../../logic/calendar/ticks';
import {sizes, spacing} from '../../theme';
import {joinFacts} from '../horses/horseFacts';
import {RecordPhotos} from '../records/RecordPhotos';
import {AllHorsesChoice} from './AllHorsesChoice';
import {OccurrenceFacts} from './OccurrenceFacts';
import {DoneStep, MoveStep, NotesStep} from './OccurrenceSteps';
import {kindName} from './wording';

const STEPS = {
  done: DoneStep,
  move: MoveStep,
  notes: NotesStep,
  addNote: NotesStep,
};

/** One occurrence and all that can be done to it. Mount it to open it. */
export const OccurrenceSheet = ({calendar, opened, nameHorse, onClosed}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirmLeave = useConfirmLeave();
  const today = useToday();
  const [visible, setVisible] = useState(true);
  const [step, setStep] = useState(null);
  const [hasTyped, setHasTyped] = useState(false);
  const [wantsAll, setWantsAll] = useState(true);
  const close = () => setVisible(false);

  // Once deleted it is gone from the calendar, but the sheet has yet to leave.
  const occurrence = findOccurrence(calendar, opened) ?? opened;
  const {id, horseId, scheduledAt, startAt, done} = occurrence;
  const companions = useCompanions(occurrence);
  const [horseName] = useHorseNames()([horseId]);
  const keeper = useKeeper(horseId);
  const mayChange =
    isWaiting(occurrence) || (done ? mayCorrect : mayPlan)(keeper, occurrence);
  // There is no record to correct until the server has the tick.
  const canCorrect = mayChange && !isWaiting(occurrence);
  const allHorses = wantsAll && companions.onTheDay.length > 0;
  const actions = useOccurrenceActions({
    calendar,
    occurrence,
    companions,
    allHorses,
    onDone: close,
  });

  const leaveStep = then => async () => {
    const mayLeave = !hasTyped || (await confirmLeave());
    if (mayLeave) {
      setHasTyped(false);
      then();
    }
  };

  const edit = () => {
    close();
    navigation.push('EventEditor', {horseId, id, scheduledAt, allHorses});
  };

  const planFollowUp = () => {
    const {kind, title} = occurrence;
    close();
    navigation.push('EventEditor', {horseId, followed: {kind, title, startAt}});
  };

  // Care may have been early or late; a past training session seldom was.
  const happenedAsPlanned =
    isSameDay(startAt, today) ||
    (occurrence.kind === 'training' && Date.parse(startAt) < today);
  const mainAction = isOpen(occurrence)
    ? {
        icon: Check,
        title: t('calendar.actions.done'),
        onPress: () =>
          happenedAsPlanned ? actions.markDone() : setStep('done'),
      }
    : {
        variant: 'black',
        title: t(
          done ? 'calendar.actions.notDone' : 'calendar.actions.restore',
        ),
        onPress: actions.reopen,
      };

  const rows = [
    actions.shiftOffer && {
      icon: FastForward,
      title: t('calendar.shift.row'),
      subtitle: t('calendar.shift.rowHint', {
        day: formatDay(actions.shiftOffer.nextAt),
      }),
      onPress: actions.shift,
    },
    !occurrence.skipped &&
      canCorrect && {
        icon: CalendarClock,
        title: t(done ? 'calendar.actions.redate' : 'calendar.actions.moveOne'),
        onPress: () => setStep(done ? 'done' : 'move'),
      },
    isOpen(occurrence) &&
      mayChange && {
        icon: CircleSlash,
        title: t('calendar.actions.skip'),
        onPress: actions.skip,
      },
    isOpen(occurrence) &&
      happenedAsPlanned && {
        icon: Check,
        title: t('calendar.actions.doneWithNote'),
        onPress: () => setStep('done'),
      },
    (done || (mayChange && !occurrence.notes)) && {
      icon: NotebookPen,
      title: t('calendar.actions.addNote'),
      onPress: () => setStep(done ? 'addNote' : 'notes'),
    },
    occurrence.notes &&
      canCorrect && {
        icon: Pencil,
        title: t('calendar.actions.editNote'),
        onPress: () => setStep('notes'),
      },
    done &&
      occurrence.kind !== 'training' && {
        icon: CalendarPlus,
        title: t('records.followUp.plan'),
        onPress: planFollowUp,
      },
  ];

  const footer = (
    <View style={styles.footer}>
      {canCorrect && (
        <IconButton
          icon={Trash}
          variant="danger"
          size={sizes.control}
          label={t(`calendar.actions.${done ? 'deleteRecord' : 'delete'}`)}
          onPress={actions.remove}
        />
      )}
      {canCorrect && (done || isOnSchedule(calendar, occurrence)) && (
        <IconButton
          icon={Pencil}
          size={sizes.control}
          label={t(`calendar.editor.${done ? 'record' : 'edit'}`)}
          onPress={edit}
        />
      )}
      <Button loading={actions.isPending} style={styles.main} {...mainAction} />
    </View>
  );

  const Step = STEPS[step];
  const horsesChoice = Step !== NotesStep && (
    <AllHorsesChoice
      companions={companions.onTheDay}
      value={allHorses}
      onChange={setWantsAll}
    />
  );

  return (
    <Sheet
      visible={visible}
      overline={joinFacts([kindName(occurrence.kind), nameHorse && horseName])}
      title={occurrence.title}
      footer={!Step && (mayChange || isOpen(occurrence)) && footer}
      onClose={leaveStep(close)}
      onClosed={onClosed}>
      {Step ? (
        <>
          {horsesChoice}
          <Step
            occurrence={occurrence}
            actions={actions}
            adds={step === 'addNote'}
            onDirty={() => setHasTyped(true)}
            onBack={leaveStep(() => setStep(null))}
          />
        </>
      ) : (
        <>
          <OccurrenceFacts
            calendar={calendar}
            occurrence={occurrence}
            companions={companions.onTheDay}
          />
          {done && <RecordPhotos occurrence={occurrence} onOpen={close} />}
          {horsesChoice}
          <View style={styles.rows}>
            {rows.filter(Boolean).map(row => (
              <ListRow
                key={row.title}
                divided
                chevron={false}
                disabled={actions.isPending}
                {...row}
              />
            ))}
          </View>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  rows: {marginLeft: -spacing.lg},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  main: {flexGrow: 1},
});
