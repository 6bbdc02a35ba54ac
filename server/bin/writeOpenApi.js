import {writeFileSync} from 'node:fs';
import {routes} from '../src/features/index.js';
import {describeApi} from '../src/http/openApi.js';

writeFileSync(
  new URL('../../docs/openapi.json', import.meta.url),
  `${JSON.stringify(describeApi(routes), null, 2)}\n`,
);
