import {focusManager} from '@tanstack/react-query';
import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {
  createAccount,
  currentRoute,
  navigate,
  network,
  renderApp,
  renderScreen,
  restartApp,
  storedValues,
  switchAccount,
} from '../../../testing';

const button = name => screen.findByRole('button', {name});
const press = async name => {
  fireEvent.press(await button(name));
};
const card = post => within(screen.getAllByTestId(`post-${post.id}`).at(-1));
const expectGone = text =>
  waitFor(() =>
    expect(
      screen.queryAllByText(text, {includeHiddenElements: true}).length,
    ).toBe(0),
  );
const isStored = text =>
  [...storedValues.values()].some(value => value.includes(text));

async function readerAndAuthor() {
  const [reader, author] = await Promise.all([
    createAccount(),
    createAccount({displayName: 'Fern'}),
  ]);
  await reader.put(`/users/${author.id}/follow`);
  return [reader, author];
}

async function openFeedWith(body) {
  const [reader, author] = await readerAndAuthor();
  const post = await author.post('/posts', body);
  await renderApp(reader);
  await screen.findByTestId(`post-${post.id}`);
  return {reader, author, post};
}

describe('the feed', () => {
  test('offers a search when it is empty, and Retry when it cannot load', async () => {
    const reader = await createAccount();
    network.failWith('GET /feed', 429);
    await renderApp(reader);
    await press('Retry');
    await screen.findByText('Follow riders to see their posts');
    await press('Search for people');
    expect(currentRoute().name).toBe('Search');
  });

  test('says so when the followed accounts have not posted', async () => {
    const [reader] = await readerAndAuthor();
    await renderApp(reader);
    await screen.findByText('Nothing posted yet');
    await expectGone('Follow riders to see their posts');
  });

  test('opens offline with its posts, even after a failed refresh', async () => {
    const [reader, author] = await readerAndAuthor();
    await author.post('/posts', {text: 'Saved for the barn'});
    await renderApp(reader);
    await screen.findByText('Saved for the barn');

    network.failWith('GET /feed', 404);
    await restartApp();
    await screen.findByText(/Couldn’t refresh/);
    expect(screen.getByText('Saved for the barn')).toBeTruthy();

    await network.setOnline(false);
    await restartApp();
    await screen.findByText(/Showing posts saved at/);
    expect(screen.getByText('Saved for the barn')).toBeTruthy();
  });

  test('holds new posts behind the pill, then marks where the visit began', async () => {
    const {author} = await openFeedWith({text: 'Read before'});
    await author.post('/posts', {text: 'Fresh'});
    await restartApp();
    const pill = await button('1 new post');
    expect(screen.queryByText('Fresh')).toBeNull();

    fireEvent.press(pill);
    await screen.findByText('Fresh');
    expect(
      screen
        .getAllByText(/Fresh|caught up|Read before/)
        .map(text => text.props.children),
    ).toEqual(['Fresh', 'You’re caught up', 'Read before']);

    // Coming back after an hour is a new visit, in which nothing is unread yet.
    const now = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 3_600_000);
    focusManager.setFocused(false);
    now.mockRestore();
    act(() => focusManager.setFocused(true));
    await expectGone('You’re caught up');
  });

  test.each([
    ['an unfollow', () => press('Following Fern')],
    [
      'a block',
      async () => {
        await press('More about Fern');
        await press('Block');
        await screen.findByText('Block Fern?');
        await press('Block');
      },
    ],
  ])(
    'loses an author after %s, also from the saved copy',
    async (_name, part) => {
      const [reader, author] = await readerAndAuthor();
      const other = await createAccount();
      await reader.put(`/users/${other.id}/follow`);
      await other.post('/posts', {text: 'Stays'});
      await author.post('/posts', {text: 'Soon gone'});
      await renderApp(reader);
      await screen.findByText('Soon gone');
      // This answer still holds the author's post, and arrives afterwards.
      const stale = network.delayAnswer('GET /feed');
      await restartApp();
      await stale.arrived;
      network.delayAnswer('GET /feed');

      await navigate('Profile', {userId: author.id});
      await part();
      await waitFor(() => expect(isStored('Soon gone')).toBe(false));
      stale.release();
      await network.setOnline(false);
      await restartApp();
      await screen.findByText('Stays');
      await expectGone('Soon gone');
    },
  );

  test('shows nothing of one account to the next', async () => {
    await openFeedWith({text: 'For the first account'});
    await waitFor(() => expect(isStored('For the first account')).toBe(true));
    await switchAccount(await createAccount());
    await screen.findByText('Follow riders to see their posts');
    await expectGone('For the first account');
    expect(isStored('For the first account')).toBe(false);
  });
});

