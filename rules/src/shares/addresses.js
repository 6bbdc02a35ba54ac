/** The app's identifier on both platforms, and the scheme of its own addresses. */
export const APP_ID = 'social.equestrian.app';

// Letters and digits only: chat apps leave a last `-` or `_` out of a link.
export const SHARE_KEY = /^[\da-f]{32}$/;

export const sharePath = key => `/s/${key}`;

/** Opens the app where the phone has not tied our server's address to it. */
export const shareInApp = key => `${APP_ID}:/${sharePath(key)}`;

/** The key in either kind of address, if it is a share's. */
export function shareKeyIn(url) {
  const key = /^[^?#]*\/s\/(\w+)\/?(?:[?#]|$)/.exec(url)?.[1];
  return SHARE_KEY.test(key) ? key : undefined;
}
