import type { ReactElement } from 'react';
import { ErrorState } from '../../ui/states';

export function UnplayableVideo(): ReactElement {
  return (
    <ErrorState
      title="This video cannot be played"
      message="This device does not know its format, or could not download it."
    />
  );
}
