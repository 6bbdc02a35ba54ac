export const invite = (owner, person, horse) =>
  owner.post(`/horses/${horse.id}/sharers`, {handle: person.handle});

/** Invites and accepts. Gives the Horse as the sharer sees it. */
export async function share(owner, person, horse) {
  await invite(owner, person, horse);
  return person.put(`/horses/${horse.id}/sharers/me`);
}

/** An owner, her mare, and someone who shares it. */
export async function sharedYard(server) {
  const [owner, sharer] = [await server.signUp(), await server.signUp()];
  const horse = await owner.post('/horses', {
    name: 'Maple',
    sex: 'mare',
    conditionScore: 5,
  });
  await share(owner, sharer, horse);
  const calendarFor = async (who, {id} = horse) =>
    (await who.get(`/calendars?horseIds=${id}`)).items[0];
  return {owner, sharer, horse, calendarFor};
}
