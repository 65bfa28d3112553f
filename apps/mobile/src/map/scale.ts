import type { Units } from '@bike/core/units/units';
import type { Camera } from './model';
import { metresPerPoint } from './projection';

const LONGEST_BAR_PT = 96;
/** From the map's bottom left corner. The provider's logo or attribution runs under it, and must stay visible. */
export const SCALE_BOX = { left: 16, bottom: 40, width: LONGEST_BAR_PT, height: 24 };

/** The longest round distance, in the rider's units, that fits the scale bar. */
export function scaleLengthM(camera: Camera, { distance, elevation }: Units): number {
  const roomM = metresPerPoint(camera) * LONGEST_BAR_PT;
  const unitM = roomM >= distance.inSi ? distance.inSi : elevation.inSi;
  const power = 10 ** Math.floor(Math.log10(roomM / unitM)) * unitM;
  return power * ([5, 2].find((multiple) => multiple * power <= roomM) ?? 1);
}
