// The sheet holds fields for the ancestor's own parents, and each of those
// opens the sheet again. They share a file so as not to import each other.
import {
  birthYearSchema,
  PARENT_ROLES,
  parentProblem,
  SEXES,
  suggestBreeds,
  suitsRole,
} from '@equestrian/rules';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormField, Sheet, SubmitButton, useConfirmLeave} from '../base';
import {useEntryForm} from '../../hooks/pedigree/useEntryChanges';
import {useOwnParents} from '../../hooks/pedigree/useOwnParents';
import {
  BirthYearField,
  FieldPair,
  NameField,
  SexField,
} from '../horses/factFields';
import {SuggestingField} from '../horses/SuggestingField';
import {EntryField} from './EntryField';
import {EntrySearch} from './EntrySearch';

/**
 * Finds or types the `role` of `foal`, or with `entry` edits that. It opens
 * when mounted, and stays open with the reason if `onChoose` rejects.
 */
export const AncestorSheet = ({entry, role, foal, onChoose, onClosed}) => {
  const {t} = useTranslation();
  const confirmLeave = useConfirmLeave();
  const [visible, setVisible] = useState(true);
  const [typing, setTyping] = useState(Boolean(entry));
  const [text, setText] = useState('');
  const ownParents = useOwnParents(role, text);

  const finish = async parent => {
    await onChoose?.(parent);
    setVisible(false);
  };
  const form = useEntryForm({entry, role, foal, onSaved: finish});
  const {isDirty} = form.formState;
  const choice = useMutation({
    async mutationFn(parent) {
      const problem = parentProblem(role, parent, foal);
      if (problem) {
        throw new Error(problem.message);
      }
      await finish(parent);
    },
  });

  const close = async () => {
    const mayClose = !isDirty || (await confirmLeave());
    if (mayClose) {
      setVisible(false);
    }
  };

  const footer = typing && (
    <SubmitButton
      form={form}
      title={t(entry ? 'pedigree.entry.save' : `pedigree.add.${role}`)}
    />
  );

  return (
    <Sheet
      tall
      visible={visible}
      scroll={typing}
      title={
        entry
          ? t('pedigree.entry.edit')
          : t(`pedigree.parentOf.${role}`, {name: foal.name})
      }
      footer={footer}
      onClose={close}
      onClosed={onClosed}>
      {typing ? (
        <TypedFields form={form} entry={entry} role={role} />
      ) : (
        <EntrySearch
          text={text}
          onChangeText={value => {
            choice.reset();
            setText(value);
          }}
          sex={role === 'dam' ? 'mare' : 'male'}
          first={ownParents}
          exceptId={foal.id}
          hint={t('pedigree.search.parentHint')}
          error={choice.error}
          disabled={choice.isPending}
          onChoose={choice.mutate}
          onType={() => {
            form.setValue('name', text.trim());
            setTyping(true);
          }}
        />
      )}
    </Sheet>
  );
};

const TypedFields = ({form, entry, role}) => {
  const {t} = useTranslation();
  const {control} = form;
  const sexes = SEXES.filter(sex => !role || suitsRole(sex, role));

  return (
    <>
      <NameField control={control} />
      {sexes.length > 1 && <SexField control={control} sexes={sexes} />}
      <SuggestingField
        control={control}
        name="breed"
        label={t('horses.editor.breed')}
        suggest={suggestBreeds}
      />
      <FieldPair>
        <BirthYearField control={control} />
        <FormField
          control={control}
          name="country"
          label={t('pedigree.entry.country')}
          autoCapitalize="words"
        />
      </FieldPair>
      <ParentFields form={form} entryId={entry?.id} known={entry} />
    </>
  );
};

/** The `sireId` and `damId` of a form that also has `name` and `birthYear`. */
export const ParentFields = ({form, entryId, known, scrollRef}) => {
  const {t} = useTranslation();

  const foalAsTyped = () => ({
    id: entryId,
    name: form.getValues('name').trim() || t('pedigree.thisHorse'),
    birthYear: birthYearSchema.safeParse(form.getValues('birthYear')).data,
  });

  return PARENT_ROLES.map(role => (
    <EntryField
      key={role}
      control={form.control}
      name={`${role}Id`}
      label={t(`pedigree.place.${role}`)}
      aside={t(`pedigree.field.${role}Means`)}
      placeholder={t('pedigree.field.placeholder')}
      known={known?.[role]}
      scrollRef={scrollRef}
      renderSheet={sheet => (
        <AncestorSheet role={role} foal={foalAsTyped()} {...sheet} />
      )}
    />
  ));
};
