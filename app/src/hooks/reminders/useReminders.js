import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useSession} from '../../contexts/SessionContext';
import {setReminders} from '../../logic/reminders/notifications';
import {reminderSchedule} from '../../logic/reminders/schedule';
import {watchTaps} from '../../logic/reminders/taps';
import {useDiary} from '../calendar/useDiary';
import {useReminderKinds, useReminderPermission} from './useReminderSettings';
import {wordReminders} from './wording';

// Calendars arrive in bursts, and the screen that changed one draws first.
const SETTLE_MS = 300;

/** Keeps the phone's reminders in step with the diary, and tops them up on each return to the app. */
export function useReminderSync() {
  const userId = useSession().user.id;
  const diary = useDiary();
  const {off} = useReminderKinds();
  const {permission, checkedAt} = useReminderPermission();
  const status = permission?.status;

  useEffect(() => {
    const {horses, classes} = diary;
    // A diary that has not loaded is not an empty one.
    if (!status || !off || (!classes && horses.length === 0)) {
      return undefined;
    }
    const timer = setTimeout(() => {
      const schedule =
        status === 'allowed'
          ? reminderSchedule(diary, {now: Date.now(), off})
          : [];
      const reminders = wordReminders(schedule, {horses, userId});
      // What fails now is set at the next change, or return to the app.
      setReminders(reminders, userId).catch(() => {});
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [diary, off, status, checkedAt, userId]);
}

/** Opens a tapped reminder's event above the current screen, so nothing typed there is lost. */
export function useReminderTaps() {
  const {user, storage} = useSession();
  const navigation = useContext(NavigationContainerRefContext);
  useEffect(
    () =>
      watchTaps({userId: user.id, storage}, (screen, params) =>
        screen.endsWith('Tab')
          ? navigation.navigate('Tabs', {screen, params})
          : navigation.dispatch(StackActions.push(screen, params)),
      ),
    [user.id, storage, navigation],
  );
}
