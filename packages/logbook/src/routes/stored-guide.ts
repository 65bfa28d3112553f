import type { Matched } from '@bike/routing/match';
import { eq } from 'drizzle-orm';
import type { Reader, Transaction } from '../db/database.ts';
import { routeGuides } from './schema.ts';

export const GUIDES_TOPIC = 'route-guides';

export async function storedGuide(db: Reader, tripId: string): Promise<Matched | null> {
  return (await db.select().from(routeGuides).where(eq(routeGuides.tripId, tripId)).get())?.guide ?? null;
}

export async function storeGuide(
  tx: Transaction,
  tripId: string,
  { cues, sections }: Matched,
): Promise<void> {
  await tx.insert(routeGuides).values({ tripId, guide: { cues, sections } }).onConflictDoNothing();
  tx.changed(GUIDES_TOPIC);
}
