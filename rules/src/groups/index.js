import {z} from 'zod';
import {handleSchema} from '../accounts/index.js';
import {TEXT_LIMITS, requiredLine, text} from '../common/text.js';

export const canCreateGroups = ({type}) => type === 'centre';

export const newGroupSchema = z.object({
  name: requiredLine(TEXT_LIMITS.name, 'Give the group a name.'),
  description: text(TEXT_LIMITS.bio).default(''),
});

export const invitationSchema = z.object({handle: handleSchema});
