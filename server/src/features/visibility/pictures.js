import {raw, sql} from '../../db/sql.js';
import {found, notFound, unauthenticated} from '../../errors.js';
import {isPublicHorse} from './horses.js';
import {isInvitedTo, ownsHorse} from './keepers.js';
import {isOfferedTo} from './offers.js';
import {canSeeHorse, canSeePost} from './policy.js';

const inPost = condition => sql`
  exists (select from post_photos pp join posts p on p.id = pp.post_id where pp.media_key = m.key and ${condition})`;

const ofHorse = condition =>
  sql`exists (select from horses h where h.photo_key = m.key and ${condition})`;

/** Of the picture `media` on `record`: it is for whoever added it and the horse's owner, or the seller who kept the original. */
export const canSeeAttachment = (viewerId, record, media) => sql`
  (${raw(media)}.owner_id = ${viewerId} or coalesce(
    (select ${ownsHorse(viewerId, 'own')} from horses own where own.id = ${raw(record)}.horse_id),
    (select user_id = ${viewerId} from past_owners where id = ${raw(record)}.past_owner_id), false))`;

const onRecord = condition => sql`
  exists (select from record_attachments a join horse_records r on r.id = a.record_id
    where a.media_key = m.key and ${condition})`;

// A horse's photo goes by its present owner, who may not have uploaded it.
const IS_HOLDER_HIDDEN = sql`coalesce(
  (select bool_and(u.hidden) from horses h join users u on u.id = h.owner_id where h.photo_key = m.key),
  (select hidden from users where id = m.owner_id))`;

/**
 * Whether a picture is public: its unguessable address is then enough. An X-ray
 * is for its uploader, a record's for the horse's owner too, a private horse's for its keepers, a group's
 * for members (and moderators, once it is reported), and a hidden post's or profile's for nobody.
 * Moderators see what an open report keeps, even when it has left its post or profile.
 */
export async function requireVisiblePicture(db, viewer, key) {
  const viewerId = viewer?.id ?? null;
  const isModerator = Boolean(viewer?.moderator);
  const isForModerator = sql`${isModerator} and exists (select from reports where post_id = p.id)`;
  const canSee = sql`(${canSeePost(viewerId, 'p')} or ${isForModerator})`;
  const picture = found(
    await db.one(sql`
      select purpose <> 'photo' or ${inPost(sql`p.group_id is not null`)} as is_restricted,
        exists (select from report_photos where media_key = m.key) as is_reported,
        ${ofHorse(sql`h.private`)} as is_private,
        ${inPost(sql`p.hidden`)}
          or purpose = 'photo' and ${IS_HOLDER_HIDDEN} as is_hidden,
        ${inPost(sql`p.group_id is null`)}
          or ${ofHorse(isPublicHorse('h'))}
          or exists (select from users where avatar_key = m.key) as is_on_show,
        purpose <> 'photo' and owner_id = ${viewerId} or ${inPost(canSee)}
          or purpose = 'record' and ${onRecord(canSeeAttachment(viewerId, 'r', 'm'))}
          or ${ofHorse(sql`h.private and (${canSeeHorse(viewerId, 'h')} or ${isOfferedTo(viewerId, 'h')}
            or ${isInvitedTo(viewerId, 'h')})`)} as is_for_viewer
      from media m where key = ${key}`),
    'picture',
  );
  const {isRestricted, isReported, isHidden, isOnShow, isForViewer} = picture;
  const isWithheld = isRestricted || isReported || picture.isPrivate;
  if (!isHidden && (isOnShow || !isWithheld)) {
    return {isPublic: true};
  }
  if ((isReported && isModerator) || (!isHidden && isForViewer)) {
    return {isPublic: false};
  }
  throw !isHidden && isRestricted && !viewer
    ? unauthenticated()
    : notFound('picture');
}
