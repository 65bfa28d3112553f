import { straySteps } from '@bike/core/records/stray-points';
import { driveSteps } from '@bike/core/repair/vehicle';
import { finishPaced } from '@bike/core/track/steps';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

export const drive = derivation({
  name: 'drive',
  version: 1,
  needs: { survey },
  async compute({ kind, source, pace }, inputs) {
    if (kind === 'route' || source === 'manual') return false;
    const strays = await finishPaced(straySteps(inputs.survey), pace);
    return finishPaced(driveSteps(inputs.survey.track, strays), pace);
  },
  columns: (looksDriven) => ({ looksDriven }),
});
