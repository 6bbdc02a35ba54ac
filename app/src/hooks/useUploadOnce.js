import {useRef} from 'react';
import {isRefusal, uploadImage} from '../api';

/**
 * For a form that sends a picked picture with its values. `withUpload(file, send)`
 * resolves to `send(url)`, or without a file to `send()`. The file is uploaded
 * once for all the form's tries, and again if the server has swept it up. A
 * refusal of the picture is laid at `field`.
 */
export function useUploadOnce({field, purpose} = {}) {
  const urls = useRef(new Map()).current;
  const rejectAtField = error =>
    Promise.reject(isRefusal(error) ? Object.assign(error, {field}) : error);

  return async function withUpload(file, send) {
    if (!file) {
      return send();
    }
    const isReused = urls.has(file.uri);
    if (!isReused) {
      urls.set(
        file.uri,
        (await uploadImage(file, {purpose}).catch(rejectAtField)).url,
      );
    }
    try {
      return await send(urls.get(file.uri));
    } catch (error) {
      if (error.code !== 'unknown_upload') {
        throw error;
      }
      urls.delete(file.uri);
      return isReused ? withUpload(file, send) : rejectAtField(error);
    }
  };
}
