import {TEXT_LIMITS, optionalText} from '../common/text.js';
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
  .extend({country: optionalText(TEXT_LIMITS.name)});

export const entryChangesSchema = newEntrySchema.partial();
