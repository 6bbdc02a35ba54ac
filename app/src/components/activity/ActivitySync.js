import {useActivitySync} from '../../hooks/activity/useActivitySync';

export const ActivitySync = () => {
  useActivitySync();
  return null;
};
