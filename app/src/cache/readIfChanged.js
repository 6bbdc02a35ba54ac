import fingerprint from '@emotion/hash';
import {api} from '../api';
import {withParams} from '../api/address';

// A saved query: by address, the last answer's tag and a fingerprint of what was kept of it.
const tagsKey = ['answerTags'];
const MOST_TAGS = 60;

const printOf = data => fingerprint(JSON.stringify(data));

function remember(queryClient, address, entry) {
  queryClient.setQueryDefaults(tagsKey, {meta: {persist: true}});
  queryClient.setQueryData(tagsKey, (entries = []) =>
    [
      {address, ...entry},
      ...entries.filter(other => other.address !== address),
    ].slice(0, MOST_TAGS),
  );
}

/**
 * A query function's read, which costs only headers when the server would send
 * what is `held` (by default the query's data). `keep` turns an answer into that
 * form. What the phone has changed since is read in full.
 */
export async function readIfChanged(
  {client, queryKey, signal},
  path,
  {params, keep = body => body, ...options} = {},
) {
  const held = 'held' in options ? options.held : client.getQueryData(queryKey);
  const address = withParams(path, params);
  const last = client
    .getQueryData(tagsKey)
    ?.find(entry => entry.address === address);
  const isAsRead = held && last && last.print === printOf(held);
  let tag;
  const body = await api.get(path, {
    params,
    signal,
    held: isAsRead && {tag: last.tag, body: held},
    onTag: value => (tag = value),
  });
  if (body === held) {
    return held;
  }
  const data = keep(body);
  if (tag) {
    remember(client, address, {tag, print: printOf(data)});
  }
  return data;
}

/** Every item of a paged list, as `keep` makes them. While they fit one page, it is read only if changed. */
export async function readAllIfChanged(context, path, keep = items => items) {
  let page;
  const whole = await readIfChanged(context, path, {
    keep(first) {
      page = first;
      return first.nextCursor ? null : keep(first.items);
    },
  });
  if (whole) {
    return whole;
  }
  const items = [...page.items];
  while (page.nextCursor) {
    const params = {cursor: page.nextCursor};
    page = await api.get(path, {params, signal: context.signal});
    items.push(...page.items);
  }
  return keep(items);
}
