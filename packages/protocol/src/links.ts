import { z } from 'zod';

export const MAX_SHARED_POINTS = 20_000;
export const MAX_SHARED_PHOTOS = 20;
export const MAX_SHARED_PHOTO_BYTES = 2 * 1024 * 1024;
const MAX_PROFILE_SAMPLES = 1000;
/** The last millisecond of the year 9999. */
const LATEST_MS = 253_402_300_799_999;

/** 128 random bits. Whoever knows them may read the link. */
export const linkId = z.string().regex(/^[\w-]{22}$/);
/** Of a trip or a tour. */
export const subjectId = z.string().regex(/^[\w-]{1,64}$/);

const name = z.string().max(1000);
const amount = z.number().min(0).max(1e10);
const height = z.number().min(-1e5).max(1e5).nullable();
const series = z.array(height).min(2).max(MAX_PROFILE_SAMPLES).nullable();

function isLocale(tag: string): boolean {
  try {
    new Intl.NumberFormat(tag);
    return true;
  } catch {
    return false;
  }
}

const locale = z.string().max(100).refine(isLocale, 'Give a language tag, such as en-GB.');

/** What a page says once, and how it looks. */
const pageHead = z.object({
  kind: z.enum(['ride', 'tour']),
  title: name,
  language: locale.describe('Of the words.'),
  locale: locale.describe('Of numbers and dates.'),
  units: z.enum(['metric', 'imperial']),
  lineColor: z.string().regex(/^#[0-9a-fA-F]{6}$/),
});

const point = z.tuple([
  z.number().min(-90).max(90),
  z.number().min(-180).max(180),
  height,
  z
    .number()
    .min(-LATEST_MS / 10)
    .max(LATEST_MS)
    .nullable(),
]);

/** A ride as a friend sees it. */
const pageRide = z.object({
  name,
  date: z.iso.date().nullable().describe('Null for a route.'),
  sport: z.enum(['cycling', 'running', 'walking', 'swimming', 'other']),
  isIndoor: z.boolean(),
  totals: z.object({ distanceM: amount, movingS: amount.nullable(), elevGainM: amount.nullable() }),
  lines: z
    .array(z.array(point.describe('Latitude, longitude, metres, and milliseconds since 1970.')).min(1))
    .min(1)
    .refine((lines) => lines.flat().length <= MAX_SHARED_POINTS, 'There are too many points.'),
  profile: z.object({ elevM: series, speedMps: series }).describe('At evenly spaced distances.'),
});

export const newLinkBody = z.object({
  subjectId: subjectId.describe(
    'A trip or tour has one link. If it has one already, that is the reply, with the earlier expiry.',
  ),
  head: pageHead,
  expiresInDays: z.number().int().min(1).max(3660).nullable(),
});

export const linkChange = pageHead.extend({
  subjectId: subjectId.optional().describe('Moves the link to the trip that a repair made.'),
});

const obeyed = z
  .record(z.string().max(200), z.number().int().min(0).max(LATEST_MS))
  .describe('When each hidden area or choice that it obeys was last changed, by the app’s own keys.');

const stageMarks = {
  version: z.string().max(100).describe('The app’s own name for this content.'),
  obeyed,
};

export const stageBody = z.object({
  ...stageMarks,
  place: z.number().int().min(-LATEST_MS).max(LATEST_MS).describe('Stages are shown in rising order.'),
  ride: pageRide.nullable().describe('Null withholds the stage and its photos from visitors.'),
  photos: z
    .array(z.base64().max(Math.ceil(MAX_SHARED_PHOTO_BYTES / 3) * 4))
    .max(MAX_SHARED_PHOTOS)
    .describe('JPEG.'),
});

export const linkInfo = z.object({
  id: linkId,
  subjectId,
  head: pageHead,
  createdAtMs: z.number(),
  expiresAtMs: z.number().nullable(),
  sizeBytes: z.number(),
  stages: z.array(z.object({ tripId: subjectId, ...stageMarks })),
});

export const linksReply = z.object({ links: z.array(linkInfo).describe('The newest first.') });

export type PageHead = z.infer<typeof pageHead>;
export type PageRide = z.infer<typeof pageRide>;
export type NewLinkBody = z.infer<typeof newLinkBody>;
export type LinkChange = z.infer<typeof linkChange>;
export type Obeyed = z.infer<typeof obeyed>;
export type StageBody = z.infer<typeof stageBody>;
export type LinkInfo = z.infer<typeof linkInfo>;
