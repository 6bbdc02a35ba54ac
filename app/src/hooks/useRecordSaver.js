import {useRef} from 'react';
import {api} from '../api';

/**
 * `save(values, {idempotencyKey})` for a form: it edits the record `id` under
 * `path`, or without an `id` creates one, however often it is called.
 */
export function useRecordSaver(path, id) {
  const firstKey = useRef(null);
  const update = (recordId, values) => api.patch(`${path}/${recordId}`, values);

  return async (values, {idempotencyKey}) => {
    if (id) {
      return update(id, values);
    }
    const isRepeat = firstKey.current !== null;
    firstKey.current ??= idempotencyKey;
    const record = await api.post(path, values, {
      idempotencyKey: firstKey.current,
    });
    // A repeat gets the first result, which lacks whatever was corrected since.
    return isRepeat ? update(record.id, values) : record;
  };
}
