import {useRef} from 'react';
import {api} from '../api';
import {useAttempt} from './useAttempt';

/**
 * `save(values)` for a form: it edits the record `id` under `path`, or without
 * an `id` creates one, however often it is called.
 */
export function useRecordSaver(path, id) {
  const attempt = useAttempt();
  const made = useRef({isTried: false, id: null}).current;
  const update = (recordId, values) => api.patch(`${path}/${recordId}`, values);

  return async values => {
    if (id ?? made.id) {
      return update(id ?? made.id, values);
    }
    const isRepeat = made.isTried;
    made.isTried = true;
    const record = await api.post(path, values, {attempt});
    made.id = record.id;
    // A repeat gets the first result, which lacks whatever was corrected since.
    return isRepeat ? update(record.id, values) : record;
  };
}
