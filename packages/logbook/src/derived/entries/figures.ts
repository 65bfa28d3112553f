import { figureSteps } from '@bike/core/figures/figures';
import { finishPaced } from '@bike/core/track/steps';
import { thumbnailPath } from '@bike/core/track/thumbnail';
import { derivation } from '../derivation.ts';
import { pauses, survey } from './ride.ts';

export const figures = derivation({
  name: 'figures',
  version: 1,
  needs: { pauses },
  compute: ({ given: { track }, pace }, inputs) => finishPaced(figureSteps({ track, ...inputs }), pace),
  columns: (values) => values,
});

export const thumbnail = derivation({
  name: 'thumbnail',
  version: 1,
  needs: { survey },
  compute: async (_, inputs) => thumbnailPath(inputs.survey),
  columns: (path) => ({ thumbnail: path }),
});
