import { UNIT_SYSTEMS } from '@bike/core/units/units';
import { z } from 'zod';
import { AREA_KEY_PREFIX, isShelved } from '../settings/entries.ts';
import type { SettingEntry } from '../settings/entries.ts';
import { LINE_WIDTHS, MAP_PROVIDERS, VOICE_SUBJECTS } from '../settings/values.ts';
import type { SettingValues } from '../settings/values.ts';

/** The settings that follow a rider to a new phone. The rest depend on this device and its permissions. */
const PORTABLE = new Map<string, z.ZodType>(
  Object.entries({
    units: z.enum(UNIT_SYSTEMS),
    weekStart: z.int().min(0).max(6),
    lineColor: z.string().regex(/^#[0-9a-f]{6}$/i),
    lineWidth: z.int().min(LINE_WIDTHS.min).max(LINE_WIDTHS.max),
    lineStyle: z.enum(['solid', 'dashed']),
    mapProvider: z.enum(MAP_PROVIDERS).nullable(),
    autoPause: z.boolean(),
    keepAwake: z.boolean(),
    autoLap: z.int().min(0),
    voiceEvery: z.object({ count: z.int().min(0), of: z.enum(['distance', 'minutes']) }),
    voiceOmits: z.array(z.enum(VOICE_SUBJECTS)),
  } satisfies { [Key in keyof SettingValues]?: z.ZodType<SettingValues[Key]> }),
);

const hiddenArea = z
  .object({
    id: z.string(),
    lat: z.number().min(-90).max(90),
    lon: z.number(),
    radiusM: z.number().positive(),
  })
  .nullable();

/** Settings as the cloud and archives hold them. */
export const settingEntriesSchema = z.array(
  z.object({ key: z.string(), value: z.unknown(), updatedAtMs: z.int() }),
);

/** Keeps the entries that may travel between devices and whose values this release understands. A shelf checks its own. */
export function portableEntries(entries: readonly SettingEntry[]): SettingEntry[] {
  const schemaOf = (key: string): z.ZodType | undefined =>
    key.startsWith(AREA_KEY_PREFIX) ? hiddenArea : PORTABLE.get(key);
  return entries.filter(({ key, value }) => isShelved({ key }) || schemaOf(key)?.safeParse(value).success);
}
