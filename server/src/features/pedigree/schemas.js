import {z} from 'zod';
import {SEXES} from '../../rules.js';

const withheld = z
  .boolean()
  .describe(
    'A private horse that you may not see. It is named "Private", with no facts',
  );

export const parentSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    generated: z.boolean(),
    private: z.boolean(),
    withheld,
  })
  .meta({id: 'Parent'});

export const entrySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    sex: z
      .enum(SEXES)
      .nullable()
      .describe('Null when a studbook does not record it, or it is withheld'),
    breed: z.string().nullable(),
    birthYear: z.int().nullable(),
    country: z.string().nullable(),
    sireId: z.string().nullable(),
    damId: z.string().nullable(),
    sireName: z.string().nullable(),
    damName: z.string().nullable(),
    source: z.enum(['base', 'user']),
    generated: z.boolean().describe('Made up for the demo: not a real horse'),
    withheld: withheld.optional(),
    editable: z.boolean().describe('Whether you may change it'),
    deleted: z
      .boolean()
      .optional()
      .describe(
        'You deleted it, or its horse: it stays only for its descendants',
      ),
    horseId: z
      .string()
      .nullable()
      .describe('Its horse profile, if it has one that you may see'),
  })
  .meta({id: 'PedigreeEntry'});

const ancestorSchema = entrySchema
  .extend({
    get sire() {
      return ancestorSchema.nullable();
    },
    get dam() {
      return ancestorSchema.nullable();
    },
  })
  .meta({id: 'Ancestor'});

export const pedigreeSchema = entrySchema
  .extend({
    sire: ancestorSchema.nullable(),
    dam: ancestorSchema.nullable(),
    inbreeding: z
      .number()
      .describe('Wright’s coefficient over every recorded generation, 0 to 1'),
    completeness: z.object({
      known: z.int().describe('Filled slots of the four generations'),
      possible: z.int(),
      generations: z.int().describe('The longest recorded line'),
    }),
    repeatedAncestors: z.array(
      z.object({
        id: z.string(),
        name: z.string(),
        count: z.int(),
        onBothSides: z.boolean(),
      }),
    ),
  })
  .meta({id: 'Pedigree'});
