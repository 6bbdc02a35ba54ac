import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {assertRefused} from '../../../testing/expect.js';
import {handOver} from '../../../testing/handovers.js';
import {jpeg} from '../../../testing/pictures.js';
import {hide, signUpModerator} from '../../../testing/posts.js';
import {startTestServer} from '../../../testing/server.js';
import {share as addSharer} from '../../../testing/sharers.js';
import {readSettings} from '../../settings.js';

const ORIGIN = 'https://yard.example';
const FINGERPRINT = Array(32).fill('AB').join(':');

const server = await startTestServer({
  env: {
    PUBLIC_URL: `${ORIGIN}/`,
    APPLE_TEAM_ID: 'A1B2C3D4E5',
    ANDROID_CERT_SHA256: `${FINGERPRINT.toLowerCase()}, ${FINGERPRINT}`,
  },
});
after(server.stop);

const moderator = await signUpModerator(server);
const picture = await jpeg({width: 64, height: 48});

const pathOf = ({url}) => new URL(url).pathname;
const pageOf = async share => String(await server.anonymous.get(pathOf(share)));
const shareAll = (maker, targets) =>
  Promise.all(targets.map(target => maker.post('/shares', target)));

const assertHolds = (page, texts) =>
  texts.forEach(text => assert.ok(page.includes(text), `lacks ${text}`));
const assertLacks = (page, texts) =>
  texts.forEach(text => assert.ok(!page.includes(text), `shows ${text}`));

async function assertEnded(...shares) {
  for (const share of shares) {
    const page = await server.anonymous.request('GET', pathOf(share));
    assert.equal(page.status, 404);
    assert.match(String(page.body), /This link leads nowhere/);
    await assertRefused(
      moderator.request('GET', `${pathOf(share)}/target`),
      404,
    );
  }
}

async function yard({
  name = 'Maple',
  displayName = 'Fern Hollow',
  text = 'First canter',
} = {}) {
  const owner = await server.signUp({displayName});
  const visitor = await server.signUp({displayName: 'Vera Visitor'});
  const horse = await owner.post('/horses', {name, sex: 'mare'});
  const post = await owner.post('/posts', {
    text,
    horseIds: [horse.id],
    mediaUrls: [(await owner.upload(picture)).url],
  });
  const targets = [{postId: post.id}, {horseId: horse.id}, {userId: owner.id}];
  return {owner, visitor, horse, post, targets};
}

test('an address is the same each time, its maker’s alone, and new after a revoke', async () => {
  const {owner, visitor, targets} = await yard();
  for (const target of targets) {
    const [first, again] = await shareAll(owner, [target, target]);
    assert.match(first.url, /^https:\/\/yard\.example\/s\/[\da-f]{32}$/);
    assert.deepEqual(again, first);
    const others = await visitor.post('/shares', target);
    assert.notEqual(others.url, first.url);
    assert.deepEqual(await visitor.get(`${pathOf(first)}/target`), {
      postId: null,
      horseId: null,
      userId: null,
      ...target,
    });

    await assertRefused(visitor.request('DELETE', `/shares/${first.id}`), 404);
    await owner.delete(`/shares/${first.id}`);
    assert.notEqual((await owner.post('/shares', target)).url, first.url);
    await assertEnded(first);
    await pageOf(others);
  }
  assert.deepEqual(
    (await owner.all('/shares')).map(({title}) => title),
    ['Fern Hollow', 'Maple', 'First canter'],
  );
});

test('takes exactly one target, and only a public one', async () => {
  const centre = await server.signUp({type: 'centre'});
  const group = await centre.post('/groups', {name: 'Liveries'});
  const news = await centre.post('/posts', {text: 'Hay', groupId: group.id});
  const horse = await centre.post('/horses', {
    name: 'Pip',
    sex: 'mare',
    private: true,
  });
  const send = (who, body) => who.request('POST', '/shares', body);
  for (const body of [{}, {postId: news.id, userId: centre.id}]) {
    await assertRefused(send(centre, body), 400, {message: /exactly one/});
  }
  for (const body of [{postId: news.id}, {horseId: horse.id}]) {
    await assertRefused(send(centre, body), 409, {code: 'not_public'});
    await assertRefused(send(moderator, body), 404);
  }
  assert.deepEqual(await centre.all('/shares'), []);
});

test('an owner’s pages show what is public, with a card for chat apps, and nothing else', async () => {
  const {owner, visitor, horse, post, targets} = await yard();
  const grandsire = await owner.post('/pedigree', {
    name: 'Old Oak',
    sex: 'stallion',
  });
  const dam = await owner.post('/horses', {
    name: 'Tansy',
    sex: 'mare',
    private: true,
  });
  const sire = await owner.post('/pedigree', {
    name: 'Rowan',
    sex: 'stallion',
    sireId: grandsire.id,
  });
  await owner.patch(`/horses/${horse.id}`, {
    sireId: sire.id,
    damId: dam.pedigreeId,
    heightCm: 157,
    microchipNumber: '985101045012345',
  });
  await owner.patch(`/posts/${post.id}`, {horseIds: [horse.id, dam.id]});
  await owner.patch('/users/me', {bio: 'Two ponies.', region: 'Yorkshire'});
  await visitor.put(`/users/${owner.id}/follow`);
  await visitor.put(`/posts/${post.id}/like`);
  await visitor.post(`/posts/${post.id}/comments`, {text: 'Lovely'});

  const shares = await shareAll(owner, targets);
  const pages = await Promise.all(shares.map(pageOf));
  assertHolds(pages[0], [
    'First canter',
    'With Maple',
    `<meta property="og:image" content="${ORIGIN}${post.mediaUrls[0]}?size=feed" />`,
  ]);
  assertHolds(pages[1], ['15.2 hh', 'Rowan', 'Old Oak', 'Private']);
  assertHolds(pages[2], ['Two ponies.', 'Maple']);
  pages.forEach((page, index) => {
    assertHolds(page, [
      'Fern Hollow',
      'og:title',
      '<meta name="robots" content="noindex" />',
      `href="social.equestrian.app:/${pathOf(shares[index])}"`,
    ]);
    assertLacks(page, [
      'Tansy',
      '985101045012345',
      'Yorkshire',
      'Vera',
      'Lovely',
      '<script',
      'the preview',
    ]);
  });
});

