import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { ViewerProblem } from './ViewerProblem';
import { whyUndecodable } from './wording';

export function UnplayableVideo(): ReactElement {
  return <ViewerProblem title={i18n.t('This video cannot be played')} message={whyUndecodable()} />;
}
