export const FARRIER = {
  kind: 'farrier',
  title: 'Front shoes',
  startAt: '2027-03-02T09:00:00.000Z',
  durationMin: 60,
  repeatWeeks: 6,
  timeZone: 'Europe/London',
};

/** A horse of `owner`'s, with short ways to fill and read its calendar. */
export async function horseWithCalendar(owner, name = 'Sterling') {
  const horse = await owner.post('/horses', {name, sex: 'gelding'});
  const path = `/horses/${horse.id}/events`;
  const list = async (from = '2027-01-01', to = '2027-07-01') =>
    (await owner.get(`${path}?from=${from}&to=${to}`)).items;
  return {
    ...horse,
    path,
    list,
    add: fields => owner.post(path, {...FARRIER, ...fields}),
    /** Each occurrence as "03-02 09:00 Front shoes done", in UTC. */
    agenda: async (...range) =>
      (await list(...range)).map(({startAt, title, done, skipped}) =>
        [
          startAt.slice(5, 16).replace('T', ' '),
          title,
          ...(done ? ['done'] : skipped ? ['skipped'] : []),
        ].join(' '),
      ),
  };
}

export const occurrencePath = ({id, scheduledAt}) =>
  `/events/${id}/occurrences/${scheduledAt}`;
