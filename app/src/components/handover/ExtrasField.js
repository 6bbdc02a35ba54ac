import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, FieldFrame} from '../base';

/** What goes with the records when `includeContacts` and `includeAttachments` are as given. */
export const withExtras = ({careCard, records, ...rest}, choices) => ({
  ...rest,
  careCard: careCard && {
    ...careCard,
    contacts: choices.includeContacts ? careCard.contacts : [],
  },
  records: choices.includeAttachments
    ? records
    : records.map(record => ({...record, attachments: []})),
});

/** The seller's ticks for the contacts and the photos, where there are any. */
export const ExtrasField = ({control, available: {careCard, records}}) => {
  const {t} = useTranslation();
  const names = [
    careCard?.contacts.length > 0 && 'includeContacts',
    records.some(each => each.attachments.length > 0) && 'includeAttachments',
  ].filter(Boolean);

  return (
    names.length > 0 && (
      <FieldFrame
        label={t('records.handover.label')}
        hint={t('records.handover.hint')}>
        <ChipRow wrap>
          {names.map(name => (
            <Tick key={name} control={control} name={name} />
          ))}
        </ChipRow>
      </FieldFrame>
    )
  );
};

const Tick = ({control, name}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name});
  return (
    <Chip
      multiple
      title={t(`records.handover.${name}`)}
      selected={field.value}
      onPress={() => field.onChange(!field.value)}
    />
  );
};
