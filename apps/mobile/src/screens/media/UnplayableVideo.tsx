import type { ReactElement } from 'react';
import { ViewerProblem } from './ViewerProblem';
import { UNDECODABLE } from './wording';

export function UnplayableVideo(): ReactElement {
  return <ViewerProblem title="This video cannot be played" message={UNDECODABLE} />;
}
