// Starts from a valid request to each route, and spoils one parameter or field
// that the OpenAPI file declares for it. Nothing may give a 500.
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {ROUTE_TABLE, requestOf} from '../../testing/routeTable.js';
import {routeFor, startTestServer} from '../../testing/server.js';
import {createCast, recordsOf} from '../../testing/world.js';
import {sql} from '../db/sql.js';
import {encodeCursor} from './paging.js';

const server = await startTestServer();
after(server.stop);

const api = JSON.parse(
  readFileSync(new URL('../../../docs/openapi.json', import.meta.url)),
);

// Set FUZZ_ALL=1 to send every bad value to every field.
const VALUES_A_FIELD = process.env.FUZZ_ALL ? Infinity : 5;

const BAD_TEXT = [
  '',
  'a\0b',
  '0',
  '-1',
  '999999999999999999',
  '9223372036854775808',
  "%_\\' or 1=1; --",
  '__proto__',
  '0000-00-00T00:00:00Z',
  '2027-02-30T09:00:00Z',
  '9999-12-31T23:59:59-23:59',
  'ß'.repeat(1500),
];

const BAD_CURSORS = [
  'not base64',
  ...[
    null,
    {},
    [],
    ['x'],
    [1e30, -1],
    ['a\0b', '1'],
    ['2027-13-01T00:00:00Z', '1'],
    ['2027-01-01T00:00:00Z', '9'.repeat(30)],
  ].map(encodeCursor),
];

// As JSON text, which can say what JavaScript values cannot.
const BAD_JSON = [
  ...[
    ...BAD_TEXT,
    '\ud800',
    null,
    true,
    -1,
    0.5,
    2 ** 31,
    1e300,
    {},
    [],
    [null],
    ['1', '1'],
    ['999999999999999999'],
    {length: 1},
  ].map(value => JSON.stringify(value)),
  '1e999',
  '['.repeat(50_000) + ']'.repeat(50_000),
];

let seed = 0;
const someOf = values => {
  const count = Math.min(values.length, VALUES_A_FIELD);
  seed += 1;
  return fc.sample(fc.subarray(values, {minLength: count, maxLength: count}), {
    seed,
    numRuns: 1,
  })[0];
};

const resolve = schema =>
  schema?.$ref ? api.components.schemas[schema.$ref.split('/').at(-1)] : schema;

/** The path of every field that a schema declares, through objects and the first item of arrays. */
function fieldsOf(declared, path = []) {
  const {properties = {}, items, anyOf = []} = resolve(declared);
  const children = [
    ...Object.entries(properties),
    ...(items ? [[0, items]] : []),
  ];
  return [
    ...children.flatMap(([key, child]) => [
      [...path, key],
      ...fieldsOf(child, [...path, key]),
    ]),
    ...anyOf.flatMap(choice => fieldsOf(choice, path)),
  ];
}

function withValueAt(value, [key, ...rest], replacement) {
  if (key === undefined) {
    return replacement;
  }
  const copy = key === 0 ? [...(value ?? [])] : {...value};
  copy[key] = withValueAt(copy[key], rest, replacement);
  return copy;
}

function* spoiled({method, path, body}) {
  const template = routeFor(method, path).path.replace(/:(\w+)/g, '{$1}');
  const {parameters, requestBody} = api.paths[template][method.toLowerCase()];
  const valid = body instanceof FormData ? body : JSON.stringify(body);

  for (const {name, in: place} of parameters.filter(
    parameter => parameter.in !== 'header',
  )) {
    for (const bad of name === 'cursor' ? BAD_CURSORS : someOf(BAD_TEXT)) {
      const url = new URL(path, server.url);
      if (place === 'path') {
        const position = template.split('/').indexOf(`{${name}}`);
        url.pathname = url.pathname
          .split('/')
          .with(position, encodeURIComponent(bad))
          .join('/');
      } else {
        url.searchParams.set(name, bad);
      }
      yield {url, body: valid};
    }
    if (place === 'query') {
      yield {
        url: new URL(`?${name}=1&${name}=2`, server.url + path),
        body: valid,
      };
    }
  }

  const schema = requestBody?.content['application/json']?.schema;
  for (const field of schema ? [[], ...fieldsOf(schema)] : []) {
    for (const bad of someOf(BAD_JSON)) {
      const text = JSON.stringify(withValueAt(body, field, '<bad>')).replace(
        '"<bad>"',
        () => bad,
      );
      yield {url: new URL(path, server.url), body: text};
    }
  }
}

const sharedCast = await createCast(server);

for (const row of ROUTE_TABLE) {
  const [line, expected, , changesCast] = row;
  test(`bad input to ${line}`, async () => {
    const cast = changesCast ? await createCast(server) : sharedCast;
    const valid = await requestOf(row, recordsOf(cast, server));
    const caller =
      cast[
        ['owner', 'follower', 'moderator'].find(
          role => expected[role] === 'ok',
        ) ?? 'owner'
      ];
    await server.db.run(
      sql`with spent as (delete from allowances) delete from ai_usage`,
    );

    for (const {url, body} of spoiled(valid)) {
      const response = await fetch(url, {
        method: valid.method,
        body,
        headers: {
          authorization: `Bearer ${caller.accessToken}`,
          ...(typeof body === 'string' && {'content-type': 'application/json'}),
        },
      });
      const answer = await response.text();
      assert.ok(
        response.status < 500,
        `${url.href.slice(0, 200)} ${String(body).slice(0, 300)} gave ${response.status}`,
      );
      // A web page explains itself as a page.
      if (!response.ok && !answer.startsWith('<!doctype html>')) {
        assert.match(JSON.parse(answer).error.message, /\w/);
      }
    }
  });
}
