import {formatHands, newHorseSchema, parseHeight} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {z} from 'zod';
import {useApiForm} from '../useApiForm';
import {useRecordSaver} from '../useRecordSaver';
import {useUploadOnce} from '../useUploadOnce';
import {horseSaved} from './useHorseChanges';

// The form holds the picture itself, which is uploaded on saving.
const formSchema = newHorseSchema.extend({photo: z.any()});

/** In hands, unless that would round the stored centimetres to others. */
function heightText(cm) {
  const hands = formatHands(cm);
  return parseHeight(hands).cm === cm ? hands : String(cm);
}

const valuesOf = (horse = {}) => ({
  photo: horse.photo ?? null,
  name: horse.name ?? '',
  sex: horse.sex ?? null,
  breed: horse.breed ?? '',
  birthYear: String(horse.birthYear ?? ''),
  heightCm: horse.heightCm ? heightText(horse.heightCm) : '',
  colour: horse.colour ?? '',
  story: horse.story ?? '',
  status: horse.status ?? 'active',
  registeredName: horse.registeredName ?? '',
  pedigreeId: horse.baseEntry?.id ?? null,
  sireId: horse.sireId ?? null,
  damId: horse.damId ?? null,
  conditionScore: horse.conditionScore ?? null,
  passportNumber: horse.passportNumber ?? '',
  microchipNumber: horse.microchipNumber ?? '',
});

/** The editor's form, for `horse` or for a new one. */
export function useHorseForm(horse, onSaved) {
  const queryClient = useQueryClient();
  const save = useRecordSaver('/horses', horse?.id);
  const withUpload = useUploadOnce({field: 'photo'});

  const send = ({photo, sireId, damId, ...fields}) =>
    withUpload(!photo?.url && photo, uploadedUrl =>
      save({
        ...fields,
        // A base entry brings its own parents.
        ...(!fields.pedigreeId && {sireId, damId}),
        photoUrl: photo && (photo.url ?? uploadedUrl),
        focusX: photo?.focusX,
        focusY: photo?.focusY,
      }),
    );

  return useApiForm({
    schema: formSchema,
    // The editor opens on the saved copy; a fresher one fills the untouched fields.
    values: useMemo(() => valuesOf(horse), [horse]),
    resetOptions: {keepDirtyValues: true, keepErrors: true},
    send,
    onSuccess(saved) {
      onSaved(saved);
      horseSaved(queryClient, saved);
    },
  });
}
