import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Share from 'react-native-share';
import {useToast} from '../../components/base';
import {download} from '../../logic/downloads';

/** `start()` fetches a file, as `download` takes it, and opens the share sheet. Leaving the screen stops it. */
export function useSharedDownload(request) {
  const {t} = useTranslation();
  const toast = useToast();
  const running = useRef(null);
  const [bytes, setBytes] = useState(0);
  const fetching = useMutation({
    mutationFn: signal => download({...request, signal, onProgress: setBytes}),
  });
  useEffect(() => () => running.current?.abort(), []);

  const share = ({url}) =>
    Share.open({url, type: request.type, failOnCancel: false}).catch(() =>
      toast.error(t('takeaway.shareFailed')),
    );

  return {
    bytes,
    file: fetching.data,
    error: fetching.error,
    isPending: fetching.isPending,
    start() {
      running.current?.abort();
      running.current = new AbortController();
      setBytes(0);
      fetching.mutate(running.current.signal, {onSuccess: share});
    },
    stop() {
      fetching.reset();
      running.current?.abort();
    },
    shareAgain: () => share(fetching.data),
  };
}
