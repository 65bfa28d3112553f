import type { SharePreview, Stay } from '@bike/logbook/sharing/shared-ride';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../ui/SwitchRow';
import { useFormat } from '../../ui/use-format';
import { usePlaceName } from '../hidden-areas/use-place-name';

/** The doors that the rider has chosen to show, for this one share. */
export interface Shown {
  readonly ends: boolean;
  readonly stayIds: readonly number[];
}

interface DoorRowProps {
  preview: SharePreview;
  isCurrent: boolean;
  shown: Shown;
  onShow: (shown: Shown) => void;
}

const stillHidden = (): string =>
  i18n.t('Still hidden, since its area also holds a place that you have not shown');

export function EndsRow({ preview, isCurrent, shown, onShow }: DoorRowProps): ReactElement {
  return (
    <SwitchRow
      title={i18n.t('Show start and end')}
      subtitle={isCurrent && shown.ends && preview.hidesAnEnd ? stillHidden() : undefined}
      value={shown.ends}
      onChange={(ends) => onShow({ ...shown, ends })}
    />
  );
}

export function StayRow({
  stay,
  preview,
  isCurrent,
  shown,
  onShow,
}: DoorRowProps & { stay: Stay }): ReactElement {
  const format = useFormat();
  const placeName = usePlaceName(stay.place);
  const isShown = shown.stayIds.includes(stay.id);
  const otherIds = shown.stayIds.filter((id) => id !== stay.id);
  const duration = format.duration(stay.durationS);
  const description = placeName ? i18n.t('{duration} near {placeName}', { duration, placeName }) : duration;
  return (
    <SwitchRow
      title={i18n.t('Show the stay at {time}', { time: format.time(stay.arrivedAtMs, preview.timeZone) })}
      subtitle={isCurrent && isShown && stay.isHidden ? stillHidden() : description}
      value={isShown}
      onChange={(shows) => onShow({ ...shown, stayIds: shows ? [...otherIds, stay.id] : otherIds })}
    />
  );
}
