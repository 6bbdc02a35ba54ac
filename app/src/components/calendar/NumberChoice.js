import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, Field, FieldFrame} from '../base';

const toNumber = text => (/^\d{1,9}$/.test(text) ? Number(text) : text);

/** A form's number as chips for its usual `values`, and a field for any other. */
export const NumberChoice = ({
  control,
  name,
  label,
  otherLabel,
  hint,
  values,
  titleOf,
}) => {
  const {t} = useTranslation();
  const {field, fieldState} = useController({control, name});
  const [typed, setTyped] = useState(null);
  // A preset that sets a usual value brings the chips back.
  const isOther = typed?.value === field.value || !values.includes(field.value);

  const type = value => {
    setTyped({value});
    field.onChange(value);
  };
  const choose = value => {
    setTyped(null);
    field.onChange(value);
  };

  return (
    <FieldFrame label={label} hint={hint} error={fieldState.error}>
      <ChipRow wrap role="radiogroup" aria-label={label}>
        {values.map(value => (
          <Chip
            key={String(value)}
            title={titleOf(value)}
            selected={!isOther && value === field.value}
            onPress={() => choose(value)}
          />
        ))}
        <Chip
          title={t('calendar.editor.other')}
          selected={isOther}
          onPress={() => type(field.value ?? '')}
        />
      </ChipRow>
      {isOther && (
        <Field
          ref={field.ref}
          label={otherLabel}
          keyboardType="number-pad"
          selectTextOnFocus
          value={field.value}
          onChangeText={text => type(toNumber(text))}
        />
      )}
    </FieldFrame>
  );
};
