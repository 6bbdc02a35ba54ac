import {useController} from 'react-hook-form';
import {Field} from './Field';

/** A Field bound to react-hook-form. `transform` rewrites text as it is typed. */
export const FormField = ({
  control,
  name,
  transform = text => text,
  onBlur,
  ...props
}) => {
  const {field, fieldState} = useController({control, name});
  return (
    <Field
      ref={field.ref}
      value={field.value}
      error={fieldState.error}
      onChangeText={text => field.onChange(transform(text))}
      onBlur={event => {
        field.onBlur();
        onBlur?.(event);
      }}
      {...props}
    />
  );
};
