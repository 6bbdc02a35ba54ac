// Reminders as the phone holds them.
import pLimit from 'p-limit';
import {Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {i18n} from '../../i18n';
import {colors} from '../../theme';

const CHANNEL = 'reminders';
// The default, LauncherActivity, only starts this one.
const MAIN_ACTIVITY = 'social.equestrian.app.MainActivity';
// Without leave for exact alarms, Android may deliver one this late.
const LATEST_MS = 3_600_000;

const inTurn = pLimit(1);

// What this process has set, by id. The phone's own list is not enough:
// Android keeps it through a force stop, which cancels the alarms.
const alreadySet = new Map();

/** `status` is 'unasked', 'refused' or 'allowed'. Reminders `mayBeLate` on Android. */
export async function readPermission() {
  const {authorizationStatus, android} =
    await notifee.getNotificationSettings();
  const statuses = {
    [AuthorizationStatus.NOT_DETERMINED]: 'unasked',
    [AuthorizationStatus.DENIED]: 'refused',
  };
  return {
    status: statuses[authorizationStatus] ?? 'allowed',
    mayBeLate: android.alarm === AndroidNotificationSetting.DISABLED,
  };
}

export const requestPermission = () =>
  notifee.requestPermission({badge: false});
export const openAlarmSettings = () => notifee.openAlarmPermissionSettings();

// On Android the library reads a notification's text as HTML.
const asText = text =>
  Platform.OS === 'android'
    ? text.replace(/[&<>]/g, mark => `&#${mark.charCodeAt(0)};`)
    : text;

const setReminder = ({id, at, title, body, opens}, userId) =>
  notifee.createTriggerNotification(
    {
      id,
      title: asText(title),
      body: asText(body),
      data: {userId, opens: JSON.stringify(opens)},
      ios: {sound: 'default'},
      android: {
        channelId: CHANNEL,
        smallIcon: 'ic_notification',
        color: colors.brand,
        pressAction: {id: 'default', launchActivity: MAIN_ACTIVITY},
      },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: at,
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    },
  );

function isOnItsWay(id) {
  const late = Date.now() - parseInt(id, 10);
  return late >= 0 && late < LATEST_MS;
}

/** Makes these the pending reminders. Each id starts with its `at`. */
export const setReminders = (reminders, userId) =>
  inTurn(async () => {
    const wanted = new Set(reminders.map(({id}) => id));
    const pending = await notifee.getTriggerNotificationIds();
    const unwanted = pending.filter(id => !wanted.has(id) && !isOnItsWay(id));
    if (unwanted.length > 0) {
      await notifee.cancelTriggerNotifications(unwanted);
    }
    if (reminders.length > 0) {
      await notifee.createChannel({
        id: CHANNEL,
        name: i18n.t('reminders.title'),
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    }
    for (const reminder of reminders) {
      const {id, at} = reminder;
      // iOS keeps a wall-clock time, which is wrong in another zone.
      const content = JSON.stringify([
        reminder,
        new Date(at).getTimezoneOffset(),
      ]);
      const isSet = pending.includes(id) && alreadySet.get(id) === content;
      if (!isSet && at > Date.now()) {
        await setReminder(reminder, userId);
        alreadySet.set(id, content);
      }
    }
  });

/** Removes the pending reminders, and those that are showing. */
export const clearReminders = () =>
  inTurn(() => {
    alreadySet.clear();
    return notifee.cancelAllNotifications();
  });
