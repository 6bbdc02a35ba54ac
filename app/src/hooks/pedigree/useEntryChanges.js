import {isBornBefore, newEntrySchema, parentProblem} from '@equestrian/rules';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {api} from '../../api';
import {horseKeys} from '../../cache/horses';
import {refresh} from '../../cache/records';
import {useApiForm} from '../useApiForm';
import {useChanges} from '../useChanges';
import {useRecordSaver} from '../useRecordSaver';
import {pedigreeKeys} from './usePedigree';

/** One entry stands in many trees, and is named on its foals' pages. */
function useRefreshAncestry() {
  const queryClient = useQueryClient();
  return () => {
    refresh(queryClient, pedigreeKeys.all, horseKeys.all);
  };
}

// Checked before the entry is made, so that a slip in the year leaves none behind.
const parentSchema = (role, foal) =>
  newEntrySchema.superRefine((parent, context) => {
    if (!isBornBefore(parent, foal)) {
      const {message} = parentProblem(role, parent, foal);
      context.addIssue({code: 'custom', path: ['birthYear'], message});
    }
  });

/**
 * The form for a typed `entry`, or for a new one that will be the `role` of
 * `foal`. If `onSaved` rejects, the form shows why.
 */
export function useEntryForm({entry, role, foal, onSaved}) {
  const save = useRecordSaver('/pedigree', entry?.id);
  const refreshAncestry = useRefreshAncestry();
  const [defaultValues] = useState({
    name: entry?.name ?? '',
    sex: entry?.sex ?? (role === 'dam' ? 'mare' : 'stallion'),
    breed: entry?.breed ?? '',
    birthYear: String(entry?.birthYear ?? ''),
    country: entry?.country ?? '',
    sireId: entry?.sireId ?? null,
    damId: entry?.damId ?? null,
  });
  const changesIn = useChanges(defaultValues);

  const form = useApiForm({
    schema: entry ? newEntrySchema : parentSchema(role, foal),
    defaultValues,
    async send(values) {
      const saved = await save(
        entry ? changesIn(values, form.getValues()) : values,
      );
      refreshAncestry();
      // The refusal of a link names the foal's field, which is not this form's.
      await onSaved(saved).catch(({message}) =>
        Promise.reject(new Error(message)),
      );
    },
  });
  return form;
}

export function useSetParent() {
  return useMutation({
    mutationFn: ({foal, role, parent}) =>
      api.patch(`/pedigree/${foal.id}`, {[`${role}Id`]: parent.id}),
    onSuccess: useRefreshAncestry(),
  });
}

export function useDeleteEntry() {
  return useMutation({
    mutationFn: entry => api.delete(`/pedigree/${entry.id}`),
    onSuccess: useRefreshAncestry(),
  });
}
