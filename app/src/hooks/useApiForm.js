import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {v4 as uuid} from 'uuid';

/**
 * A react-hook-form form, checked by a zod `schema` and sent by
 * `send(values, {idempotencyKey})`. Other options go to `useForm`.
 *
 * Adds `submit`, `isSubmitting` and `formError`: the message of a failure that
 * belongs to no field. Sending the same values again after a lost answer
 * uses the same key, and creates nothing twice. Changed values get a new one,
 * since the old key would answer with the first try's record.
 */
export function useApiForm({schema, send, onSuccess, ...options}) {
  const form = useForm({resolver: zodResolver(schema), ...options});
  const attempt = useRef({key: null, sent: null, running: false}).current;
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
    const sent = JSON.stringify(values);
    if (!attempt.key || sent !== attempt.sent) {
      Object.assign(attempt, {key: uuid(), sent});
    }
    let result;
    try {
      result = await send(values, {idempotencyKey: attempt.key});
    } catch (error) {
      // The key itself may be the conflict, if the form now names another route.
      if (error.status === 409) {
        attempt.key = null;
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
