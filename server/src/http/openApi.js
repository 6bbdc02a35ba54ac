import {z} from 'zod';
import {idSchema} from '../rules.js';
import {successStatus} from './serveRoute.js';

const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string(),
      field: z.string().optional(),
      path: z
        .string()
        .optional()
        .describe(
          'Where in `field`, when it is a list or an object: points.41.lat',
        ),
    }),
  })
  .meta({id: 'Error'});

const IDEMPOTENCY_KEY = {
  name: 'Idempotency-Key',
  in: 'header',
  description:
    'A repeat with the same key creates nothing. It gets the record that the first made, as it is now, or 404 once that is deleted.',
  schema: {type: 'string'},
};

const IDEMPOTENCY_MATCH = {
  name: 'Idempotency-Match',
  in: 'header',
  description:
    'With `body`, sent on every try, a repeat whose body differs gets 409 `earlier_try_stands`. With `none`, any repeat does.',
  schema: {enum: ['body', 'none']},
};

const SECURITY = {anyone: [], optional: [{}, {bearer: []}]};

const capitalised = word => word[0].toUpperCase() + word.slice(1);

/** `GET /posts/:id/comments` is `getPostsByIdComments`. */
const operationIdOf = ({method, path}) =>
  method.toLowerCase() +
  path
    .replaceAll(':', 'by/')
    .match(/[a-z\d]+/gi)
    .map(capitalised)
    .join('');

// A JSON body that is left out is read as `{}`.
const needsBody = ({body, bodyType}) =>
  Boolean(bodyType) || !body.safeParse({}).success;

const REFUSAL = {$ref: '#/components/responses/Refusal'};

/** The OpenAPI description of the routes, from their zod schemas. */
export function describeApi(routes) {
  const schemas = {};

  function describe(schema) {
    const converted = z.toJSONSchema(z.object({root: schema}), {
      io: 'input',
      unrepresentable: 'any',
    });
    const {$defs, properties} = JSON.parse(
      JSON.stringify(converted).replaceAll('#/$defs/', '#/components/schemas/'),
    );
    Object.assign(schemas, $defs);
    return properties.root;
  }

  const content = (schema, types = 'application/json') =>
    Object.fromEntries(
      [types].flat().map(type => [type, {schema: describe(schema)}]),
    );

  function parameters({path, params, query, creates}) {
    const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: describe(params?.[name] ?? idSchema),
    }));
    const {properties = {}, required = []} = query ? describe(query) : {};
    const inQuery = Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    }));
    return [
      ...inPath,
      ...inQuery,
      ...(creates ? [IDEMPOTENCY_KEY, IDEMPOTENCY_MATCH] : []),
    ];
  }

  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] ??= {};
    paths[path][route.method.toLowerCase()] = {
      operationId: operationIdOf(route),
      summary: route.summary,
      security: SECURITY[route.access],
      parameters: parameters(route),
      requestBody: route.body && {
        required: needsBody(route),
        content: content(route.body, route.bodyType),
      },
      responses: {
        [successStatus(route)]: {
          description: 'Success',
          content:
            route.response && content(route.response, route.responseType),
        },
        '4XX': REFUSAL,
        default: REFUSAL,
      },
    };
  }

  const Refusal = {
    description: 'A refusal, with a message fit to show',
    content: content(errorSchema),
  };
  return {
    openapi: '3.1.0',
    info: {title: 'Equestrian Social Network', version: '1'},
    servers: [
      {
        url: '{publicUrl}',
        variables: {
          publicUrl: {
            default: 'http://127.0.0.1:4780',
            description:
              'The service’s PUBLIC_URL. The default is that of `equestrian local`.',
          },
        },
      },
    ],
    security: [{bearer: []}],
    paths,
    components: {
      securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}},
      responses: {Refusal},
      schemas,
    },
  };
}
