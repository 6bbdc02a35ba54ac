import {newPostSchema} from '@equestrian/rules';
import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {haptics, useConfirm, useConfirmLeave} from '../../components/base';
import {isWorthKeeping} from '../../logic/compose/drafts';
import {postBody} from '../../logic/compose/sendPost';
import {useApiForm} from '../useApiForm';
import {useOutbox} from '../useOutbox';
import {useSavePostEdit} from './useSavePostEdit';

const draftSchema = z.preprocess(postBody, newPostSchema);

const withHorse = (draft, horseId) =>
  !horseId || draft.horseIds.includes(horseId)
    ? draft
    : {...draft, horseIds: [...draft.horseIds, horseId]};

/**
 * Compose's form over a `useDraftSlot`. Every change is stored at once. A new
 * post goes to the outbox; an edit is saved while the writer waits.
 */
export function useComposer(slot, {postId, queuedId, horseId}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const confirmLeave = useConfirmLeave();
  const outbox = useOutbox('post');
  const edit = useSavePostEdit(postId);
  const finished = useRef(false);
  const [unsaved, setUnsaved] = useState(false);
  const [restored, setRestored] = useState(Boolean(slot.saved));

  const form = useApiForm({
    schema: draftSchema,
    defaultValues: withHorse(slot.saved ?? slot.original, horseId),
    send: () => {
      const draft = form.getValues();
      if (postId) {
        return edit.save(draft, ({photos}) => form.setValue('photos', photos));
      }
      // An earlier post's "Posted" would be taken for this one's.
      outbox.dismissSent();
      return outbox.add(draft, draft.id);
    },
    onSuccess: () => {
      const draft = form.getValues();
      finished.current = true;
      (postId ? slot.discard : slot.forget)(draft);
      haptics.success();
      navigation.goBack();
      if (!postId && !draft.groupId) {
        navigation.navigate('FeedTab', {screen: 'Feed', pop: true});
      }
    },
  });

  const {subscribe} = form;
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => {
          if (!finished.current) {
            const keep = isWorthKeeping(values, slot.original);
            (keep ? slot.save(values) : slot.forget()).then(
              () => setUnsaved(false),
              () => setUnsaved(true),
            );
          }
        },
      }),
    [subscribe, slot],
  );

  const askBeforeLeaving = () =>
    postId || queuedId
      ? confirmLeave()
      : confirmLeave({
          title: t('compose.draft.leaveTitle'),
          message: t('compose.draft.leaveMessage'),
          alternatives: [{label: t('compose.draft.keep'), value: 'keep'}],
        });

  usePreventRemove(true, async ({data}) => {
    if (!finished.current) {
      const draft = form.getValues();
      const answer =
        !isWorthKeeping(draft, slot.original) || (await askBeforeLeaving());
      if (!answer || finished.current) {
        return;
      }
      finished.current = true;
      if (answer !== 'keep') {
        slot.discard(draft);
      }
    }
    navigation.dispatch(data.action);
  });

  async function startOver() {
    const confirmed = await confirm({
      title: t('compose.draft.discardTitle'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (confirmed) {
      await slot.discard(form.getValues());
      form.reset(withHorse(slot.original, horseId));
      setRestored(false);
    }
  }

  return {form, progress: edit.progress, restored, unsaved, startOver};
}
