import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useBorrowedFacts} from '../../hooks/horses/useBorrowedFacts';
import {FormField} from '../base/FormField';
import {ParentFields} from '../pedigree/AncestorSheet';
import {BaseEntrySheet} from '../pedigree/BaseEntrySheet';
import {EntryField} from '../pedigree/EntryField';
import {BreederField} from './BreederField';

/** The registered name, then either a sire and a dam or a link to a base entry. */
export const BreedingFields = ({form, horse, scrollRef}) => {
  const {t} = useTranslation();
  const {control} = form;
  const isLinked = Boolean(useWatch({control, name: 'pedigreeId'}));
  const borrowFrom = useBorrowedFacts(form, horse);

  const renderSheet = ({onChoose, onClosed}) => (
    <BaseEntrySheet
      name={form.getValues('registeredName') || form.getValues('name')}
      sex={form.getValues('sex')}
      onChoose={onChoose}
      onClosed={onClosed}
    />
  );

  return (
    <>
      <FormField
        control={control}
        name="registeredName"
        label={t('horses.editor.registeredName')}
        hint={t('horses.editor.registeredNameHint')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {!isLinked && (
        <ParentFields
          form={form}
          entryId={horse?.pedigreeId}
          known={horse}
          scrollRef={scrollRef}
        />
      )}
      <EntryField
        control={control}
        name="pedigreeId"
        label={t('pedigree.link.label')}
        placeholder={t('pedigree.link.placeholder')}
        hint={t(isLinked ? 'pedigree.link.linkedHint' : 'pedigree.link.hint')}
        known={horse?.baseEntry}
        scrollRef={scrollRef}
        renderSheet={renderSheet}
        onChange={borrowFrom}
      />
      {(!horse || horse.owners.length === 1) && (
        <BreederField control={control} />
      )}
    </>
  );
};
