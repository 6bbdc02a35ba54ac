import assert from 'node:assert/strict';
import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {startTestServer} from '../../testing/server.js';
import {colors} from '../look.js';
import {PACKAGE_ROOT} from '../settings.js';
import {html} from './page.js';

const server = await startTestServer({
  env: {CONTACT: 'Yard & Co <help@example.com>'},
});
after(server.stop);

test('values stay text, in elements, attributes and lists', () => {
  const text = `<b>"it's"&`;
  const safe = '&lt;b&gt;&quot;it&#39;s&quot;&amp;';
  const parts = [text, html`<i>${text}</i>`, null, false, undefined, 0];
  assert.equal(
    html`<p title="${text}">${parts}</p>`.text,
    `<p title="${safe}">${safe}<i>${safe}</i>0</p>`,
  );
});

test('the deletion page gives anyone the steps, what is kept and the contact', async () => {
  const page = String(await server.anonymous.get('/account-deletion'));
  for (const words of [
    'Delete account',
    'What is kept',
    'Yard &amp; Co &lt;help@example.com&gt;',
  ]) {
    assert.ok(page.includes(words), words);
  }
});

test('a page’s policy allows its own style and no script', async () => {
  const {headers, body} = await server.anonymous.request(
    'GET',
    '/account-deletion',
  );
  const [, style] = /<style>(.*)<\/style>/s.exec(body);
  const hash = createHash('sha256').update(style).digest('base64');
  const policy = headers.get('content-security-policy');
  assert.ok(
    policy.startsWith(`default-src 'none'; style-src 'sha256-${hash}'`),
  );
  assert.doesNotMatch(policy, /script/);
  assert.equal(headers.get('content-type'), 'text/html; charset=utf-8');
});

test('the colours are the app’s', () => {
  const theme = readFileSync(
    join(PACKAGE_ROOT, 'app/src/theme/colors.js'),
    'utf8',
  );
  for (const [name, value] of Object.entries(colors)) {
    assert.ok(theme.includes(` ${name}: '${value}'`), name);
  }
});
