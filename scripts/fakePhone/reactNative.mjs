import {SCREEN} from './screen.mjs';

const {width, height, scale} = SCREEN;
const PIXELS = {...SCREEN, width: width * scale, height: height * scale};

const constants = values => ({getConstants: () => values});

/** React Native's own modules, by their native names. */
export function reactNativeModules({platform, later, guard, report, dom}) {
  const answerNo = answer => later(() => answer(false));
  const linking = {getInitialURL: async () => null};
  const animated = {
    startAnimatingNode(_id, _tag, {iterations, toValue}, onEnd) {
      if (iterations !== -1) {
        later(() => onEnd({finished: true, value: toValue}));
      }
    },
  };

  const ofPlatform = {
    android: {
      AccessibilityInfo: {
        isReduceMotionEnabled: answerNo,
        isTouchExplorationEnabled: answerNo,
      },
      DeviceEventManager: {},
      DeviceInfo: constants({
        Dimensions: {
          windowPhysicalPixels: PIXELS,
          screenPhysicalPixels: PIXELS,
        },
      }),
      IntentAndroid: linking,
      NativeAnimatedModule: animated,
      PermissionsAndroid: {
        requestMultiplePermissions: async names =>
          Object.fromEntries(names.map(name => [name, 'granted'])),
      },
      PlatformConstants: constants({Version: 36}),
      SoundManager: {},
    },
    ios: {
      AccessibilityManager: {
        getCurrentReduceMotionState: answerNo,
        getCurrentVoiceOverState: answerNo,
      },
      DeviceInfo: constants({Dimensions: {window: SCREEN, screen: SCREEN}}),
      KeyboardObserver: {},
      LinkingManager: linking,
      ModalManager: {},
      NativeAnimatedTurboModule: animated,
      PlatformConstants: constants({osVersion: '26.0'}),
    },
  };

  return {
    ...ofPlatform[platform],
    Appearance: {getColorScheme: () => 'light'},
    AppState: constants({initialAppState: 'active'}),
    ExceptionsManager: {reportException: ({message}) => report(message)},
    I18nManager: constants({isRTL: false}),
    ImageLoader: {},
    NativeDOMCxx: dom,
    NativeIdleCallbacksCxx: {
      requestIdleCallback: task =>
        later(() => task({didTimeout: false, timeRemaining: () => 50})),
      cancelIdleCallback: clearTimeout,
    },
    NativeMicrotasksCxx: {queueMicrotask: task => queueMicrotask(guard(task))},
    NativeReactNativeFeatureFlagsCxx: {},
    SourceCode: constants({scriptURL: 'file:///main.jsbundle'}),
    StatusBarManager: constants({HEIGHT: 47}),
  };
}
