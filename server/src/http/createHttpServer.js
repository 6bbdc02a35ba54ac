import {IncomingMessage, createServer} from 'node:http';

const STALL_MS = 300_000;

// Node gives every request with an Upgrade header to the socket server. An offer
// of anything else, as curl and Java make of HTTP/2, is ours to pass over.
class Request extends IncomingMessage {
  set upgrade(isOffered) {
    this.offersUpgrade = isOffered;
  }

  get upgrade() {
    return this.offersUpgrade && /^websocket$/i.test(this.headers.upgrade);
  }
}

/** A request takes as long as it needs, until nothing has moved for `stallMs`. */
export const createHttpServer = (app, {stallMs = STALL_MS} = {}) =>
  createServer(
    {
      IncomingMessage: Request,
      requestTimeout: 0,
      headersTimeout: 60_000,
      // Longer than a load balancer keeps an idle connection, so that it closes first.
      keepAliveTimeout: 65_000,
    },
    app,
  ).setTimeout(stallMs);
