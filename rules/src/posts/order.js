/** The order of every list of posts: by `createdAt`, then by the id as a number. */
export function isOlder(post, other) {
  if (post.createdAt !== other.createdAt) {
    return post.createdAt < other.createdAt;
  }
  return post.id.length === other.id.length
    ? post.id < other.id
    : post.id.length < other.id.length;
}

/**
 * The cursor of the page that follows a post. It holds only the post's place in
 * the order, so the phone can go on from wherever its own list ends.
 */
export const cursorAfter = ({createdAt, id}) =>
  btoa(JSON.stringify([createdAt, id]));
