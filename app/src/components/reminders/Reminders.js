import {
  useReminderSync,
  useReminderTaps,
} from '../../hooks/reminders/useReminders';

/** A component of its own, so that a change to the diary draws nothing else again. */
export const Reminders = () => {
  useReminderSync();
  useReminderTaps();
  return null;
};
