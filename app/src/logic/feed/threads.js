const threadOf = ({rootId, id}) => rootId ?? id;

const inThreadOrder = (a, b) => threadOf(a) - threadOf(b) || a.id - b.id;

/**
 * The rows of a post's comments: those `loaded`, and those just `added` at their
 * places. While pages are unread, a new thread stands first, where it is seen.
 * A reply gains `isOrphan` if it is the first under a comment that has gone, and
 * `answers`, the author, if it is to another reply.
 */
export function threadRows({loaded, added, hasEarlier, hasLater}) {
  const newThreads = added.filter(({rootId}) => !rootId).map(threadOf);
  const isEarly = comment => hasLater && newThreads.includes(threadOf(comment));
  const comments = [...loaded, ...added].sort(
    (a, b) => isEarly(b) - isEarly(a) || inThreadOrder(a, b),
  );
  const authors = new Map(comments.map(({id, author}) => [id, author]));

  return comments.map((comment, index) => {
    const {id, rootId, replyToId} = comment;
    const above = comments[index - 1];
    const isCutOff = hasEarlier && id === loaded[0]?.id;
    return rootId
      ? {
          ...comment,
          isOrphan: !isCutOff && (!above || threadOf(above) !== rootId),
          answers: replyToId === rootId ? undefined : authors.get(replyToId),
        }
      : comment;
  });
}
