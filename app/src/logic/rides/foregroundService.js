import pLimit from 'p-limit';
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
} from 'react-native-notify-kit';
import {i18n} from '../../i18n';
import {colors} from '../../theme';

const inTurn = pLimit(1);

async function start(ended) {
  // While this task runs, so do timers.
  notifee.registerForegroundService(() => ended);
  const title = i18n.t('rides.notification.title');
  const channelId = await notifee.createChannel({
    id: 'ride',
    name: title,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'ride',
    title,
    body: i18n.t('rides.notification.message'),
    android: {
      channelId,
      asForegroundService: true,
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
      ],
      ongoing: true,
      smallIcon: 'ic_notification',
      color: colors.brand,
    },
  });
}

/**
 * Runs, until the result is called, the service without which Android sends no
 * fixes to a locked phone. Android does not restart it after killing the app,
 * which would crash once location has been revoked.
 */
export function runForegroundService({onFailed}) {
  let end;
  const ended = new Promise(resolve => {
    end = resolve;
  });
  inTurn(start, ended).catch(onFailed);
  return () => {
    end();
    inTurn(() => notifee.stopForegroundService());
  };
}
