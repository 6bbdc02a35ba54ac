import {i18n} from '../i18n';

/** The server answered with an error. `message` is fit to show. */
export class ApiError extends Error {
  constructor({status, code, message, field}) {
    super(message ?? i18n.t('network.serverFault'));
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.field = field;
  }
}

/** No answer came, so the server may or may not have acted. */
export class NetworkError extends Error {
  constructor({timedOut = false} = {}) {
    super(i18n.t(timedOut ? 'network.timedOut' : 'network.unreachable'));
    this.name = 'NetworkError';
    this.timedOut = timedOut;
  }
}

/** The account that began the request is no longer signed in. */
export class SignedOutError extends Error {
  constructor() {
    super(i18n.t('network.signedOut'));
    this.name = 'SignedOutError';
  }
}

const WORTH_REPEATING = [401, 408, 429];

/** The server said no, and would say no to the same request again. */
export const isRefusal = error =>
  error instanceof ApiError &&
  // Without our error code the answer came from something in between.
  error.code !== undefined &&
  error.status < 500 &&
  !WORTH_REPEATING.includes(error.status);

/** The server says that this is deleted, or not for this reader. */
export const isGone = error => error?.status === 403 || error?.status === 404;
