// Links are read here, not by `URL`: React Native's own class finds the host
// "rider" in https://example.com/@rider, and its polyfill knows no punycode.
import punycode from 'punycode/punycode.js';

const MAX_LINK_LENGTH = 2048;
const MAX_DOMAIN_LENGTH = 253;
const MAX_LABEL_LENGTH = 63;
const MAX_PORT = 65535;

export const NOT_A_LINK = 'Enter a link such as https://example.com.';
const NOT_HTTPS = 'Use a link that starts with https://.';
const HAS_USER_NAME =
  'Use a link with no user name before the @: it hides where the link leads.';
const TOO_LONG = 'Use a link of at most 2,048 characters.';

// A scheme has no dot here, so that "example.com:8443" is a domain and a port.
const PARTS = /^(?:([a-z][a-z\d+-]*):(\/\/)?)?([^/?#]*)(.*)$/is;
const HOST = /^(.*?)\.?(?::(\d{1,5}))?$/s;
// Ending in a word rules out addresses such as 0x7f.1, which browsers rewrite.
const DOMAIN = /^(?:[a-z\d_-]{1,63}\.)+(?:[a-z]{2,63}|xn--[a-z\d-]{1,59})$/;
const UNPRINTABLE = /[\s\p{Cc}\p{Surrogate}]/u;
// Chat and mail apps wrap a copied link in brackets or direction marks. Looking
// behind reads each run once, not once for each of its characters.
const WRAPPING = /^[<\s\p{Cf}]+|(?<![>\s\p{Cf}])[>\s\p{Cf}]+$/gu;
const NEEDS_ESCAPING = /[^\x21-\x7e]+|["<>\\`]/g;

/** Empty when it is too long already: punycode's time grows as the square of a label's length. */
function asciiDomain(host) {
  const name = host.normalize('NFKC').toLowerCase();
  const isOver = (part, limit) => [...part].length > limit;
  return isOver(name, MAX_DOMAIN_LENGTH) ||
    name.split(/[.。]/).some(label => isOver(label, MAX_LABEL_LENGTH))
    ? ''
    : punycode.toASCII(name);
}

/**
 * `{url, domain}` for an https link as people paste it, or `{problem}`. The url
 * is plain ASCII and is built from the domain, so what is shown is what opens.
 */
export function readLink(input) {
  if (input.length > MAX_LINK_LENGTH) {
    return {problem: TOO_LONG};
  }
  const link = input.replace(WRAPPING, '');
  const [, scheme, slashes, authority, rest] = PARTS.exec(link);
  if (scheme && !(slashes && scheme.toLowerCase() === 'https')) {
    return {problem: NOT_HTTPS};
  }
  if (authority.includes('@')) {
    return {problem: HAS_USER_NAME};
  }
  const [, host, port] = HOST.exec(authority);
  const domain = asciiDomain(host);
  if (
    !DOMAIN.test(domain) ||
    UNPRINTABLE.test(link) ||
    domain.length > MAX_DOMAIN_LENGTH ||
    Number(port) > MAX_PORT
  ) {
    return {problem: NOT_A_LINK};
  }
  const url = `https://${domain}${port ? `:${port}` : ''}${rest.replace(NEEDS_ESCAPING, encodeURI)}`;
  return url.length > MAX_LINK_LENGTH ? {problem: TOO_LONG} : {url, domain};
}
