import {TEXT_LIMITS, optionalLine} from '../common/text.js';
import {newHorseSchema} from '../horses/schemas.js';

export const MAX_TYPED_ENTRIES = 20_000;

export const newEntrySchema = newHorseSchema
  .pick({
    name: true,
    sex: true,
    breed: true,
    birthYear: true,
    sireId: true,
    damId: true,
  })
  .extend({country: optionalLine(TEXT_LIMITS.name)});

export const entryChangesSchema = newEntrySchema.partial();
