import {useWindowDimensions} from 'react-native';

/** Whether the system font is so large that things side by side should stack. */
export const useLargeText = () => useWindowDimensions().fontScale > 1.2;
