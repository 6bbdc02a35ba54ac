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
    records: async () => (await owner.get(`/horses/${horse.id}/records`)).items,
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

/** A new owner with Sterling and the `others`. */
export async function yardOn(server, ...others) {
  const owner = await server.signUp();
  const horses = [];
  for (const name of ['Sterling', ...others]) {
    horses.push(await horseWithCalendar(owner, name));
  }
  const mark = (occurrence, changes) =>
    owner.patch(occurrencePath(occurrence), changes);
  return {owner, mark, horse: horses[0], horses};
}

/** Only a visit that has come can be done on its planned day. The database's clock is unaffected. */
export const makeFixedDatesPast = mock =>
  mock.timers.enable({apis: ['Date'], now: Date.UTC(2077, 0)});
