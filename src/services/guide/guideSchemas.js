import * as z from 'zod/mini';
import {reviewSchema} from '../api/responseSchemas';

const GUIDE_FORMAT_VERSION = 1;

const nameSchema = z.string().check(z.minLength(1));
const stringsSchema = z.array(z.string());
const nullableString = z.nullable(z.string());
const latSchema = z.number().check(z.gte(-90), z.lte(90));
const lonSchema = z.number().check(z.gte(-180), z.lte(180));
// It is appended to the installation directory, which it must not leave.
const photoPathSchema = z
  .string()
  .check(z.regex(/^photos(\/(?!\.\.?(\/|$))[^/]+)+$/));

const intervalsSchema = z.nullable(z.array(z.tuple([z.int(), z.int()])));
const seasonsSchema = z.array(
  z.object({
    start: z.string(),
    end: z.string(),
    days: z.array(intervalsSchema).check(z.length(7)),
    holiday: z.optional(intervalsSchema),
  }),
);
const openingScheduleSchema = z.object({
  seasons: seasonsSchema,
  uncertainSeasons: z.optional(seasonsSchema),
});

// prettier-ignore
const CATEGORIES = [
  'sight', 'food', 'atm', 'exchange', 'payment_terminal', 'pharmacy', 'wifi', 'other',
];

const RECORD_SCHEMAS = {
  places: z.object({
    id: nameSchema,
    category: z.enum(CATEGORIES),
    subcategory: nameSchema,
    nameRu: nameSchema,
    nameEn: nameSchema,
    nameLocal: nameSchema,
    aliases: stringsSchema,
    descRu: z.string(),
    descEn: z.string(),
    factsRu: stringsSchema,
    factsEn: stringsSchema,
    tipRu: z.string(),
    tipEn: z.string(),
    lat: latSchema,
    lon: lonSchema,
    townId: z.string(),
    address: z.string(),
    phone: nullableString,
    website: z.nullable(z.string().check(z.regex(/^https?:\/\//))),
    hours: nullableString,
    openingSchedule: z.nullable(openingScheduleSchema),
    hasWifi: z.boolean(),
    acceptsCards: z.nullable(z.boolean()),
    isFeatured: z.boolean(),
    prominence: z.literal([0, 1, 2, 3]),
    priceLevel: z.nullable(z.literal([1, 2, 3, 4])),
    rating: z.nullable(z.number().check(z.gte(0), z.lte(10))),
    ratingCount: z.int(),
    venueRef: nullableString,
    photoPaths: z.array(photoPathSchema),
  }),
  towns: z.object({
    id: nameSchema,
    name: z.string(),
    nameRu: z.string(),
    nameEn: z.string(),
    aliases: stringsSchema,
    lat: latSchema,
    lon: lonSchema,
    regionId: z.string(),
    isMunicipalSeat: z.boolean(),
  }),
  events: z.object({
    id: z.string(),
    kind: z.string(),
    titleRu: nameSchema,
    titleEn: nameSchema,
    descRu: z.string(),
    descEn: z.string(),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    approximateDateRu: nullableString,
    approximateDateEn: nullableString,
    town: z.string(),
    townId: nullableString,
    placeId: nullableString,
    lat: z.nullable(latSchema),
    lon: z.nullable(lonSchema),
    participation: z.enum(['join', 'watch', 'both']),
    isNationalHoliday: z.boolean(),
  }),
  reviews: z.extend(reviewSchema, {placeId: z.string()}),
  photos: z.object({
    path: photoPathSchema,
    thumbnailPath: photoPathSchema,
    author: z.string(),
    licence: z.string(),
  }),
  climateNormals: z.object({
    townId: z.string(),
    stationNameRu: z.string(),
    stationNameEn: z.string(),
    isElevationCorrected: z.boolean(),
    months: z
      .array(
        z.object({
          tMax: z.number(),
          tMin: z.number(),
          precipDays: z.number(),
          precipMm: z.number(),
        }),
      )
      .check(z.length(12)),
  }),
  practicalFacts: z.object({
    id: z.string(),
    titleRu: z.string(),
    titleEn: z.string(),
    textRu: z.string(),
    textEn: z.string(),
    checkedOn: z.iso.date(),
  }),
};

/** Checks the format version and the top level of guide.json; `parseRecords` checks the rest. */
export function validateGuideHeader(guide) {
  const formatVersion = guide?.formatVersion;
  if (Number.isInteger(formatVersion) && formatVersion > GUIDE_FORMAT_VERSION) {
    const error = new Error(
      `guide.json has formatVersion=${formatVersion}, expected ${GUIDE_FORMAT_VERSION}`,
    );
    throw Object.assign(error, {code: 'appOutdated'});
  }
  if (formatVersion !== GUIDE_FORMAT_VERSION) {
    throw new Error(`invalid guide.json: formatVersion=${formatVersion}`);
  }
  for (const collection of Object.keys(RECORD_SCHEMAS)) {
    if (!Array.isArray(guide[collection])) {
      throw new Error(`invalid guide.json: ${collection} is not an array`);
    }
  }
}

/** Validates a batch of `guide[collection]` that starts at `firstIndex`, and drops unknown fields. */
export function parseRecords(collection, records, firstIndex) {
  return records.map((record, offset) => {
    const {data, error} = RECORD_SCHEMAS[collection].safeParse(record);
    if (error) {
      const [{code, path}] = error.issues;
      const fieldPath = [collection, firstIndex + offset, ...path].join('.');
      throw new Error(`invalid guide.json: ${code} at ${fieldPath}`);
    }
    return data;
  });
}
