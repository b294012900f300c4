import {z} from 'zod';

export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
];

// prettier-ignore
const HEBREW_MONTHS = [
  'Tishri', 'Heshvan', 'Kislev', 'Tevet', 'Shevat', 'Nisan', 'Iyar', 'Sivan', 'Tamuz', 'Av', 'Elul',
];

// Validated in a common year, because a rule has to apply in every year.
const monthDaySchema = z
  .string()
  .refine(
    monthDay => z.iso.date().safeParse(`2001-${monthDay}`).success,
    'expected MM-DD, other than 02-29',
  );
const monthSchema = z.int().min(1).max(12);
// Day 30 is absent from some months of a lunar calendar.
const lunarDaySchema = z.int().min(1).max(29);
const dayCountSchema = z.int().min(1).max(60).default(1);
const labelSchema = z.string().trim().min(1);

export const recurrenceSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('fixed'),
    start: monthDaySchema,
    dayCount: dayCountSchema,
    hasSundaySubstitute: z.boolean().default(false),
  }),
  z.strictObject({
    type: z.literal('weekday'),
    month: monthSchema,
    weekday: z.enum(WEEKDAYS),
    ordinal: z.int().min(1).max(4),
    dayCount: dayCountSchema,
  }),
  z.strictObject({
    type: z.literal('easter'),
    church: z.enum(['orthodox', 'western']),
    offsetDays: z.int().min(-70).max(70).default(0),
    dayCount: dayCountSchema,
  }),
  z.strictObject({
    type: z.literal('islamic'),
    month: monthSchema,
    day: lunarDaySchema,
    dayCount: dayCountSchema,
  }),
  z.strictObject({
    type: z.literal('hebrew'),
    month: z.enum(HEBREW_MONTHS),
    day: lunarDaySchema,
    dayCount: dayCountSchema,
  }),
  z.strictObject({
    type: z.literal('customary'),
    start: monthDaySchema,
    end: monthDaySchema,
    label: z.strictObject({ru: labelSchema, en: labelSchema}),
  }),
]);
