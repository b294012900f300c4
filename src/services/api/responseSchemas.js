import * as z from 'zod/mini';

const FORECAST_DAY_COUNT = 7;

const positiveInteger = z.int().check(z.positive());
const createIntegerSchema = (minimum, maximum) =>
  z.int().check(z.gte(minimum), z.lte(maximum));

export const artifactSchema = z.object({
  version: positiveInteger,
  formatVersion: positiveInteger,
  sizeBytes: positiveInteger,
  unpackedSizeBytes: positiveInteger,
  // It becomes a file name.
  sha256: z.string().check(z.regex(/^[0-9a-f]{64}$/)),
  // Without the leading slash, appending it to the base URL could change the host.
  url: z.string().check(z.startsWith('/')),
});

export const regionSchema = z.extend(artifactSchema, {
  // Not an enum, so that a region added later does not invalidate the manifest.
  id: z.string(),
  name: z.string(),
  bbox: z.array(z.number()).check(z.length(4)),
  outline: z.array(z.tuple([z.number(), z.number()])),
  minZoom: z.int(),
  maxZoom: z.int(),
  nativeZooms: z.array(z.int()).check(z.minLength(1)),
});

export const manifestSchema = z.object({
  bundle: z.nullable(artifactSchema),
  regions: z.array(regionSchema),
});

export const reviewSchema = z.object({
  id: z.string(),
  text: z.string(),
  author: z.string(),
  createdAt: z.iso.datetime({offset: true}),
  score: createIntegerSchema(1, 10),
});

export const reviewStatusSchema = z.object({
  id: z.string(),
  status: z.enum(['pending', 'approved', 'rejected']),
});

const forecastRowSchema = z.object({
  date: z.iso.date(),
  tMax: z.number(),
  tMin: z.number(),
  weatherCode: createIntegerSchema(0, 99),
  precipProb: createIntegerSchema(0, 100),
  source: z.enum(['climate', 'forecast']),
});

export const townForecastSchema = z.object({
  townId: z.string(),
  rows: z.array(forecastRowSchema).check(z.length(FORECAST_DAY_COUNT)),
});

export const adSchema = z.object({
  id: z.string(),
  text: z.string(),
  url: z.string().check(z.startsWith('https://')),
});
