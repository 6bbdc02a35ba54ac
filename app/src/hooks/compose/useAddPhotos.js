import {POST_LIMITS} from '@equestrian/rules';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSession} from '../../contexts/SessionContext';
import {usePhotoPicker} from '../usePhotoPicker';

/** Picks photos for the draft in `form`, and keeps them in the draft's folder. */
export function useAddPhotos({getValues, setValue}, setAdding) {
  const {t} = useTranslation();
  const {storage} = useSession();
  const pick = usePhotoPicker();
  const [error, setError] = useState(null);

  async function add() {
    setAdding(true);
    setError(null);
    const limit = POST_LIMITS.photos - getValues('photos').length;
    try {
      for (const picked of await pick({limit, onError: setError})) {
        const file = await storage.files.keep(picked, getValues('id'));
        setValue('photos', [...getValues('photos'), {file, alt: ''}]);
      }
    } catch {
      setError(t('compose.photos.notKept'));
    }
    setAdding(false);
  }

  return {add, error};
}
