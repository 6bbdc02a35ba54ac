import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {useAttempt} from './useAttempt';

/**
 * A react-hook-form form, checked by a zod `schema` and sent by
 * `send(values, requestOptions)`. Other options go to `useForm`.
 *
 * Adds `submit`, `isSubmitting` and `formError`: the message of a failure that
 * belongs to no field.
 *
 * Pass the options to `api.post`, and a lost answer creates nothing twice. If an
 * unanswered try with other values, or from an earlier opening, turns out to have
 * been saved, the form says so; only a further submit makes a second record.
 */
export function useApiForm({schema, send, onSuccess, ...options}) {
  const form = useForm({resolver: zodResolver(schema), ...options});
  const attempt = useAttempt('body');
  const isRunning = useRef(false);
  const {errors, isSubmitting} = form.formState;

  const showError = ({field, message}) => {
    const name = field?.split('.')[0];
    if (name && Object.hasOwn(form.getValues(), name)) {
      form.setError(name, {type: 'server', message}, {shouldFocus: true});
    } else {
      form.setError('root.server', {type: 'server', message});
    }
  };

  const sendValues = async values => {
    let result;
    try {
      result = await send(values, {attempt});
    } catch (error) {
      showError(error);
      return;
    }
    await onSuccess?.(result, values);
  };

  // A second tap can arrive before the button has been disabled.
  const submit = async () => {
    if (!isRunning.current) {
      isRunning.current = true;
      try {
        await form.handleSubmit(sendValues)();
      } finally {
        isRunning.current = false;
      }
    }
  };

  return {
    ...form,
    submit,
    isSubmitting,
    formError: errors.root?.server?.message,
  };
}
