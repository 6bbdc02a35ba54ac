import validateNotification from '../../../node_modules/react-native-notify-kit/dist/validators/validateNotification';
import validateTrigger from '../../../node_modules/react-native-notify-kit/dist/validators/validateTrigger';

export * from '../../../node_modules/react-native-notify-kit/dist/types/Notification';
export * from '../../../node_modules/react-native-notify-kit/dist/types/NotificationAndroid';
export * from '../../../node_modules/react-native-notify-kit/dist/types/Trigger';

const STATUSES = {unasked: -1, refused: 0, allowed: 1};
const PRESS = 1;

const pending = new Map();
const listeners = new Set();
let backgroundListener;
let initial = null;

/** The phone's side. `answer` is what its user says when the system asks. */
export const notifications = {
  permission: 'allowed',
  answer: 'allowed',
  /** Each `{id, title, body, data, at}`, soonest first. */
  pending: () => [...pending.values()].sort((a, b) => a.at - b.at),
  /** As on Android: an event, and the initial notification for as long as the activity lasts. */
  tap({at, ...notification}, {app = 'open'} = {}) {
    pending.delete(notification.id);
    initial = {notification, pressAction: {id: 'default'}};
    const hearers = {open: listeners, hidden: [backgroundListener], closed: []};
    hearers[app].forEach(hear => hear({type: PRESS, detail: initial}));
  },
  reset() {
    pending.clear();
    initial = null;
    Object.assign(notifications, {permission: 'allowed', answer: 'allowed'});
  },
};

const settings = async () => ({
  authorizationStatus: STATUSES[notifications.permission],
  android: {alarm: 1},
});

export default {
  createChannel: jest.fn(async ({id}) => id),
  displayNotification: jest.fn(async ({id}) => id),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(async () => {}),

  getNotificationSettings: settings,
  requestPermission: jest.fn(() => {
    if (notifications.permission === 'unasked') {
      notifications.permission = notifications.answer;
    }
    return settings();
  }),
  createTriggerNotification: jest.fn((notification, trigger) => {
    const checked = validateNotification(notification);
    pending.set(checked.id, {
      ...checked,
      at: validateTrigger(trigger).timestamp,
    });
    return Promise.resolve(checked.id);
  }),
  getTriggerNotificationIds: async () => [...pending.keys()],
  cancelTriggerNotifications: async ids =>
    ids.forEach(id => pending.delete(id)),
  cancelAllNotifications: async () => pending.clear(),
  getInitialNotification: async () => initial,
  onBackgroundEvent(listener) {
    backgroundListener = listener;
  },
  onForegroundEvent(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
