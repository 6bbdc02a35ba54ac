import {z} from 'zod';
import {handleSchema} from '../accounts/index.js';
import {idSchema} from '../common/fields.js';
import {TEXT_LIMITS, requiredLine, text} from '../common/text.js';

export const canCreateGroups = ({type}) => type === 'centre';

const name = requiredLine(TEXT_LIMITS.name, 'Give the group a name.');
const description = text(TEXT_LIMITS.bio);

export const newGroupSchema = z.object({
  name,
  description: description.default(''),
});

export const groupChangesSchema = z.object({name, description}).partial();

export const invitationSchema = z.object({handle: handleSchema});

export const MAX_INVITATIONS = 200;

export const invitationsSchema = z.object({
  userIds: z
    .array(idSchema, {error: 'Give a list of account ids.'})
    .min(1, 'Choose someone to invite.')
    .max(MAX_INVITATIONS, `Invite at most ${MAX_INVITATIONS} people at once.`),
});
