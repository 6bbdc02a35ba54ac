import {sql} from '../src/db/sql.js';

/** Has a new moderator report a profile. Gives `decide(hide)`, which hides or restores it. */
export async function reportProfile(server, {id: userId}) {
  const moderator = await server.signUp();
  await server.db.run(
    sql`update users set moderator = true where id = ${moderator.id}`,
  );
  const {id} = await moderator.post('/reports', {userId, reason: 'Spam'});
  return hide => moderator.post(`/reports/${id}/resolve`, {hide});
}
