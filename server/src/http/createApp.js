import {join} from 'node:path';
import express from 'express';
import helmet from 'helmet';
import {forbidden, notFound} from '../errors.js';
import {routes} from '../features/index.js';
import {PACKAGE_ROOT} from '../settings.js';
import {localRefusal} from './localOnly.js';
import {trustProxies} from './proxies.js';
import {sendError} from './sendError.js';
import {serveRoute} from './serveRoute.js';

const API_POLICY = {defaultSrc: ["'none'"], frameAncestors: ["'none'"]};

const PREVIEW_POLICY = {
  defaultSrc: ["'self'", 'blob:', 'data:'],
  scriptSrc: ["'self'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  frameAncestors: ["'self'"],
};

// For Flash, Internet Explorer and pages with outside links. Every header costs each request.
const UNNEEDED_HEADERS = {
  originAgentCluster: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

// The route's pattern is logged, never the address: addresses hold picture
// keys and search text.
const logRequests = log => (request, response, next) => {
  const start = performance.now();
  response.on('finish', () =>
    log.info({
      method: request.method,
      route: request.route?.path,
      status: response.statusCode,
      ms: Math.round(performance.now() - start),
      userId: response.locals.userId,
    }),
  );
  next();
};

export function createApp(services, {preview}) {
  const {settings, log} = services;
  const app = express();
  app.disable('etag').disable('x-powered-by');
  app.locals.hasPreview = Boolean(preview);
  trustProxies(app, services);

  app.use(logRequests(log));
  app.use(
    helmet({
      ...UNNEEDED_HEADERS,
      contentSecurityPolicy: {
        useDefaults: false,
        directives: preview ? PREVIEW_POLICY : API_POLICY,
      },
    }),
  );
  app.use((request, response, next) => {
    const refusal = localRefusal(settings, request);
    response.setHeader('Cache-Control', 'no-store');
    next(refusal && forbidden(refusal));
  });

  for (const route of routes) {
    app[route.method.toLowerCase()](route.path, serveRoute(route, services));
  }
  if (preview) {
    app.use(express.static(join(PACKAGE_ROOT, 'preview/dist')));
  }

  app.use((_request, _response, next) => next(notFound('address')));
  app.use(sendError(log));
  return app;
}
