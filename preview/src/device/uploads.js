import {readBlob} from './files';

/** Lets XMLHttpRequest send the phone's `{uri, name, type}` as a file. */
export function acceptFileParts() {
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
    send(body) {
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
