import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {activityKeys, countChanged} from '../../cache/activity';
import {horseKeys} from '../../cache/horses';
import {recordsUnder, refresh, refreshWhereShown} from '../../cache/records';
import {sharerKeys} from '../../cache/sharers';
import {useSession} from '../../contexts/SessionContext';
import {reloadNotices} from './useNotices';

const PAUSE_MS = 1000;

// The end of a share always sends an event, even when a block leaves no notice of it.
function reloadShares(queryClient) {
  const hasShared = recordsUnder(queryClient, horseKeys.shared).length > 0;
  return refresh(
    queryClient,
    sharerKeys.all,
    ...(hasShared ? [horseKeys.shared] : []),
  );
}

/** Keeps the count, the marks and the newest notices current. A burst of events reloads them once a second. */
export function useActivitySync() {
  const queryClient = useQueryClient();
  const {socket} = useSession();

  useEffect(() => {
    let isDue = false;
    let isBusy = false;
    let timer;
    let isStopped = false;
    let acceptedId;

    // An accepted offer has taken a horse from this account.
    function reloadHorsesIfOneLeft() {
      const accepted = recordsUnder(queryClient, activityKeys.list).find(
        ({kind}) => kind === 'offerAccepted',
      );
      if (accepted && accepted.id !== acceptedId) {
        acceptedId = accepted.id;
        refreshWhereShown(queryClient, 'horses');
      }
    }

    async function reloadIfDue() {
      isBusy = isDue && !isStopped;
      isDue = false;
      if (isBusy) {
        await Promise.all([
          refresh(queryClient, activityKeys.unread),
          reloadNotices(queryClient),
          reloadShares(queryClient),
        ]);
        reloadHorsesIfOneLeft();
        timer = setTimeout(reloadIfDue, PAUSE_MS);
      }
    }

    const unsubscribe = socket.subscribe(({type, count}) => {
      if (type === 'activity') {
        countChanged(queryClient, count);
      }
      isDue ||= type === 'activity' || type === 'ready';
      if (!isBusy) {
        reloadIfDue();
      }
    });
    return () => {
      isStopped = true;
      clearTimeout(timer);
      unsubscribe();
    };
  }, [socket, queryClient]);
}
