import {html} from '../../http/page.js';
import {publicAddress} from '../../http/publicAddress.js';
import {shareInApp, shareKeySchema, sharePath} from '../../rules.js';
import {turnsForEach} from '../../turns.js';
import {loadContent} from './contents.js';
import {findLiveShare} from './shares.js';

const OPEN = 'Open in Equestrian';
const CARD_TEXT = /^.{0,200}/su;

const NO_INDEX = html`<meta name="robots" content="noindex" />`;

const GONE = {
  status: 404,
  title: 'Link not found · Equestrian',
  head: NO_INDEX,
  body: html`<h1>This link leads nowhere</h1>
    <p>It was withdrawn, or what it led to is no longer public.</p>`,
};

const NO_CONTENT = {title: OPEN, body: html`<h1 class="unseen">${OPEN}</h1>`};

// Anyone may ask, so one much-read link takes no more than two connections.
const inLinksTurn = turnsForEach(2);

/** What a chat app draws beneath the address. */
function previewCard(context, {title, description, pictureUrl}) {
  const properties = {
    site_name: 'Equestrian',
    type: 'website',
    url: publicAddress(context, sharePath(context.params.key)),
    title,
    description: description?.match(CARD_TEXT)[0],
    image: pictureUrl && publicAddress(context, `${pictureUrl}?size=feed`),
  };
  return html`${Object.entries(properties).map(
      ([name, value]) =>
        value && html`<meta property="og:${name}" content="${value}" />`,
    )}
    <meta
      name="twitter:card"
      content="${pictureUrl ? 'summary_large_image' : 'summary'}" />`;
}

async function readContent(db, key) {
  const share = await findLiveShare(db, key);
  return share && (share.showsContent ? loadContent(db, share) : NO_CONTENT);
}

export async function sharePage(context) {
  const {db, params, hasPreview} = context;
  const key = shareKeySchema.safeParse(params.key).data;
  const content = key && (await inLinksTurn(key, () => readContent(db, key)));
  if (!content) {
    return GONE;
  }
  return {
    title: content.title,
    head: [NO_INDEX, previewCard(context, content)],
    body: html`${content.body}
      <nav>
        <a class="button" href="${shareInApp(key)}">${OPEN}</a>
        ${hasPreview && html`<a href="/?share=${key}">Open in the preview</a>`}
      </nav>`,
  };
}
