import {apiFor} from '../api/client';
import {openSocket} from '../api/socket';
import {beginFeedVisit} from '../cache/feed';
import {createQueryClient} from '../cache/queryClient';
import {createOutbox} from '../logic/outbox/createOutbox';
import {outboxKinds} from '../logic/outbox/kinds';
import {accountStorage, dropOutdatedCache} from '../storage/accountStorage';
import {persistQueries} from '../storage/persistQueries';

/** Everything that belongs to one signed-in account, read from the phone. */
export async function openAccount(session, user) {
  const storage = accountStorage(user);
  // An unreadable cache is no reason not to open.
  await dropOutdatedCache(storage).catch(() => {});
  const queryClient = createQueryClient();
  const stopPersisting = await persistQueries(queryClient, storage.cache);
  beginFeedVisit(queryClient);
  const outbox = await createOutbox({
    kinds: outboxKinds,
    api: apiFor(session),
    storage,
    queryClient,
  });
  const socket = openSocket();

  return {
    session,
    storage,
    queryClient,
    outbox,
    socket,
    close() {
      socket.close();
      outbox.stop();
      stopPersisting();
      queryClient.clear();
    },
  };
}
