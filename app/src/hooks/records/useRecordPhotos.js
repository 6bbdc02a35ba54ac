import {useTranslation} from 'react-i18next';
import {useConfirm, useToast} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {useEventWrites} from '../calendar/useEventWrites';
import {useTicks} from '../calendar/useTicks';

/** A done visit's `photos`, then those still on the phone. Adding needs no signal. */
export function useRecordPhotos(occurrence) {
  const {t} = useTranslation();
  const {storage} = useSession();
  const confirm = useConfirm();
  const toast = useToast();
  const ticks = useTicks();
  const writes = useEventWrites();

  const saved = occurrence.attachments ?? [];
  const waiting = ticks
    .queuedFor(occurrence)
    .filter(({error}) => !error)
    .flatMap(({payload}) => payload.photos ?? [])
    // After a lost answer, the server may have it already.
    .filter(({url}) => !saved.some(photo => photo.url === url))
    .map(({file, width, height}) => ({
      uri: storage.files.uriOf(file),
      width,
      height,
      waiting: true,
    }));

  async function remove(photo) {
    const isSure = await confirm({
      title: t('records.photos.removeTitle'),
      message: t('records.photos.removeMessage'),
      confirmLabel: t('common.remove'),
      destructive: true,
    });
    if (isSure) {
      await writes.removePhoto(occurrence, photo).catch(toast.error);
    }
  }

  return {
    photos: [...saved, ...waiting],
    add: files => ticks.tick([occurrence], {files}).catch(toast.error),
    remove,
  };
}
