import {MAX_HORSES} from '@equestrian/rules';
import {useNavigation} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  EditorScreen,
  haptics,
  useLeaveGuard,
  useToast,
  WaitingEditor,
} from '../../components/base';
import {DeleteHorseButton} from '../../components/horses/DeleteHorseButton';
import {HorseFields} from '../../components/horses/HorseFields';
import {useHorseForm} from '../../hooks/horses/useHorseForm';
import {useHorse, useOwnHorses} from '../../hooks/horses/useHorses';

// A horse added after this many lies out of sight in the list, so a toast offers it.
const HORSES_IN_SIGHT = 3;

export const HorseEditorScreen = ({route}) => {
  const {t} = useTranslation();
  const {horseId, parentId} = route.params ?? {};
  const query = useHorse(horseId ?? parentId);

  if ((horseId ?? parentId) && !query.data) {
    const title = horseId ? 'editTitle' : 'newTitle';
    return <WaitingEditor title={t(`horses.editor.${title}`)} query={query} />;
  }
  return parentId ? (
    <Editor parent={query.data} />
  ) : (
    <Editor horse={query.data} />
  );
};

const Editor = ({horse, parent}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const scrollRef = useRef(null);
  const [countOnOpening] = useState(useOwnHorses().data?.length);
  const [statusOnOpening] = useState(horse?.status);

  const form = useHorseForm({horse, parent}, ({id, name, status}) => {
    release();
    navigation.goBack();
    haptics.success();
    if (horse && status === 'sold' && statusOnOpening !== 'sold') {
      toast.show(t('handover.suggestion', {name}), {
        title: t('handover.title'),
        onPress: () => navigation.push('Handover', {horseId: id}),
      });
    } else if (!horse && (parent || countOnOpening >= HORSES_IN_SIGHT)) {
      toast.show(t('horses.editor.added', {name}), {
        title: t('horses.editor.open'),
        onPress: () => navigation.push('HorseDetail', {horseId: id}),
      });
    }
  });
  const release = useLeaveGuard(form.formState.isDirty);

  const markAs = status => {
    form.setValue('status', status, {shouldDirty: true});
    form.submit();
  };

  // The screens beneath are about the horse that has gone.
  const leaveDeleted = () => {
    release();
    navigation.popToTop();
  };

  return (
    <EditorScreen
      scrollRef={scrollRef}
      form={form}
      title={t(horse ? 'horses.editor.editTitle' : 'horses.editor.newTitle')}
      submitTitle={t('common.save')}>
      {!horse && countOnOpening >= MAX_HORSES && (
        <Banner message={t('horses.editor.full', {limit: MAX_HORSES})} />
      )}
      <HorseFields form={form} horse={horse} scrollRef={scrollRef} />
      {horse && (
        <DeleteHorseButton
          horse={horse}
          onMarkAs={markAs}
          onDeleted={leaveDeleted}
        />
      )}
    </EditorScreen>
  );
};
