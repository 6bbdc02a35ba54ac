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
import {useChanges} from '../useChanges';
import {useUploadOnce} from '../useUploadOnce';

// `avatarFile` is a picture chosen on the phone, which is uploaded on saving.
const schema = profileChangesSchema.extend({avatarFile: z.any()});

const fieldsOf = ({displayName, handle, bio, type, avatarUrl, ...user}) => ({
  displayName,
  handle,
  bio,
  type,
  avatarUrl,
  region: user.region ?? '',
  disciplines: user.disciplines ?? [],
  website: user.website ?? '',
});

export function useProfileForm(user, onSaved) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const queryClient = useQueryClient();
  const {updateUser} = useSession();
  const saved = useRef(fieldsOf(user)).current;
  const changesIn = useChanges(saved);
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
    return withUpload(avatarFile, url => {
      const uploaded = url && {avatarUrl: url};
      return api.patch(
        '/users/me',
        changesIn({...fields, ...uploaded}, {...form.getValues(), ...uploaded}),
      );
    });
  }

  const form = useApiForm({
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
  return form;
}
