export * from '../../../node_modules/react-native-notify-kit/dist/types/NotificationAndroid';

export default {
  createChannel: jest.fn(async ({id}) => id),
  displayNotification: jest.fn(async ({id}) => id),
  registerForegroundService: jest.fn(),
  stopForegroundService: jest.fn(async () => {}),
};
