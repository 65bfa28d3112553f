import type { ToGo } from '@bike/core/follow/route';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Figure } from '../../ui/Figure';
import { useFormat } from '../../ui/use-format';
import { useNowMs } from '../record/use-now';
import { useRidingTime } from '../routes/use-riding-time';
import { timeOfDay } from './time-of-day';

/** The time of day at which the rider gets there without another stop. */
export function Arrival({ progress }: { progress: ToGo }): ReactElement {
  const format = useFormat();
  const nowMs = useNowMs();
  const { seconds } = useRidingTime(progress.remainingM, progress.climbRemainingM);
  return (
    <Figure
      label={i18n.t('Arrival')}
      size="small"
      value={timeOfDay(seconds ? nowMs + 1000 * seconds : null, format)}
    />
  );
}
