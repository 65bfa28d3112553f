import { z } from 'zod';

/** What the app gave a ride between two of the rider's named places, so that it can be hidden and taken back. */
export const filingSchema = z.object({
  /** Such as "To work". The trip carries it unless the rider has named it. */
  name: z.string(),
  /** What the trip is called without the places. */
  formerName: z.string(),
  /** Null when the trip had that tag already. */
  tag: z.string().nullable(),
});

export type Filing = z.output<typeof filingSchema>;

/** The name for whatever others see. It says nothing of named places, also after a split or with words added. */
export function publicNameOf({ name, filing }: { name: string; filing: Filing | null }): string {
  return filing && name.includes(filing.name) ? filing.formerName : name;
}
