import {useController, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FieldFrame, Segments} from '../base';

export const PrivacyField = ({control}) => {
  const {t} = useTranslation();
  const {field} = useController({control, name: 'private'});
  const isLinked = Boolean(useWatch({control, name: 'pedigreeId'}));
  const label = t('horses.privacy.label');
  const privateHint = isLinked ? 'linkedHint' : 'privateHint';

  return (
    <FieldFrame
      label={label}
      hint={t(`horses.privacy.${field.value ? privateHint : 'publicHint'}`)}>
      <Segments
        label={label}
        options={[
          {value: false, label: t('horses.privacy.public')},
          {value: true, label: t('horses.privacy.private')},
        ]}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};
