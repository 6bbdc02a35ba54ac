import {WebSocket} from 'ws';
import {readFile} from './mocks/fileAccess';
import {phoneFetch} from './network';

/** Takes React Native's file part, `{uri, name, type}`. */
class PhoneFormData extends FormData {
  append(field, value, ...rest) {
    if (value?.uri) {
      const file = new Blob([readFile(value.uri)], {type: value.type});
      super.append(field, file, value.name);
    } else {
      super.append(field, value, ...rest);
    }
  }
}

/** As much of XMLHttpRequest, which Node lacks, as an upload uses. */
class UploadRequest {
  upload = {};
  headers = {};
  controller = new AbortController();

  open(method, url) {
    Object.assign(this, {method, url});
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.controller.abort();
  }

  async send(body) {
    const {method, url, headers} = this;
    const {signal} = this.controller;
    try {
      this.upload.onprogress({loaded: 1, total: 2});
      const response = await phoneFetch(url, {method, headers, body, signal});
      this.upload.onprogress({loaded: 2, total: 2});
      this.status = response.status;
      this.responseText = await response.text();
      this.onload();
    } catch {
      this[signal.aborted ? 'onabort' : 'onerror']();
    }
    this.onloadend();
  }
}

/** As on a phone, an error that nobody listens for is not thrown. */
class PhoneWebSocket extends WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
  }
}

export const phoneGlobals = {
  fetch: phoneFetch,
  FormData: PhoneFormData,
  XMLHttpRequest: UploadRequest,
  WebSocket: PhoneWebSocket,
};
