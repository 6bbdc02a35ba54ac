import {formatHands, newHorseSchema, parseHeight} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {useApiForm} from '../useApiForm';
import {useChanges} from '../useChanges';
import {useRecordSaver} from '../useRecordSaver';
import {useUploadOnce} from '../useUploadOnce';
import {horseSaved} from './useHorseChanges';

// The form holds the picture itself, which is uploaded on saving.
const formSchema = newHorseSchema.extend({photo: z.any()});

/** In hands, unless that would round the stored centimetres to others. */
function heightText(cm) {
  const hands = formatHands(cm);
  return parseHeight(hands).cm === cm ? hands : `${cm} cm`;
}

/** The form's values for a horse, or for some of its fields. */
export const valuesOf = (horse = {}) => ({
  photo: horse.photo ?? null,
  name: horse.name ?? '',
  sex: horse.sex ?? null,
  breed: horse.breed ?? '',
  birthYear: String(horse.birthYear ?? ''),
  birthDate: horse.birthDate ?? '',
  heightCm: horse.heightCm ? heightText(horse.heightCm) : '',
  colour: horse.colour ?? '',
  story: horse.story ?? '',
  status: horse.status ?? 'active',
  private: horse.private ?? false,
  registeredName: horse.registeredName ?? '',
  pedigreeId: horse.baseEntry?.id ?? null,
  borrowed: [],
  sireId: horse.sireId ?? null,
  damId: horse.damId ?? null,
  bredByOwner: horse.bredByOwner ?? false,
  conditionScore: horse.conditionScore ?? null,
  passportNumber: horse.passportNumber ?? '',
  microchipNumber: horse.microchipNumber ?? '',
});

// Whoever owns the dam at the birth is the breeder.
const foalOf = ({sex, pedigreeId}) => ({
  birthYear: new Date().getFullYear(),
  ...(sex === 'mare'
    ? {damId: pedigreeId, bredByOwner: true}
    : {sireId: pedigreeId}),
});

/** The editor's form: for `horse`, or for a new one that may be a foal of `parent`. */
export function useHorseForm({horse, parent}, onSaved) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const save = useRecordSaver('/horses', horse?.id);
  const withUpload = useUploadOnce({field: 'photo'});
  const saved = useMemo(
    () => valuesOf(horse ?? (parent && foalOf(parent))),
    [horse, parent],
  );
  const changesIn = useChanges(saved);

  const fieldsToSend = values => {
    const changes = changesIn(values, form.getValues());
    const {registeredName, breed, birthYear, sireId, damId} = values;
    // With a change of link, the server would choose whichever of these is left out.
    return 'pedigreeId' in changes
      ? {...changes, registeredName, breed, birthYear, sireId, damId}
      : changes;
  };

  const send = values => {
    const {photo, sireId, damId, ...fields} = horse
      ? fieldsToSend(values)
      : values;
    const hasHiddenParents = !horse && values.pedigreeId && (sireId || damId);
    return withUpload(!photo?.url && photo, uploadedUrl =>
      save({
        ...fields,
        // A base entry brings its own parents.
        ...(!values.pedigreeId && {sireId, damId}),
        ...(hasHiddenParents && {ownParents: {sireId, damId}}),
        photoUrl: photo && (photo.url ?? uploadedUrl),
        focusX: photo?.focusX,
        focusY: photo?.focusY,
      }),
    ).catch(error => {
      // The link hides the parents' fields, so it shows their errors.
      throw hasHiddenParents && ['sireId', 'damId'].includes(error.field)
        ? {
            field: 'pedigreeId',
            message: t('pedigree.link.ownParentRefused', {
              reason: error.message,
            }),
          }
        : error;
    });
  };

  const form = useApiForm({
    schema: formSchema,
    // The editor opens on the saved copy; a fresher one fills the untouched fields.
    values: saved,
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    send,
    onSuccess(answer) {
      onSaved(answer);
      horseSaved(queryClient, answer);
    },
  });
  return form;
}
