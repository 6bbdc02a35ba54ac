export const NO_TAB_BAR = {hideTabBar: true};

// Pushed from below rather than presented: over a native modal, iOS would show
// none of the app's dialogs or toasts.
export const MODAL = {
  ...NO_TAB_BAR,
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

// The system's swipe back would take the swipe to the previous photo.
export const VIEWER = {...NO_TAB_BAR, animation: 'fade', gestureEnabled: false};
