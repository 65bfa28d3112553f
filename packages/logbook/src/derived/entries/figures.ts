import { figureSteps } from '@bike/core/figures/figures';
import { finishPaced } from '@bike/core/track/steps';
import { thumbnailSteps } from '@bike/core/track/thumbnail';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

export const figures = derivation({
  name: 'figures',
  version: 2,
  needs: { survey },
  compute: ({ pace }, inputs) => finishPaced(figureSteps(inputs.survey), pace),
  columns: (values) => values,
});

export const heightSource = derivation({
  name: 'heightSource',
  version: 1,
  needs: {},
  compute: ({ given }) => Promise.resolve(given.track.recordedElevM !== null),
  columns: (hasCorrectedHeights) => ({ hasCorrectedHeights }),
});

export const thumbnail = derivation({
  name: 'thumbnail',
  version: 1,
  needs: { survey },
  compute: ({ pace }, inputs) => finishPaced(thumbnailSteps(inputs.survey), pace),
  columns: (path) => ({ thumbnail: path }),
});
