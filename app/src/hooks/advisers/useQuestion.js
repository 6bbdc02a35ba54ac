import {questionTextSchema} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getTimeZone} from 'react-native-localize';
import {api} from '../../api';
import {withoutSent} from '../../logic/compose/withoutSent';
import {useApiForm} from '../useApiForm';
import {useUploadOnce} from '../useUploadOnce';
import {receiveMessage, threadKey} from './useThread';

/**
 * The question being written. Sending it starts the thread if there is none.
 * With a coach's `wishes`, it waits until the owner has said how the horse is.
 */
export function useQuestion({threadId, subject, draft = '', wishes, onThread}) {
  const {t} = useTranslation();
  const queryClient = useQueryClient();
  const [image, setImage] = useState(null);
  const [tried, setTried] = useState(false);
  const unanswered = Boolean(wishes) && !wishes.fitness;
  const [limitReached, setLimitReached] = useState(false);
  const withUpload = useUploadOnce({purpose: 'xray'});

  async function startThread() {
    const thread = await api.post('/ai/threads', subject);
    queryClient.setQueryData(threadKey(thread.id), thread);
    onThread(thread.id);
    return thread.id;
  }

  async function send({text}, options) {
    const typed = form.getValues('text');
    let id = threadId;
    setLimitReached(false);
    const message = await withUpload(image, async imageUrl => {
      id ??= await startThread();
      const body = {
        text,
        imageUrl,
        timeZone: getTimeZone(),
        ...wishes,
        weekdays: wishes?.weekdays.length ? wishes.weekdays : undefined,
      };
      return api.post(`/ai/threads/${id}/messages`, body, options);
    }).catch(error => {
      setLimitReached(error.code === 'daily_limit');
      throw error;
    });
    return {message, typed};
  }

  const form = useApiForm({
    schema: questionTextSchema,
    defaultValues: {text: draft},
    send,
    onSuccess({message, typed}) {
      receiveMessage(queryClient, message);
      const text = withoutSent(form.getValues('text'), typed);
      form.reset({text: ''});
      form.setValue('text', text, {shouldDirty: true});
      setImage(null);
    },
  });
  const reminder =
    tried && unanswered ? t('advisers.wishes.missing') : undefined;

  return {
    control: form.control,
    setText: text =>
      form.setValue('text', text, {shouldDirty: true, shouldValidate: true}),
    image,
    setImage(file) {
      form.clearErrors();
      setImage(file);
    },
    showError: ({message}) => form.setError('root.server', {message}),
    reminder,
    formError: form.formError,
    limitReached,
    sending: form.isSubmitting,
    send: unanswered ? () => setTried(true) : form.submit,
  };
}

/** A question's text as it is typed. Apart, so that a keystroke draws only the composer. */
export function useTypedQuestion(question) {
  const {control, reminder, formError, limitReached, image} = question;
  const {field, fieldState} = useController({name: 'text', control});
  return {
    ...question,
    text: field.value,
    setText: field.onChange,
    error: limitReached
      ? null
      : (reminder ?? fieldState.error?.message ?? formError),
    unsent: Boolean(image) || (fieldState.isDirty && field.value.trim() !== ''),
  };
}
