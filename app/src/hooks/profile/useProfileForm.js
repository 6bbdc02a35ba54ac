import {canTeach, profileChangesSchema} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {api} from '../../api';
import {peopleKeys} from '../../cache/people';
import {refreshWhereShown} from '../../cache/records';
import {useConfirm} from '../../components/base';
import {useSession} from '../../contexts/SessionContext';
import {warningsBeforeRetiring} from '../credits/creditWarnings';
import {useApiForm} from '../useApiForm';
import {useUploadOnce} from '../useUploadOnce';

// `avatarFile` is a picture chosen on the phone, which is uploaded on saving.
const schema = profileChangesSchema.extend({avatarFile: z.any()});

export function useProfileForm(user, onSaved) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const {updateUser} = useSession();
  const {displayName, handle, bio, type, avatarUrl} = user;
  const saved = useRef({displayName, handle, bio, type, avatarUrl}).current;
  const withUpload = useUploadOnce();

  async function agreesToRetire() {
    const warnings = await warningsBeforeRetiring();
    return (
      warnings.length === 0 ||
      confirm({
        title: t('credits.retiring.question'),
        message: warnings.join('\n\n'),
        confirmLabel: t('credits.retiring.confirm'),
        cancelLabel: t('credits.retiring.keep'),
        destructive: true,
      })
    );
  }

  /** Resolves to null when the user thinks better of it. */
  async function send({avatarFile, ...fields}) {
    if (canTeach(saved) && !canTeach(fields) && !(await agreesToRetire())) {
      return null;
    }
    return withUpload(avatarFile, url =>
      saveChanges(url ? {...fields, avatarUrl: url} : fields),
    );
  }

  function saveChanges(fields) {
    const changes = Object.entries(fields).filter(
      ([name, value]) => value !== saved[name],
    );
    return api.patch('/users/me', Object.fromEntries(changes));
  }

  return useApiForm({
    schema,
    defaultValues: {...saved, avatarFile: null},
    send,
    onSuccess: async changed => {
      if (!changed) {
        return;
      }
      queryClient.setQueryData(peopleKeys.one(changed.id), changed);
      await updateUser(changed);
      refreshWhereShown(queryClient, 'people');
      onSaved();
    },
  });
}
