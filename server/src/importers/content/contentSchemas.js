import {z} from 'zod';
import {SUBCATEGORIES_BY_CATEGORY} from '../../categories.js';
import {EVENT_KINDS, PARTICIPATION_MODES} from '../../events/eventEnums.js';
import {recurrenceSchema} from '../../events/recurrenceSchema.js';
import {PLACE_ID_FORMAT, SLUG_FORMAT} from '../../idFormats.js';
import {isInMontenegro} from '../../outline.js';
import {REGIONS} from '../../regions.js';

const FACT_COUNT_MESSAGE = 'expected two to four facts';

const textSchema = z
  .string({error: issue => (issue.input == null ? 'missing' : undefined)})
  .trim()
  .min(1, 'must not be empty');
const slugSchema = textSchema
  .max(SLUG_FORMAT.maxLength)
  .regex(SLUG_FORMAT.pattern, 'expected a slug such as herceg-novi');
const placeIdSchema = textSchema
  .max(PLACE_ID_FORMAT.maxLength)
  .regex(PLACE_ID_FORMAT.pattern, PLACE_ID_FORMAT.message);
const translationSchema = z.strictObject({ru: textSchema, en: textSchema});
const proseSchema = z.strictObject({
  ru: textSchema.regex(/\p{Script=Cyrillic}/u, 'expected Russian text'),
  en: textSchema.regex(/\p{Script=Latin}/u, 'expected English text'),
});
const nameSchema = translationSchema.extend({
  local: textSchema.regex(/^\P{Script=Cyrillic}*$/u, 'expected Latin script'),
});
const aliasesSchema = z.array(textSchema).default([]);
const sourcesSchema = z.array(textSchema).min(1, 'expected at least one');
const elevationSchema = z.number().min(0).max(2600);

function createLocatedSchema(shape) {
  return z
    .strictObject({...shape, lat: z.number(), lon: z.number()})
    .refine(isInMontenegro, {
      path: ['lat/lon'],
      error: ({input}) => `${input.lat}, ${input.lon} is outside Montenegro`,
    });
}

function createMonthlySchema(min, max) {
  return z
    .array(z.number().min(min).max(max))
    .length(12, 'expected 12 values, January to December');
}

export const townSchema = createLocatedSchema({
  id: slugSchema,
  osmId: textSchema.regex(/^osm-node-\d+$/, 'expected osm-node-<number>'),
  name: nameSchema,
  aliases: aliasesSchema,
  municipality: z.enum(REGIONS.flatMap(region => region.municipalityCodes)),
  seat: z.boolean().default(false),
  elevation: elevationSchema,
  station: slugSchema,
});

export const stationSchema = z
  .strictObject({
    id: slugSchema,
    name: translationSchema,
    elevation: elevationSchema,
    tMax: createMonthlySchema(-30, 50),
    tMin: createMonthlySchema(-30, 50),
    precipDays: createMonthlySchema(0, 31),
    precipMm: createMonthlySchema(0, 2000),
  })
  .refine(({tMin, tMax}) => !tMin.some((value, index) => value > tMax[index]), {
    path: ['tMin'],
    error: 'exceeds tMax of the same month',
  });

export const sightSchema = createLocatedSchema({
  id: placeIdSchema,
  duplicateIds: z.array(placeIdSchema).default([]),
  subcategory: z.enum(SUBCATEGORIES_BY_CATEGORY.sight),
  town: slugSchema.optional(),
  featured: z.boolean().default(false),
  name: nameSchema,
  aliases: aliasesSchema,
  description: proseSchema,
  facts: z
    .array(proseSchema)
    .min(2, FACT_COUNT_MESSAGE)
    .max(4, FACT_COUNT_MESSAGE),
  tip: proseSchema.optional(),
});

export const eventSchema = z.strictObject({
  id: slugSchema,
  kind: z.enum(EVENT_KINDS),
  title: translationSchema,
  description: proseSchema,
  recurrence: recurrenceSchema,
  town: slugSchema.optional(),
  placeId: placeIdSchema.optional(),
  participation: z.enum(PARTICIPATION_MODES),
  sources: sourcesSchema,
});

export const practicalFactSchema = z.strictObject({
  id: slugSchema,
  title: translationSchema,
  text: proseSchema,
  checkedOn: z.iso.date('expected a date as YYYY-MM-DD'),
  sources: sourcesSchema,
});
