import {sql} from '../../db/sql.js';
import {found, notFound, unauthenticated} from '../../errors.js';
import {canSeePost} from './policy.js';

const inPost = condition => sql`
  exists (select from post_photos pp join posts p on p.id = pp.post_id where pp.media_key = m.key and ${condition})`;

/**
 * Whether a picture is public: its unguessable address is then enough. An X-ray
 * is for its uploader, a group's photo for members (and moderators, once it is
 * reported), a hidden post's for nobody.
 */
export async function requireVisiblePicture(db, viewer, key) {
  const viewerId = viewer?.id ?? null;
  const isForModerator = sql`${Boolean(viewer?.moderator)}
    and exists (select from reports where post_id = p.id)`;
  const canSee = sql`(${canSeePost(viewerId, 'p')} or ${isForModerator})`;
  const {isHidden, isPublic, isForViewer} = found(
    await db.one(sql`
      select ${inPost(sql`p.hidden`)} as is_hidden,
        purpose = 'photo' and (
          not ${inPost(sql`p.group_id is not null`)}
          or ${inPost(sql`p.group_id is null`)}
          or exists (select from horses where photo_key = m.key)
          or exists (select from users where avatar_key = m.key)) as is_public,
        purpose = 'xray' and owner_id = ${viewerId}
          or ${inPost(canSee)} as is_for_viewer
      from media m where key = ${key}`),
    'picture',
  );
  if (!isHidden && !isPublic && !viewer) {
    throw unauthenticated();
  }
  if (isHidden || !(isPublic || isForViewer)) {
    throw notFound('picture');
  }
  return {isPublic};
}
