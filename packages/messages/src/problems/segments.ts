import type { SegmentProblem } from '@bike/logbook/segments/problems';
import { i18n } from '../i18n.ts';
import type { Wording } from '../wording.ts';

export const segments: Wording<SegmentProblem> = {
  'segment-too-short': ({ minDistanceM }) =>
    i18n.t('A segment must be at least {minDistanceM} m long.', { minDistanceM }),
  'segment-has-gap': () => i18n.t('The ride has a gap in this stretch. Choose a stretch without one.'),
  'segment-gone': () => i18n.t('This segment is no longer on this device.'),
};
