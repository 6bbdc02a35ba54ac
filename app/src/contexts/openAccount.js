import {createQueryClient} from '../api/queryClient';
import {accountStorage} from '../storage/accountStorage';
import {persistQueries} from '../storage/persistQueries';

/** Everything that belongs to one signed-in account, read from the phone. */
export async function openAccount(session, user) {
  const storage = accountStorage(user);
  const queryClient = createQueryClient();
  const stopPersisting = await persistQueries(queryClient, storage.cache);

  return {
    session,
    storage,
    queryClient,
    close() {
      stopPersisting();
      queryClient.clear();
    },
  };
}
