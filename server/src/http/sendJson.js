import {hash} from 'node:crypto';
import {Readable, pipeline} from 'node:stream';
import {createGzip, gzipSync} from 'node:zlib';
import {sendBytes, sendChunks} from './sendBytes.js';

const SMALLEST_COMPRESSED = 400;
// Up to here it takes about a millisecond. Beyond, it goes to the threads, where it may wait behind pictures.
const LARGEST_COMPRESSED_AT_ONCE = 128 * 1024;
const GZIP = {level: 4};

// The caller has the rest, which would be most of the answer.
const HEADERS_OF_UNCHANGED = ['cache-control', 'etag', 'vary'];

/** A secret is never compressed: the answer's length would let the text beside it give it away. */
function chooseGzip(response) {
  if (response.locals.holdsSecret) {
    return false;
  }
  response.setHeader('Vary', 'Accept-Encoding');
  const isAccepted = response.req.acceptsEncodings('gzip') === 'gzip';
  if (isAccepted) {
    response.setHeader('Content-Encoding', 'gzip');
  }
  return isAccepted;
}

const markAsJson = response =>
  response.setHeader('Content-Type', 'application/json; charset=utf-8');

// Not `request.fresh`: `fetch` adds "no-cache" to this header, and Express then ignores it.
function isUnchanged(response, bytes) {
  const tag = `W/"${hash('sha1', bytes, 'base64url').slice(0, 16)}"`;
  response.setHeader('ETag', tag);
  return response.req.headers['if-none-match']?.includes(tag);
}

function sendUnchanged(response) {
  response
    .getHeaderNames()
    .filter(name => !HEADERS_OF_UNCHANGED.includes(name))
    .forEach(name => response.removeHeader(name));
  response.status(304).end();
}

/** Ends an answer with JSON that is too large to hold whole. */
export const sendJsonChunks = (response, chunks) =>
  sendChunks(
    markAsJson(response),
    chooseGzip(response)
      ? pipeline(Readable.from(chunks), createGzip(GZIP), () => {})
      : chunks,
  );

/** Ends an answer with JSON, compressed if the caller accepts that. A read that the caller already has is a 304. */
export async function sendJson(response, text) {
  const bytes = Buffer.from(text);
  if (response.req.method === 'GET' && isUnchanged(response, bytes)) {
    return sendUnchanged(response);
  }
  if (bytes.length > LARGEST_COMPRESSED_AT_ONCE) {
    return sendJsonChunks(response, [bytes]);
  }
  const isCompressed =
    bytes.length >= SMALLEST_COMPRESSED && chooseGzip(response);
  return sendBytes(
    markAsJson(response),
    isCompressed ? gzipSync(bytes, GZIP) : bytes,
  );
}
