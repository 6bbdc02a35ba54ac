import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  createAccount,
  currentRoute,
  files,
  jpeg,
  navigate,
  network,
  renderScreen,
  restartApp,
  storedValues,
  switchAccount,
  willPick,
} from '../../../testing';

async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));
}
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);
const posted = () => screen.findByLabelText('Posted. View your post');
const postsOf = account => account.all(`/users/${account.id}/posts`);
const keptFiles = () =>
  [...files.keys()].filter(path => !path.startsWith('/tmp'));
const addHorse = (owner, name) => owner.post('/horses', {name, sex: 'mare'});

/** Photos are told apart by their widths. */
async function addPhotos(...widths) {
  await willPick(widths.map(width => ({width})));
  await press('Add photos');
  await press('Choose from library');
  await screen.findByRole('button', {name: 'Add photos', disabled: false});
}

async function write(rider, text, params) {
  await renderScreen(rider, 'Compose', params);
  await type('Post text', text);
}

async function publishOffline() {
  await network.setOnline(false);
  await press('Publish');
  await screen.findByText('Waiting to send');
}

let rider;
beforeEach(async () => {
  rider = await createAccount();
});

describe('writing', () => {
  test('publishes text, ordered and described photos, tags and a link', async () => {
    const maple = await addHorse(rider, 'Maple');
    await addHorse(rider, 'Fudge');
    await write(rider, ' Out on the marsh ');
    await addPhotos(10, 20, 30);
    await press('Describe photo 3');
    await type('Description', 'A grey mare');
    await press('Done');
    await press('Photo 3 of 3: A grey mare');
    await press('Move earlier');
    await screen.findByLabelText('Photo 2 of 3: A grey mare');
    await press('Remove photo 1');
    await press('Maple', 'checkbox');
    await type('Link', 'https://example.com/@rider');
    expect(screen.getByText('Readers will see example.com')).toBeOnTheScreen();

    await press('Publish');

    fireEvent.press(await posted());
    const posts = await postsOf(rider);
    expect(posts).toMatchObject([
      {
        text: 'Out on the marsh',
        photos: [
          {width: 30, alt: 'A grey mare'},
          {width: 20, alt: null},
        ],
        horseIds: [maple.id],
        linkDomain: 'example.com',
      },
    ]);
    expect(currentRoute()).toMatchObject({
      name: 'Post',
      params: {postId: posts[0].id},
    });
    await waitFor(() => expect(keptFiles()).toEqual([]));
  });

  test('refuses 2,001 characters and a bad link at their fields, and takes 2,000', async () => {
    await write(rider, '🏇🏽'.repeat(2001));
    await type('Link', 'https://a.example@b.example');
    await press('Publish');
    await screen.findByText('Use at most 2,000 characters.');
    expect(screen.getByText(/no user name/)).toBeOnTheScreen();
    expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();

    await type('Post text', '🏇🏽'.repeat(2000));
    await type('Link', '');
    await press('Publish');

    await posted();
    expect(network.requests('POST /posts')).toHaveLength(1);
  });

  test('edits a published post, keeping the photo that it had', async () => {
    const {url} = await rider.upload(await jpeg({width: 40}));
    const post = await rider.post('/posts', {
      text: 'Teh',
      mediaUrls: [url],
      mediaAlts: ['Old'],
    });
    await write(rider, 'The', {postId: post.id});
    await addPhotos(50);
    network.dropRequest(/^PATCH/);
    await press('Save');
    await screen.findByText(/Can’t reach the server/);

    await press('Save');

    await waitFor(() => expect(currentRoute().name).toBe('Feed'));
    expect(await postsOf(rider)).toMatchObject([
      {text: 'The', photos: [{url, alt: 'Old'}, {width: 50}]},
    ]);
    expect(network.requests('POST /media')).toHaveLength(1);
    await waitFor(() => expect(keptFiles()).toEqual([]));
  });
});

describe('a draft', () => {
  test('survives the app being killed, for its own account only', async () => {
    await write(rider, 'Half a thought');
    await addPhotos(10);
    await restartApp();

    await switchAccount(await createAccount());
    await navigate('Compose');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');

    await switchAccount(rider);
    await navigate('Compose');
    await screen.findByText(/Draft restored/);
    await press('Publish');
    await posted();
    expect(await postsOf(rider)).toMatchObject([
      {text: 'Half a thought', photos: [{width: 10}]},
    ]);
  });

  test('is kept or discarded on leaving, as the writer says', async () => {
    await write(rider, 'Half a thought');
    await addPhotos(10);
    await press('Cancel');
    await press('Keep draft');
    await waitFor(() => expect(currentRoute().name).toBe('Feed'));
    await navigate('Compose');
    await screen.findByDisplayValue('Half a thought');

    await press('Cancel');
    await press('Discard');

    await waitFor(() => expect(keptFiles()).toEqual([]));
    expect([...storedValues.values()].join()).not.toContain('Half a thought');
  });

  test('left behind by a kill during Publish does not come back', async () => {
    await write(rider, 'Once');
    await waitFor(() =>
      expect([...storedValues.keys()].join()).toContain('draft:'),
    );
    const [key, value] = [...storedValues].find(([name]) =>
      name.includes('draft:'),
    );
    await publishOffline();
    storedValues.set(key, value);
    await restartApp();

    await navigate('Compose');

    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
  });
});

