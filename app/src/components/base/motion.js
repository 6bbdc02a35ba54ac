import {AccessibilityInfo} from 'react-native';

let isReduced = false;
const follow = setting => (isReduced = setting);
AccessibilityInfo.isReduceMotionEnabled().then(follow);
AccessibilityInfo.addEventListener('reduceMotionChanged', follow);

/** How long a movement takes: no time on a phone set to reduce motion. */
export const motionMs = ms => (isReduced ? 0 : ms);
