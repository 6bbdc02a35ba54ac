/** After anything that changes events or a horse's status, invalidate `all`. */
export const calendarKeys = {
  all: ['calendar'],
  care: ['calendar', 'care'],
  horses: ['calendar', 'horse'],
  horse: horseId => ['calendar', 'horse', horseId],
};
