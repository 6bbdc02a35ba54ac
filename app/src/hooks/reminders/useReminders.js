import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {useSession} from '../../contexts/SessionContext';
import {setReminders} from '../../logic/reminders/notifications';
import {
  prepareSchedule,
  reminderSchedule,
} from '../../logic/reminders/schedule';
import {watchTaps} from '../../logic/reminders/taps';
import {useDiary} from '../calendar/useDiary';
import {useReminderKinds, useReminderPermission} from './useReminderSettings';
import {wordReminders} from './wording';

// Calendars arrive in bursts, and the screen that changed one draws first.
const SETTLE_MS = 300;
// About a frame's work. A large yard is worked out between taps, not instead of them.
const CALENDARS_PER_STEP = 20;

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
    const isAllowed = status === 'allowed';
    const waiting = isAllowed ? [...diary.calendars] : [];
    const step = () => {
      const now = Date.now();
      if (waiting.length > CALENDARS_PER_STEP) {
        prepareSchedule(waiting.splice(0, CALENDARS_PER_STEP), now);
        timer = setTimeout(step);
        return;
      }
      const schedule = isAllowed ? reminderSchedule(diary, {now, off}) : [];
      const reminders = wordReminders(schedule, {horses, userId});
      // What fails now is set at the next change, or return to the app.
      setReminders(reminders, userId).catch(() => {});
    };
    let timer = setTimeout(step, SETTLE_MS);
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
