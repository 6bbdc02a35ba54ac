import {useNavigation} from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner, Button, FieldFrame} from '../base';
import {useRemovePlan, useSavePlan} from '../../hooks/advisers/usePlanActions';
import {ChatCard} from './ChatCard';
import {PlanSession} from './PlanSession';

export const PlanCard = ({reply, horseId}) => {
  const {t} = useTranslation();
  // A chat that the phone kept may have no `savedSessions`.
  const {proposedEvents, workLimit, saved, savedSessions} = reply;
  // Once its horse is handed over, a plan can only be read.
  const isOpen = Boolean(horseId) && !saved;
  const [unticked, setUnticked] = useState({});
  const shown = proposedEvents.filter(
    ({startAt}) => !saved || (savedSessions?.includes(startAt) ?? true),
  );
  const ticked = shown
    .map(({startAt}) => startAt)
    .filter(startAt => saved || !unticked[startAt]);
  const toggle = startAt =>
    setUnticked({...unticked, [startAt]: !unticked[startAt]});

  return (
    <ChatCard
      icon={CalendarDays}
      overline={t('advisers.plan.overline')}
      title={t('advisers.plan.title', {count: ticked.length})}>
      {workLimit.reason && (
        <Banner
          tone="brand"
          title={t(`advisers.plan.limit.${workLimit.intensity}`)}
          message={t(`advisers.plan.reason.${workLimit.reason}`)}
        />
      )}
      <View role="list">
        {shown.map(event => (
          <PlanSession
            key={event.startAt}
            event={event}
            withNotes={event === shown.find(({notes}) => notes === event.notes)}
            ticked={ticked.includes(event.startAt)}
            onToggle={isOpen ? () => toggle(event.startAt) : undefined}
          />
        ))}
      </View>
      {horseId && saved && <Saved reply={reply} horseId={horseId} />}
      {isOpen && <Save reply={reply} ticked={ticked} />}
    </ChatCard>
  );
};

const Save = ({reply, ticked}) => {
  const {t} = useTranslation();
  const save = useSavePlan(reply);
  const nothingLeft = save.data?.saved === false;
  return (
    <FieldFrame
      error={nothingLeft ? t('advisers.plan.nothingLeft') : save.error}>
      <Button
        variant="black"
        title={t('advisers.plan.save')}
        disabled={ticked.length === 0}
        loading={save.isPending}
        onPress={() => save.mutate(ticked)}
      />
    </FieldFrame>
  );
};

const Saved = ({reply, horseId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const remove = useRemovePlan(reply);
  return (
    <>
      <Banner
        tone="success"
        icon={Check}
        title={t('advisers.plan.saved')}
        action={{
          title: t('advisers.plan.open'),
          onPress: () => navigation.push('HorseDetail', {horseId}),
        }}
      />
      <FieldFrame error={remove.error}>
        <Button
          variant="quiet"
          title={t('advisers.plan.remove.action')}
          loading={remove.isPending}
          onPress={() => remove.mutate()}
        />
      </FieldFrame>
    </>
  );
};
