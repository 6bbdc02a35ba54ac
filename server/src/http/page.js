// Plain web pages in the app's look. They run no script and load nothing from another host.
import {createHash} from 'node:crypto';
import escapeHtml from 'escape-html';
import {z} from 'zod';
import {colors} from '../look.js';
import {sendBytes} from './sendBytes.js';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function toMarkup(value) {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  if (value instanceof Markup) {
    return value.text;
  }
  return value || value === 0 ? escapeHtml(value) : '';
}

/**
 * Escapes every value, but for other `html` and lists of it. Null, undefined
 * and false give nothing. Quote attributes, and check an address's scheme.
 */
export const html = (strings, ...values) =>
  new Markup(String.raw({raw: strings}, ...values.map(toMarkup)));

const STYLE = `
* { box-sizing: border-box; }
body { max-width: 40rem; margin: 0 auto; padding: 1.5rem 1rem 3rem; background: ${colors.page};
  color: ${colors.longText}; font: 1rem/1.45 system-ui, sans-serif; overflow-wrap: anywhere; }
header { color: ${colors.brand}; font-weight: 800; }
h1, h2 { color: ${colors.text}; font-weight: 800; line-height: 1.15; }
h1 { margin: 1rem 0; font-size: 2rem; }
h2 { margin: 0 0 0.5rem; font-size: 1.25rem; }
section { margin-top: 1rem; padding: 1rem; border-radius: 1rem; background: ${colors.card}; }
p, ol, ul { margin: 0.5rem 0; }
ol, ul { padding-left: 1.25rem; }
li + li { margin-top: 0.25rem; }
a { color: ${colors.brand}; }
img { display: block; max-width: 100%; height: auto; border-radius: 0.75rem; }
.muted { color: ${colors.muted}; }
.unseen { position: absolute; clip-path: inset(50%); width: 1px; height: 1px; overflow: hidden; }
.writing { white-space: pre-line; }
main img { margin-top: 0.75rem; }
h1:has(+ .muted) { margin-bottom: 0; }
.avatar { width: 6rem; height: 6rem; border-radius: 50%; object-fit: cover; }
.row { display: flex; align-items: center; gap: 0.75rem; }
.row + .row { margin-top: 0.75rem; }
.row img, .initial { flex: none; width: 3rem; height: 3rem; margin: 0; border-radius: 50%; object-fit: cover; }
.initial { display: grid; place-items: center; background: ${colors.tile}; color: ${colors.muted}; font-weight: 800; }
dl { margin: 0; }
dt, .row .muted { font-size: 0.875rem; }
dd { margin: 0 0 0.5rem; font-weight: 700; }
.tree { margin: 0.25rem 0; padding: 0; list-style: none; }
.tree .tree { margin-bottom: 0.5rem; padding-left: 0.75rem; border-left: 2px solid ${colors.line}; }
nav { position: sticky; bottom: 0; padding: 1rem 0; background: ${colors.page}; text-align: center; }
nav a { display: block; padding: 0.8rem; font-weight: 700; }
.button { border-radius: 2rem; background: ${colors.brand}; color: ${colors.card}; text-decoration: none; }
.button:active { opacity: 0.7; }
`;

const STYLE_ELEMENT = new Markup(`<style>${STYLE}</style>`);

const POLICY = [
  "default-src 'none'",
  `style-src 'sha256-${createHash('sha256').update(STYLE).digest('base64')}'`,
  "img-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** A whole document, as text. `head` and `body` are `html`. */
export const renderPage = ({title, head, body}) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${head} ${STYLE_ELEMENT}
      </head>
      <body>
        <header>Equestrian</header>
        <main>${body}</main>
      </body>
    </html>`.text;

/** Spread into a route whose handler gives `{title, head, body}`, and perhaps a `status`. */
export const WEB_PAGE = {
  method: 'GET',
  access: 'anyone',
  responseType: 'text/html',
  response: z.unknown().meta({type: 'string'}),
  send: (response, {status = 200, ...page}) =>
    sendBytes(
      response
        .status(status)
        .type('html')
        .set('Content-Security-Policy', POLICY),
      renderPage(page),
    ),
};
