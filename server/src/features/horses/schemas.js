import {z} from 'zod';
import {pageOf} from '../../http/paging.js';
import {HORSE_STATUSES, RELATIONS, SEXES} from '../../rules.js';
import {personSchema} from '../accounts/schemas.js';
import {photoSchema} from '../media/photos.js';
import {parentSchema} from '../pedigree/schemas.js';

const forOwner = schema =>
  schema.nullable().optional().describe('Only on your own horse');

export const horsePhotoSchema = photoSchema
  .extend({
    focusX: z.number(),
    focusY: z.number(),
    private: z.boolean().describe('Whether it needs the bearer token'),
  })
  .meta({
    id: 'HorsePhoto',
    description: 'The focus, from 0 to 1, is the point that every crop keeps',
  });

const ownerSchema = z
  .object({
    id: z.string().nullable(),
    handle: z.string().nullable(),
    displayName: z.string().nullable(),
    fromYear: z
      .int()
      .describe('For a first owner who did not breed it, when the page began'),
    toYear: z.int().nullable(),
  })
  .meta({
    id: 'HorseOwner',
    description:
      'One who hid their name, or is deleted or blocked, has only years',
  });

export const horseSchema = z
  .object({
    id: z.string(),
    ownerId: z.string(),
    owner: personSchema,
    name: z.string(),
    registeredName: z.string().nullable(),
    breed: z.string().nullable(),
    sex: z.enum(SEXES),
    birthYear: z.int().nullable(),
    birthMonth: z.int().nullable().describe('1 to 12, with a date of birth'),
    birthDate: z.iso
      .date()
      .nullable()
      .optional()
      .describe('Only for its owner and sharers'),
    colour: z.string().nullable(),
    heightCm: z.int().nullable(),
    story: z.string().nullable(),
    status: z.enum(HORSE_STATUSES),
    private: z.boolean().describe('Only those who keep it can see it'),
    following: z.boolean().describe('Whether you follow it'),
    followerCount: z.int(),
    photoUrl: z.string().nullable(),
    photo: horsePhotoSchema.nullable(),
    pedigreeId: z.string(),
    baseEntry: parentSchema
      .nullable()
      .describe('The base entry that it is linked to, which fixes its parents'),
    sireId: z.string().nullable(),
    damId: z.string().nullable(),
    sire: parentSchema.nullable(),
    dam: parentSchema.nullable(),
    owners: z.array(ownerSchema).describe('From the first to the present one'),
    bredBy: ownerSchema.nullable(),
    bredByOwner: z.boolean().describe('Whether its present owner bred it'),
    canEdit: z.boolean().describe('Whether you may edit, delete and tag it'),
    canKeep: z
      .boolean()
      .describe('Whether you may use its calendar and save rides to it'),
    conditionScore: forOwner(z.int()),
    passportNumber: forOwner(z.string()),
    microchipNumber: forOwner(z.string()),
    unlinked: forOwner(
      z
        .object({
          registeredName: z.string().nullable(),
          breed: z.string().nullable(),
          birthYear: z.int().nullable(),
          sireId: z.string().nullable(),
          damId: z.string().nullable(),
        })
        .describe('For a linked horse, what unlinking would bring back'),
    ),
  })
  .meta({id: 'Horse'});

export const familySchema = pageOf(
  horseSchema.extend({relation: z.enum(RELATIONS)}),
).extend({total: z.int()});

export const ownedHorsesSchema = pageOf(horseSchema.omit({owner: true})).extend(
  {owner: personSchema},
);