describe('a card', () => {
  test('ends liked, with a count of 1, after seven taps and answers out of order', async () => {
    const {reader, author, post} = await openFeedWith({text: 'Clear round'});
    // The pill for this post shows when the feed's older answer has arrived.
    await author.post('/posts', {text: 'Another'});
    const staleFeed = network.delayAnswer('GET /feed');
    await restartApp();
    await staleFeed.arrived;
    const firstTap = network.delayAnswer(`PUT /posts/${post.id}/like`);

    for (let tap = 0; tap < 7; tap += 1) {
      await press(tap % 2 ? 'Unlike, 1 like' : 'Like, 0 likes');
    }
    await firstTap.arrived;
    firstTap.release();
    staleFeed.release();
    await button('1 new post');
    await button('Unlike, 1 like');

    expect(network.requests(/\/like$/)).toHaveLength(1);
    expect(await reader.get(`/posts/${post.id}`)).toMatchObject({
      liked: true,
      likeCount: 1,
    });
  });

  test('takes back a like that did not reach the server, and says so', async () => {
    await openFeedWith({text: 'Clear round'});
    network.failWith(/\/like$/, 503, {
      code: 'unavailable',
      message: 'Not now.',
    });
    await press('Like, 0 likes');
    await screen.findByText('Not now.');
    await button('Like, 0 likes');
  });

  test('shortens long text until More is tapped', async () => {
    await openFeedWith({text: `${'A long canter. '.repeat(40)}The end`});
    expect(screen.queryByText(/The end/)).toBeNull();
    await press(/More$/);
    await screen.findByText(/The end$/);
  });

  test('shows a link’s real domain before opening it', async () => {
    await openFeedWith({
      text: 'Entries',
      externalLink: 'https://exаmple.com/@rider',
    });
    Linking.openURL.mockResolvedValueOnce();
    fireEvent.press(screen.getByText('xn--exmple-4nf.com'));
    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://xn--exmple-4nf.com/@rider',
    );
  });
});

describe('a post', () => {
  test('keeps only what was typed while a comment was sending', async () => {
    const {post} = await openFeedWith({text: 'Which saddle?'});
    await press('Comment, 0 comments');
    const input = await screen.findByLabelText('Add a comment');
    const answer = network.delayAnswer(`POST /posts/${post.id}/comments`);
    fireEvent.changeText(input, 'The brown one');
    await press('Send');
    await answer.arrived;

    fireEvent.changeText(input, 'The brown one Or the ');
    answer.release();

    await waitFor(() => expect(input).toHaveDisplayValue('Or the'));
  });

  test('shows at once from a list, which gets its like and comment', async () => {
    const {reader, post} = await openFeedWith({text: 'Which saddle?'});
    network.delayAnswer(`GET /posts/${post.id}`);
    await press('Comment, 0 comments');
    const input = await screen.findByLabelText('Add a comment');
    fireEvent.press(card(post).getByRole('button', {name: 'Like, 0 likes'}));

    network.loseAnswer(`POST /posts/${post.id}/comments`);
    fireEvent.changeText(input, 'The brown one');
    await press('Send');
    await screen.findByRole('alert');
    await press('Send');
    await screen.findByText('The brown one');
    expect(await reader.all(`/posts/${post.id}/comments`)).toHaveLength(1);

    await press('Back');
    await waitFor(() => expect(currentRoute().name).toBe('Feed'));
    await button('Comment, 1 comment');
    await button('Unlike, 1 like');
  });

  test('lets its author remove a comment, then delete it from every list', async () => {
    const [reader, author] = await readerAndAuthor();
    const post = await author.post('/posts', {text: 'For sale'});
    await reader.post(`/posts/${post.id}/comments`, {text: 'Too dear'});
    await renderScreen(author, 'Profile');
    await screen.findByText('For sale');
    await navigate('Post', {postId: post.id});

    await press(/’s comment$/);
    await press('Delete comment');
    await press('Delete');
    await screen.findByText('No comments yet');
    await button('Comment, 0 comments');

    await press(/’s post$/);
    await press('Delete post');
    await press('Delete');
    await waitFor(() => expect(currentRoute().name).toBe('Profile'));
    await expectGone('For sale');
  });

  test('that was deleted elsewhere says so, and leaves the feed', async () => {
    const {author, post} = await openFeedWith({text: 'Second thoughts'});
    await author.delete(`/posts/${post.id}`);
    await press('Second thoughts');
    await screen.findByText('This post is not available.');
    await expectGone('Second thoughts');
  });
});
