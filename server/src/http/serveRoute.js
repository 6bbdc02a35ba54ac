import {WRITES, spend} from '../allowances.js';
import {shareOf} from '../db/shareOf.js';
import {notFound} from '../errors.js';
import {OPEN_ACCESS, authorise, holdAccount} from '../features/auth/access.js';
import {idSchema} from '../rules.js';
import {standardJsonBody} from './body.js';
import {attemptOf, createOnce, findFirstResult} from './idempotency.js';
import {JsonText} from './JsonText.js';
import {parse} from './parse.js';
import {networkOf} from './proxies.js';

// An address with a malformed id names nothing, as one with an unused id does.
function checkParams({params: schemas}, params) {
  for (const [name, value] of Object.entries(params)) {
    if (!(schemas?.[name] ?? idSchema).safeParse(value).success) {
      throw notFound('record');
    }
  }
  return params;
}

const readBody = async (route, request, response) =>
  route.readBody
    ? route.readBody(request, response)
    : parse(route.body, await standardJsonBody(request, response));

export const successStatus = ({status, creates, response}) =>
  status ?? (creates ? 201 : response ? 200 : 204);

async function write(route, context, request) {
  const attempt = attemptOf(request, route, context);
  // A repeat skips the slow work, and whatever might now refuse it.
  const first =
    attempt && route.prepare && (await findFirstResult(context.db, attempt));
  if (first) {
    return first;
  }
  const prepared = await route.prepare?.(context);
  return context.db.transaction(async db => {
    const handle = () => route.handle({...context, db, prepared});
    await holdAccount(db, context.viewer, {alone: route.runsAlone});
    return attempt ? createOnce(db, attempt, handle) : handle();
  });
}

async function answer(route, services, request, response) {
  const viewer = await authorise(
    services,
    route.access,
    request.headers.authorization,
  );
  response.locals.userId = viewer?.id;
  const db = viewer ? shareOf(services.db, viewer.identityId) : services.db;
  const isWrite = route.method !== 'GET' && !OPEN_ACCESS.includes(route.access);
  if (isWrite) {
    await spend(db, WRITES, viewer.identityId);
  }

  const context = {
    services,
    db,
    viewer,
    address: route.access === 'anyone' ? networkOf(request.ip) : undefined,
    host: request.headers.host,
    hasPreview: request.app.locals.hasPreview,
    params: checkParams(route, request.params),
    query: route.query && parse(route.query, request.query),
    body: route.body && (await readBody(route, request, response)),
  };
  const run = () =>
    isWrite ? write(route, context, request) : route.handle(context);
  const result = await (route.inTurn ? route.inTurn(context, run) : run());

  response.status(successStatus(route));
  response.locals.holdsSecret = route.holdsSecret;
  if (route.send) {
    await route.send(response, result, context);
  } else if (result instanceof JsonText) {
    await result.send(response);
  } else if (route.response) {
    await new JsonText(JSON.stringify(result ?? null)).send(response);
  } else {
    response.end();
  }
}

/** Turns a route declaration (see docs/architecture.md) into an Express handler. */
export const serveRoute = (route, services) => (request, response) => {
  const handling = answer(route, services, request, response);
  // What the request holds is let go then, however slowly its answer is read.
  response.locals.handled = handling.catch(() => {});
  return handling;
};
