import type { SensorTotals } from '@bike/core/training/sensor-totals';
import type { Parts } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';
import type { Format } from '../../ui/use-format';

type SensorFigures = Record<keyof SensorTotals, { readonly label: string; readonly value: Parts } | null>;

/** Null for what the ride had no sensor for. */
export function sensorFigures(totals: SensorTotals, format: Format): SensorFigures {
  const figure = (key: keyof SensorTotals, label: string, unit: string): SensorFigures['workKj'] =>
    totals[key] === null ? null : { label, value: [{ number: format.number(totals[key]), unit }] };
  return {
    avgHeartRateBpm: figure('avgHeartRateBpm', i18n.t('Average heart rate'), i18n.t('bpm')),
    maxHeartRateBpm: figure('maxHeartRateBpm', i18n.t('Max heart rate'), i18n.t('bpm')),
    avgPowerW: figure('avgPowerW', i18n.t('Average power'), i18n.t('W')),
    maxPowerW: figure('maxPowerW', i18n.t('Max power'), i18n.t('W')),
    normalizedPowerW: figure('normalizedPowerW', i18n.t('Normalised power'), i18n.t('W')),
    workKj: figure('workKj', i18n.t({ id: 'Work (energy)', message: 'Work' }), i18n.t('kJ')),
    avgCadenceRpm: figure('avgCadenceRpm', i18n.t('Average cadence'), i18n.t('rpm')),
  };
}
