export type ParsedKey =
  { kind: 'trip' | 'media'; userId: string; id: string } | { kind: 'settings'; userId: string };

export type ObjectKind = ParsedKey['kind'];

export const userPrefix = (userId: string): string => `users/${userId}/`;
export const tripsPrefix = (userId: string): string => `${userPrefix(userId)}trips/`;
export const mediaPrefix = (userId: string): string => `${userPrefix(userId)}media/`;

export const tripKey = (userId: string, tripId: string): string => `${tripsPrefix(userId)}${tripId}.json`;
export const mediaKey = (userId: string, mediaId: string): string => `${mediaPrefix(userId)}${mediaId}`;
export const settingsKey = (userId: string): string => `${userPrefix(userId)}settings.json`;

const UUID = '[0-9a-fA-F]{8}(?:-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}';
const KEY = new RegExp(`^users/(${UUID})/(?:trips/(${UUID})\\.json|media/(${UUID})|settings\\.json)$`);

/** Null unless the key has exactly one of the three shapes, with UUIDs for ids. */
export function parseKey(key: string): ParsedKey | null {
  const match = KEY.exec(key);
  if (!match) return null;
  const [, userId, tripId, mediaId] = match;
  if (tripId) return { kind: 'trip', userId, id: tripId };
  if (mediaId) return { kind: 'media', userId, id: mediaId };
  return { kind: 'settings', userId };
}
