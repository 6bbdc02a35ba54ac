import {once} from 'node:events';
import {createServer, request as httpRequest} from 'node:http';
import {pipeline} from 'node:stream';

/** A plain round-robin load balancer: no stickiness, no retries, 503 for a dead server. */
export async function startBalancer(servers) {
  let turn = 0;
  const balancer = createServer((request, response) => {
    turn += 1;
    const forwardedFor = [
      request.headers['x-forwarded-for'],
      request.socket.remoteAddress,
    ]
      .filter(Boolean)
      .join(', ');
    const upstream = httpRequest(
      servers[turn % servers.length].url + request.url,
      {
        method: request.method,
        headers: {...request.headers, 'x-forwarded-for': forwardedFor},
      },
    );
    upstream.on('response', answer =>
      pipeline(
        answer,
        response.writeHead(answer.statusCode, answer.headers),
        () => {},
      ),
    );
    upstream.on('error', () =>
      response.headersSent ? response.destroy() : response.writeHead(503).end(),
    );
    request.pipe(upstream);
  });
  // Starting PostgreSQL blocks this process, which must not then close connections that are in use again.
  balancer.keepAliveTimeout = 120_000;
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${balancer.address().port}`,
    stop: () => balancer.close().closeAllConnections(),
  };
}
