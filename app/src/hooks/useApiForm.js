import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as uuid} from 'uuid';

/**
 * A react-hook-form form, checked by a zod `schema` and sent by
 * `send(values, requestOptions)`. Other options go to `useForm`.
 *
 * Adds `submit`, `isSubmitting` and `formError`: the message of a failure that
 * belongs to no field.
 *
 * One key serves every try, so a lost answer creates nothing twice. If a try
 * with other values turns out to have been saved, the form says so and calls
 * `onEarlierTry`; only a further submit makes a second record.
 */
export function useApiForm({
  schema,
  send,
  onSuccess,
  onEarlierTry,
  ...options
}) {
  const form = useForm({resolver: zodResolver(schema), ...options});
  const attempt = useRef({key: null, running: false}).current;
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
    attempt.key ??= uuid();
    let result;
    try {
      result = await send(values, {
        idempotencyKey: attempt.key,
        matchBody: true,
      });
    } catch (error) {
      // The key itself may be the conflict: it was used for other values, or another route.
      if (error.status === 409) {
        attempt.key = null;
      }
      if (error.code === 'earlier_try_stands') {
        onEarlierTry?.();
      }
      showError(error);
      return;
    }
    attempt.key = null;
    await onSuccess?.(result, values);
  };

  // A second tap can arrive before the button has been disabled.
  const submit = async () => {
    if (!attempt.running) {
      attempt.running = true;
      try {
        await form.handleSubmit(sendValues)();
      } finally {
        attempt.running = false;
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