describe('a queued post', () => {
  test('whose answer is lost, retried twice at once, is posted once', async () => {
    await write(rider, 'Once');
    await addPhotos(10);
    await publishOffline();
    network.loseAnswer('POST /posts');
    await network.setOnline(true);
    await screen.findByText(/Trying again soon/);

    const retry = screen.getByRole('button', {name: 'Retry'});
    await act(async () =>
      [retry, retry].forEach(button => fireEvent.press(button)),
    );

    await posted();
    expect(await postsOf(rider)).toHaveLength(1);
    expect(network.requests('POST /media')).toHaveLength(1);
  });

  test('is neither shown to nor sent as the next account', async () => {
    const other = await createAccount();
    await write(rider, 'Mine alone');
    await addPhotos(10);
    const upload = network.delayAnswer('POST /media');
    await press('Publish');
    await upload.arrived;

    await switchAccount(other);
    upload.release();
    await screen.findByText('Follow riders to see their posts');
    expect(screen.queryByText('Mine alone')).toBeNull();

    await switchAccount(rider);
    await posted();
    expect(await postsOf(rider)).toHaveLength(1);
    expect(await postsOf(other)).toEqual([]);
  });

  test('uploads again what the server has swept, and untags a deleted horse', async () => {
    const maple = await addHorse(rider, 'Maple');
    const fudge = await addHorse(rider, 'Fudge');
    await write(rider, 'Still here', {horseId: maple.id});
    await press('Fudge', 'checkbox');
    await addPhotos(10);
    await publishOffline();
    await rider.delete(`/horses/${maple.id}`);
    network.answerWith('POST /media', {
      url: '/media/00000000-0000-4000-8000-000000000000',
    });

    await network.setOnline(true);

    await posted();
    expect(await postsOf(rider)).toMatchObject([
      {text: 'Still here', photos: [{width: 10}], horseIds: [fudge.id]},
    ]);
  });

  test('that is refused says why, blocks nothing, and can be put right', async () => {
    await write(rider, 'With a bad file');
    await willPick([{bytes: Buffer.from('GIF89a')}]);
    await press('Add photos');
    await press('Choose from library');
    await screen.findByLabelText('Photo 1 of 1');
    await publishOffline();
    await navigate('Compose');
    await type('Post text', 'Behind it');
    await press('Publish');
    await network.setOnline(true);
    await posted();
    expect(screen.getByText(/JPEG or PNG/)).toBeOnTheScreen();

    await press('Edit');
    await press('Remove photo 1');
    await press('Publish');

    await waitFor(async () => expect(await postsOf(rider)).toHaveLength(2));
    await waitFor(() => expect(screen.queryByTestId('queued-post')).toBeNull());
  });

  test('that is discarded is never sent, and leaves no photo', async () => {
    await write(rider, 'Second thoughts');
    await addPhotos(10);
    await publishOffline();

    await press('Discard');
    await screen.findByText('Discard this post?');
    fireEvent.press(
      within(screen.getByLabelText('Discard this post?')).getByRole('button', {
        name: 'Discard',
      }),
    );

    await waitFor(() => expect(keptFiles()).toEqual([]));
    await network.setOnline(true);
    await restartApp();
    expect(screen.queryByTestId('queued-post')).toBeNull();
    expect(network.requests(/^POST/)).toEqual([]);
  });
});

describe('group news', () => {
  test('has a draft of its own, and goes to the group only', async () => {
    const centre = await createAccount({type: 'centre'});
    const group = await centre.post('/groups', {name: 'Liveries'});
    await write(centre, 'The arena is closed', {groupId: group.id});
    await restartApp();
    await navigate('Compose');
    expect(await screen.findByLabelText('Post text')).toHaveDisplayValue('');
    await press('Cancel');

    await navigate('Compose', {groupId: group.id});
    await press('Publish');

    await waitFor(async () =>
      expect(await centre.all(`/groups/${group.id}/posts`)).toMatchObject([
        {text: 'The arena is closed'},
      ]),
    );
    expect(await postsOf(centre)).toEqual([]);
  });

  test('for a group that is out of reach shows in the feed, refused', async () => {
    await write(rider, 'The arena is closed', {groupId: '999999'});

    await press('Publish');

    await screen.findByText('Not posted');
    expect(screen.getByText('The arena is closed')).toBeOnTheScreen();
  });
});
