import {useWindowDimensions} from 'react-native';

// In points at the normal font size.
const NARROWEST_ROOMY_SCREEN = 344;

/** Whether a small phone or large text leaves no room for things side by side. */
export function useIsCramped() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROWEST_ROOMY_SCREEN;
}
