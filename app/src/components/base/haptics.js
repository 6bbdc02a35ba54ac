import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
  tap: () => HapticFeedback.trigger('impactLight'),
  success: () => HapticFeedback.trigger('notificationSuccess'),
  warning: () => HapticFeedback.trigger('notificationWarning'),
};
