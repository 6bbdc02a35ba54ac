import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {WebSocket} from 'ws';

/** React Native's networking modules, over Node's own. Bodies are text. */
export function networkModules({platform, emit, signal}) {
  const blobs = new Map();
  const sockets = new Map();
  let lastRequestId = 0;

  function blobOf(text) {
    const blobId = randomUUID();
    blobs.set(blobId, text);
    return {blobId, offset: 0, size: text.length};
  }

  async function request(id, {url, method, headers, data, responseType}) {
    const sent = data.string ?? blobs.get(data.blob?.blobId);
    const isGzip = new Headers(headers).get('content-encoding') === 'gzip';
    const body = isGzip ? gzipSync(sent) : sent;
    try {
      const response = await fetch(url, {method, headers, body, signal});
      const text = await response.text();
      const received = Object.fromEntries(response.headers);
      const answer = responseType === 'blob' ? blobOf(text) : text;
      emit('didReceiveNetworkResponse', [id, response.status, received, url]);
      emit('didReceiveNetworkData', [id, answer]);
      emit('didCompleteNetworkResponse', [id, null, false]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message, false]);
    }
  }

  const sendRequest = {
    android(method, url, id, pairs, data, responseType) {
      const headers = Object.fromEntries(pairs);
      request(id, {url, method, headers, data, responseType});
    },
    ios(query, onStarted) {
      lastRequestId += 1;
      onStarted(lastRequestId);
      request(lastRequestId, query);
    },
  }[platform];

  function connect(url, _protocols, {headers}, id) {
    const socket = new WebSocket(url, {headers})
      .on('open', () => emit('websocketOpen', {id, protocol: ''}))
      .on('message', data =>
        emit('websocketMessage', {id, type: 'text', data: String(data)}),
      )
      .on('error', ({message}) => emit('websocketFailed', {id, message}))
      .on('close', code => emit('websocketClosed', {id, code, reason: ''}));
    sockets.set(id, socket);
    signal.addEventListener('abort', () => socket.terminate());
  }

  const partText = ({type, data}) =>
    type === 'blob' ? blobs.get(data.blobId) : data;

  return {
    Networking: {sendRequest},
    BlobModule: {
      createFromParts: (parts, id) =>
        blobs.set(id, parts.map(partText).join('')),
    },
    FileReaderModule: {readAsText: async ({blobId}) => blobs.get(blobId)},
    WebSocketModule: {
      connect,
      send: (text, id) => sockets.get(id).send(text),
      close: (_code, _reason, id) => sockets.get(id).close(),
    },
  };
}
