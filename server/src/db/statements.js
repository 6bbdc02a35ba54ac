// How both engines talk to their `pg` clients.
const MAX_PREPARED_STATEMENTS = 1000;

const names = new Map();
function nameFor(text) {
  if (!names.has(text) && names.size < MAX_PREPARED_STATEMENTS) {
    names.set(text, `s${names.size}`);
  }
  return names.get(text);
}

/** A connection parses a statement once, and soon stops planning it too. */
export const runStatement = (client, {text, values, isPlannedAnew}) =>
  client.query({
    name: isPlannedAnew ? undefined : nameFor(text),
    text,
    values,
    rowMode: 'array',
  });

/** Runs `work(query)` in a transaction. A failed rollback never hides the error that led to it. */
export async function inTransaction(query, work) {
  try {
    await query({text: 'begin'});
    const result = await work(query);
    await query({text: 'commit'});
    return result;
  } catch (error) {
    await query({text: 'rollback'}).catch(() => {});
    throw error;
  }
}

/** Calls each of `channels`, by name, with the payloads notified on it. */
export function subscribe(client, channels) {
  client.on('notification', ({channel, payload}) =>
    channels[channel]?.(payload),
  );
  return client.query(
    Object.keys(channels)
      .map(channel => `listen ${channel};`)
      .join(''),
  );
}
