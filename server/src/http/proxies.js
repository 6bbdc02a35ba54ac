const WITH_PORT = /^(?:([\d.]+):\d+|\[(.+)\](?::\d+)?)$/;

// Some gateways forward `address:port`, which would make each connection a new caller.
const withoutPorts = addresses =>
  addresses
    .split(',')
    .map(address => address.trim().replace(WITH_PORT, '$1$2'))
    .join();

/** Whom a limit counts: an IPv4 address, or the /64 that one IPv6 subscriber is given. */
export function networkOf(address) {
  if (!address?.includes(':') || address.includes('.')) {
    return address;
  }
  const [head, tail = []] = address
    .split('::')
    .map(groups => groups.split(':').filter(Boolean));
  const zeros = Array.from({length: 8 - head.length - tail.length}, () => '0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/** Makes `request.ip` the caller's address, as the trusted proxies report it. */
export function trustProxies(app, {settings, log}) {
  let hasWarned = settings.mode === 'local';
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.use((request, _response, next) => {
    const {headers, socket} = request;
    if (headers['x-forwarded-for']) {
      headers['x-forwarded-for'] = withoutPorts(headers['x-forwarded-for']);
      if (!hasWarned && request.ips.length === 0) {
        hasWarned = true;
        log.warn(
          {proxy: socket.remoteAddress},
          'a request was forwarded by a proxy that is not in TRUSTED_PROXIES: all its callers share one sign-in limit',
        );
      }
    }
    next();
  });
}
