import { z } from 'zod';
import type { ObjectKind } from './keys.ts';

const MIB = 1024 * 1024;

export const maxObjectBytes: Record<ObjectKind, number> = {
  settings: 8 * MIB,
  trip: 64 * MIB,
  media: 4096 * MIB,
};

const MAX_PAGE_SIZE = 5000;

/** One row of a list, and the reply to PUT. */
export const objectInfo = z.object({
  key: z.string(),
  etag: z.string().describe('As in the ETag header, quotes included. It changes with the content.'),
  sizeBytes: z.number().int(),
  isSealed: z.literal(true).optional().describe('Present on an encrypted object.'),
});

const keyPart = z.string().regex(/^[A-Za-z0-9/.-]{1,128}$/, 'Give the beginning of an object key.');

export const listQuery = z.object({
  prefix: keyPart.describe('users/{userId}/ or anything narrower.'),
  cursor: keyPart.optional().describe('The nextCursor of the page before.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});

export const listReply = z.object({
  objects: z.array(objectInfo).describe('In the order of their keys.'),
  nextCursor: z.string().nullable().describe('Null on the last page.'),
});

export const usageReply = z.object({
  usedBytes: z.number().int(),
  quotaBytes: z.number().int(),
  objectCount: z.number().int(),
});

export type ObjectInfo = z.infer<typeof objectInfo>;
export type ListQuery = z.infer<typeof listQuery>;
export type ListReply = z.infer<typeof listReply>;
export type UsageReply = z.infer<typeof usageReply>;
