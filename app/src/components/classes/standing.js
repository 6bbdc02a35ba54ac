const TONES = {
  registered: 'success',
  attended: 'success',
  cancelled: 'danger',
  full: 'warning',
};

/** The one word for a class, for this viewer: their own seat, or else its status. */
export function standingOf({registration, status}) {
  const state =
    registration && registration.status !== 'cancelled'
      ? registration.status
      : status;
  return {state, tone: TONES[state] ?? 'muted'};
}

export const isAhead = ({status}) => status === 'open' || status === 'full';

/** A rider who has been marked as attended can no longer cancel. After a change, others can for longer. */
export const hasAction = lesson =>
  Boolean(lesson.registration?.refundUntil) ||
  (isAhead(lesson) && standingOf(lesson).state !== 'attended');
