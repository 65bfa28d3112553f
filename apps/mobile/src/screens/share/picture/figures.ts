import type { Figures } from '@bike/core/track/ride';
import type { Parts } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../../ui/use-format';

export interface PictureFigure {
  readonly id: keyof Figures;
  readonly label: string;
  readonly parts: Parts;
}

export const USUAL_FIGURES = ['distanceM', 'movingS', 'elevGainM'] as const;

/** Those that the ride has. */
export function figuresOf(totals: Figures, { parts }: Format): PictureFigure[] {
  const all = [
    ['distanceM', i18n.t('Distance'), parts.distance(totals.distanceM)],
    ['movingS', i18n.t('Moving time'), parts.duration(totals.movingS)],
    ['elevGainM', i18n.t('Elevation gain'), parts.elevation(totals.elevGainM)],
    ['avgSpeedMps', i18n.t('Average speed'), parts.speed(totals.avgSpeedMps)],
    ['maxSpeedMps', i18n.t('Top speed'), parts.speed(totals.maxSpeedMps)],
    ['maxElevM', i18n.t('Highest point'), parts.elevation(totals.maxElevM)],
  ] as const;
  return all.filter(([id]) => totals[id]).map(([id, label, written]) => ({ id, label, parts: written }));
}
