import {FileSystem} from 'react-native-file-access';
import {API_URL, withParams} from './address';
import {FILE_STALL_MS, headersFor, readAnswer, unanswered} from './transport';

async function receive(url, file, {signal, onProgress, ...options}) {
  if (signal.aborted) {
    throw new Error('The download was stopped.');
  }
  let stallTimer;
  let hasStalled = false;
  const expectProgress = () => {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => {
      hasStalled = true;
      cancel();
    }, FILE_STALL_MS);
  };
  const {cancel, result} = FileSystem.fetchManaged(
    url,
    {path: file, headers: {...headersFor(options), Accept: options.type}},
    bytes => {
      expectProgress();
      onProgress?.(bytes);
    },
  );
  signal.addEventListener('abort', cancel);
  expectProgress();
  try {
    return await result;
  } catch (error) {
    throw signal.aborted ? error : unanswered(hasStalled);
  } finally {
    clearTimeout(stallTimer);
    signal.removeEventListener('abort', cancel);
  }
}

/** Writes an answer of the given `type` to `file`, never holding it in memory. `onProgress` gets the bytes so far. */
export async function downloadTo(path, file, {params, ...options}) {
  const url = API_URL + withParams(path, params);
  const {ok, status, getHeader} = await receive(url, file, options);
  if (!ok) {
    readAnswer(status, await FileSystem.readFile(file));
  }
  if (!getHeader('Content-Type')?.startsWith(options.type)) {
    // A Wi-Fi sign-in page answered in the server's place.
    throw unanswered(false);
  }
}
