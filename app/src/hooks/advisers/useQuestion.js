import {questionTextSchema} from '@equestrian/rules';
import {useQueryClient} from '@tanstack/react-query';
import {useRef, useState} from 'react';
import {useController} from 'react-hook-form';
import {getTimeZone} from 'react-native-localize';
import {api, uploadImage} from '../../api';
import {useApiForm} from '../useApiForm';
import {receiveMessage, threadKey} from './useThread';

/** The question being written. Sending it starts the thread if there is none. */
export function useQuestion({threadId, subject, draft = '', onThread}) {
  const queryClient = useQueryClient();
  const [image, setImage] = useState(null);
  const [limitReached, setLimitReached] = useState(false);
  // So that sending again does not upload the X-ray again.
  const uploads = useRef(new WeakMap()).current;

  async function upload() {
    if (!uploads.has(image)) {
      uploads.set(image, await uploadImage(image, {purpose: 'xray'}));
    }
    return uploads.get(image).url;
  }

  async function startThread() {
    const thread = await api.post('/ai/threads', subject);
    queryClient.setQueryData(threadKey(thread.id), thread);
    onThread(thread.id);
    return thread.id;
  }

  async function send({text}, options) {
    setLimitReached(false);
    const imageUrl = image ? await upload() : undefined;
    const id = threadId ?? (await startThread());
    const body = {text, imageUrl, timeZone: getTimeZone()};
    return api
      .post(`/ai/threads/${id}/messages`, body, options)
      .catch(error => {
        setLimitReached(error.code === 'daily_limit');
        throw error;
      });
  }

  const form = useApiForm({
    schema: questionTextSchema,
    defaultValues: {text: draft},
    send,
    onSuccess(message) {
      receiveMessage(queryClient, message);
      form.reset({text: ''});
      setImage(null);
    },
  });
  const {field, fieldState} = useController({
    name: 'text',
    control: form.control,
  });

  return {
    text: field.value,
    setText: field.onChange,
    image,
    setImage(file) {
      form.clearErrors();
      setImage(file);
    },
    showError: ({message}) => form.setError('root.server', {message}),
    error: limitReached ? null : (fieldState.error?.message ?? form.formError),
    limitReached,
    unsent: Boolean(image) || (fieldState.isDirty && field.value.trim() !== ''),
    sending: form.isSubmitting,
    send: form.submit,
  };
}