test('anyone else’s link, a sharer’s too, shows no name or picture', async () => {
  const {owner, visitor, horse, targets} = await yard();
  await addSharer(owner, visitor, horse);
  const pages = new Set();
  for (const share of await shareAll(visitor, targets)) {
    assert.equal(share.showsContent, false);
    const page = await pageOf(share);
    assertHolds(page, ['Open in Equestrian']);
    assertLacks(page, ['Fern', 'Vera', 'Maple', 'canter', '/media/', '<img']);
    pages.add(page.replaceAll(pathOf(share), ''));
  }
  assert.equal(pages.size, 1);
});

test('what people write stays text', async () => {
  const markup = '"><i>x</i>';
  const {owner, horse, targets} = await yard({
    name: markup,
    displayName: markup,
    text: markup,
  });
  const sire = await owner.post('/pedigree', {name: markup, sex: 'stallion'});
  await owner.patch(`/horses/${horse.id}`, {
    story: markup,
    breed: markup,
    colour: markup,
    sireId: sire.id,
  });
  await owner.patch('/users/me', {bio: markup});
  for (const share of await shareAll(owner, targets)) {
    const page = await pageOf(share);
    assertHolds(page, ['&quot;&gt;&lt;i&gt;x']);
    assertLacks(page, ['<i>']);
  }
});

const ENDINGS = {
  'a deleted post': [[0], ({owner, post}) => owner.delete(`/posts/${post.id}`)],
  'a hidden post': [[0], ({post}) => hide(moderator, {postId: post.id})],
  'a deleted horse': [
    [1],
    ({owner, horse}) => owner.delete(`/horses/${horse.id}`),
  ],
  'a private horse': [
    [1],
    ({owner, horse}) => owner.patch(`/horses/${horse.id}`, {private: true}),
  ],
  'a horse that was handed over, even back again': [
    [1],
    async ({owner, visitor, horse}) => {
      await handOver(owner, visitor, horse);
      await handOver(visitor, owner, horse);
    },
  ],
  'a hidden account’s things': [
    [0, 1, 2],
    ({owner}) => hide(moderator, {userId: owner.id}),
  ],
  'a deleted account’s things': [
    [0, 1, 2],
    ({owner}) => owner.delete('/users/me'),
  ],
};

for (const [name, [ended, end]] of Object.entries(ENDINGS)) {
  test(`everyone’s links to ${name} end, and no others`, async () => {
    const made = await yard();
    const sets = [
      await shareAll(made.owner, made.targets),
      await shareAll(made.visitor, made.targets),
    ];
    await end(made);
    for (const [index, share] of sets.flatMap(set => [...set.entries()])) {
      await (ended.includes(index) ? assertEnded(share) : pageOf(share));
    }
  });
}

test('a block ends the blocked account’s links, and its way in by the owner’s', async () => {
  const {owner, visitor, targets} = await yard();
  const [own, others] = [
    await shareAll(owner, targets),
    await shareAll(visitor, targets),
  ];
  await owner.put(`/users/${visitor.id}/block`);
  await assertEnded(...others);
  for (const share of own) {
    await assertRefused(visitor.request('GET', `${pathOf(share)}/target`), 404);
  }
  assert.deepEqual(await visitor.all('/shares'), []);
});

test('a horse that turns private stays in its owner’s list alone', async () => {
  const {owner, visitor, horse} = await yard();
  await owner.post('/shares', {horseId: horse.id});
  await visitor.post('/shares', {horseId: horse.id});
  await owner.patch(`/horses/${horse.id}`, {private: true});
  assert.deepEqual(await visitor.all('/shares'), []);
  const [{title, active}] = await owner.all('/shares');
  assert.deepEqual({title, active}, {title: 'Maple', active: false});
});

test('an address that was cut short gets the same page as an ended one', () =>
  assertEnded({url: `${ORIGIN}/s/0a%00`}));

test('the settings name the apps that may open our links', async () => {
  const [{target}] = await server.anonymous.get('/.well-known/assetlinks.json');
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: 'social.equestrian.app',
    sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
  });
  const {applinks} = await server.anonymous.get(
    '/.well-known/apple-app-site-association',
  );
  assert.deepEqual(applinks.details, [
    {appIDs: ['A1B2C3D4E5.social.equestrian.app'], components: [{'/': '/s/*'}]},
  ]);
  assert.throws(
    () =>
      readSettings('local', {
        APPLE_TEAM_ID: 'me',
        ANDROID_CERT_SHA256: 'AB:CD',
      }),
    /ANDROID_CERT_SHA256 must.*APPLE_TEAM_ID must/s,
  );
});
