import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {routes} from '../features/index.js';
import {describeApi} from './openApi.js';

test('docs/openapi.json is current; `npm run openapi` rewrites it', () => {
  const published = JSON.parse(
    readFileSync(new URL('../../../docs/openapi.json', import.meta.url)),
  );
  assert.deepEqual(published, JSON.parse(JSON.stringify(describeApi(routes))));
});
