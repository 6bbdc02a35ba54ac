import {readBlob} from './files';

const gzip = text =>
  new Response(
    new Blob([text]).stream().pipeThrough(new CompressionStream('gzip')),
  ).blob();

/** As on a phone, XMLHttpRequest sends `{uri, name, type}` as a file, and compresses a body that is marked as gzip. */
export function uploadAsPhonesDo() {
  class PhoneFormData extends FormData {
    fileParts = [];

    append(field, value, ...rest) {
      if (value?.uri) {
        this.fileParts.push({field, ...value});
      } else {
        super.append(field, value, ...rest);
      }
    }

    async readFiles() {
      for (const {field, uri, name, type} of this.fileParts.splice(0)) {
        super.append(field, new File([await readBlob(uri)], name, {type}));
      }
    }
  }

  class PhoneRequest extends XMLHttpRequest {
    setRequestHeader(name, value) {
      this.compresses ||= name === 'Content-Encoding' && value === 'gzip';
      super.setRequestHeader(name, value);
    }

    send(body) {
      if (this.compresses) {
        return gzip(body).then(bytes => super.send(bytes));
      }
      if (!(body instanceof PhoneFormData)) {
        return super.send(body);
      }
      body.readFiles().then(
        () => super.send(body),
        // The phone reports a missing file as a failed request.
        () =>
          ['error', 'loadend'].forEach(type =>
            this.dispatchEvent(new ProgressEvent(type)),
          ),
      );
    }
  }

  window.FormData = PhoneFormData;
  window.XMLHttpRequest = PhoneRequest;
}
