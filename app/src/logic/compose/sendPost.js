import {sendWithPhotos} from '../photos/sendWithPhotos';

/** A draft as the API takes it. */
export const postBody = ({text, photos, horseIds, externalLink, groupId}) => ({
  text,
  mediaUrls: photos.map(photo => photo.url ?? photo.file),
  mediaAlts: photos.map(photo => photo.alt),
  horseIds,
  externalLink,
  groupId,
});

async function withOwnHorsesOnly(draft, api) {
  const stillOwn = id =>
    api.get(`/horses/${id}`).then(
      ({canEdit}) => (canEdit ? [id] : []),
      error => (error.status === 404 ? [] : Promise.reject(error)),
    );
  const horseIds = (await Promise.all(draft.horseIds.map(stillOwn))).flat();
  return {...draft, horseIds};
}

// A tagged horse can be deleted or handed over while the post waits.
const repairFor = ({field}) =>
  field?.startsWith('horseIds') && withOwnHorsesOnly;

/** Uploads the draft's photos, then calls `write(body)`. */
export const sendPost = (draft, write, context) =>
  sendWithPhotos(
    draft,
    {write: uploaded => write(postBody(uploaded)), repairFor},
    context,
  );
