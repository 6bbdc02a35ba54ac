import {WRITES, spend} from '../allowances.js';
import {invalid, notFound} from '../errors.js';
import {OPEN_ACCESS, authorise, holdAccount} from '../features/auth/access.js';
import {idSchema} from '../rules.js';
import {standardJsonBody} from './body.js';
import {createOnce} from './idempotency.js';

function parse(schema, input) {
  const {data, error} = schema.safeParse(input);
  if (error) {
    const [{path, message}] = error.issues;
    throw invalid(path[0], message);
  }
  return data;
}

// An address with a malformed id names nothing, as one with an unused id does.
function checkParams({params: schemas}, params) {
  for (const [name, value] of Object.entries(params)) {
    if (!(schemas?.[name] ?? idSchema).safeParse(value).success) {
      throw notFound('record');
    }
  }
  return params;
}

export const successStatus = ({status, creates, response}) =>
  status ?? (creates ? 201 : response ? 200 : 204);

async function write(route, context, request) {
  const {viewer, services} = context;
  const key = route.creates && request.headers['idempotency-key'];
  const prepared = await route.prepare?.(context);
  return services.db.transaction(async db => {
    const handle = () => route.handle({...context, db, prepared});
    await holdAccount(db, viewer);
    return key
      ? createOnce(
          db,
          {
            identityId: viewer.identityId,
            key,
            path: request.path,
            keyLastsWith: route.keyLastsWith,
          },
          handle,
        )
      : handle();
  });
}

/** Turns a route declaration (see docs/architecture.md) into an Express handler. */
export const serveRoute = (route, services) => async (request, response) => {
  const {db} = services;
  const viewer = await authorise(
    services,
    route.access,
    request.headers.authorization,
  );
  response.locals.userId = viewer?.id;
  const isWrite = route.method !== 'GET' && !OPEN_ACCESS.includes(route.access);
  if (isWrite) {
    await spend(db, WRITES, viewer.identityId);
  }

  const context = {
    services,
    db,
    viewer,
    address: route.access === 'anyone' ? request.ip : undefined,
    params: checkParams(route, request.params),
    query: route.query && parse(route.query, request.query),
    body:
      route.body &&
      parse(
        route.body,
        await (route.readBody ?? standardJsonBody)(request, response),
      ),
  };
  const result = await (isWrite
    ? write(route, context, request)
    : route.handle(context));

  response.status(successStatus(route));
  if (route.send) {
    await route.send(response, result, context);
  } else if (route.response) {
    response.json(result);
  } else {
    response.end();
  }
};
