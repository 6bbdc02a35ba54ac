import Config from 'react-native-config';

export const API_URL = (Config.API_URL ?? '').replace(/\/+$/, '');

/** Makes a path from the server absolute, and leaves any other address alone. */
export const absoluteUrl = path =>
  path?.startsWith('/') ? `${API_URL}${path}` : path;

export function withParams(path, params = {}) {
  const query = Object.entries(params)
    .filter(([, value]) => value !== undefined && value !== null)
    // Half an emoji, as left by a cut in the wrong place, cannot be encoded.
    .map(([name, value]) => [
      name,
      String(value).replace(/\p{Surrogate}/gu, ''),
    ])
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  return query ? `${path}${path.includes('?') ? '&' : '?'}${query}` : path;
}
