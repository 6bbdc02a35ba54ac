import FastImage from '@d11/react-native-fast-image';
import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {useStore} from 'zustand';
import {watchConnectivity} from '../api/connectivity';
import {createQueryClient} from '../cache/queryClient';
import {
  endSession,
  restoreSession,
  sessionStore,
  signOut,
  updateUser,
} from '../api/session';
import {removeDownloads} from '../logic/downloads';
import {removePickedFiles} from '../logic/photos/pickedFiles';
import {clearReminders} from '../logic/reminders/notifications';
import {openAccount} from './openAccount';

const SessionContext = createContext(null);

/**
 * `{status, user, signOut, updateUser, forgetAccount}` and, while
 * signed in, the account's `storage`, `outbox` and `socket`. `status` is
 * 'loading', 'signedOut', 'needsProfile' or 'signedIn'.
 */
export const useSession = () => useContext(SessionContext);

export const SessionProvider = ({children}) => {
  const {restored, session, user} = useStore(sessionStore);
  const account = useOpenAccount(user ? session : null);
  const [visitorClient] = useState(createQueryClient);
  const status = statusOf({restored, session, user, account});

  useEffect(() => {
    restoreSession();
    return watchConnectivity();
  }, []);

  // Also at a start with nobody signed in, in case a sign-out was cut short.
  useEffect(() => {
    if (status === 'signedOut') {
      clearReminders().catch(() => {});
    }
  }, [status]);

  const value = useMemo(
    () => ({
      status,
      user: account ? user : null,
      storage: account?.storage,
      outbox: account?.outbox,
      socket: account?.socket,
      signOut,
      updateUser,
      /** For after the server has deleted the account: leaves nothing here. */
      forgetAccount: async () => {
        await endSession();
        await account.storage.kept.clear();
        await account.storage.files.clear();
      },
    }),
    [status, user, account],
  );

  // The key remounts every screen, so none carries state between accounts.
  return (
    <SessionContext.Provider value={value}>
      <QueryClientProvider
        key={account ? user.id : 'visitor'}
        client={account?.queryClient ?? visitorClient}>
        {children}
      </QueryClientProvider>
    </SessionContext.Provider>
  );
};

function statusOf({restored, session, user, account}) {
  if (!session) {
    return restored ? 'signedOut' : 'loading';
  }
  if (!user) {
    return 'needsProfile';
  }
  return account ? 'signedIn' : 'loading';
}

function useOpenAccount(session) {
  const [account, setAccount] = useState(null);

  useEffect(() => {
    if (!session) {
      return undefined;
    }
    const {user} = sessionStore.getState();
    const opening = openAccount(session, user);
    opening.then(setAccount);
    return () => {
      const signedOut = sessionStore.getState().session !== session;
      opening.then(opened => {
        opened.close();
        if (signedOut) {
          opened.storage.cache.clear();
          removePickedFiles();
          removeDownloads();
          FastImage.clearMemoryCache();
          FastImage.clearDiskCache();
        }
      });
    };
  }, [session]);

  return session && account?.session === session ? account : null;
}
