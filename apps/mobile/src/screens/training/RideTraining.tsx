import type { PowerBest } from '@bike/core/training/power-bests';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { PowerCurve } from './PowerCurve';
import { useRideTraining, useTrainingQuery } from './queries';
import { sensorFigures } from './sensor-figures';
import { ZoneBars } from './ZoneBars';

/** What a ride's sensors add up to. A ride without any shows nothing. */
export function RideTraining({ tripId }: { tripId: string }): ReactElement | null {
  const format = useFormat();
  const navigation = useNavigation();
  const { data } = useRideTraining(tripId);
  if (!data) return null;
  const { totals, load, heartRateZones, powerZones, bests } = data;
  const lacksThreshold =
    (totals.avgHeartRateBpm !== null && !heartRateZones) || (totals.avgPowerW !== null && !powerZones);
  return (
    <>
      <Section padded title={i18n.t('Effort')}>
        <FigureGrid>
          {Object.values(sensorFigures(totals, format)).map(
            (figure) => figure && <Figure key={figure.label} size="small" {...figure} />,
          )}
          {load && (
            <Figure
              size="small"
              label={i18n.t('Training load')}
              value={format.parts.number(load.value)}
              note={load.source === 'power' ? i18n.t('From power') : i18n.t('From heart rate')}
            />
          )}
        </FigureGrid>
        {heartRateZones && (
          <ZoneBars series="heartRateBpm" title={i18n.t('Heart rate zones')} zones={heartRateZones} />
        )}
        {powerZones && <ZoneBars series="powerW" title={i18n.t('Power zones')} zones={powerZones} />}
      </Section>
      {lacksThreshold && (
        <Section>
          <Row
            icon={Gauge}
            title={i18n.t('Set your thresholds')}
            subtitle={i18n.t('To see time in zones, load and fitness')}
            chevron
            onPress={() => navigation.navigate('Thresholds')}
          />
        </Section>
      )}
      {bests.length > 1 && <RideBests bests={bests} />}
    </>
  );
}

function RideBests({ bests }: { bests: readonly PowerBest[] }): ReactElement {
  const { data: records = [] } = useTrainingQuery(['power-curve'], (training) => training.powerCurve());
  return (
    <PowerCurve title={i18n.t('Power bests')} label={i18n.t('This ride')} bests={bests} records={records} />
  );
}
