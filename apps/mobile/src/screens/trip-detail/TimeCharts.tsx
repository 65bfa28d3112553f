import { averageOf } from '@bike/core/digest/profile';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { ProfileChart } from '../../charts/ProfileChart';
import { SERIES } from '../../charts/series';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { TitledChart } from './Charts';

const SENSORS = ['heartRateBpm', 'powerW', 'cadenceRpm'] as const;

/** The sensors of a trainer ride that has no distance to draw them over. */
export function TimeCharts({ tripId }: { tripId: string }): ReactElement | null {
  const format = useFormat();
  const { data: profile } = useLogbookQuery({
    key: ['time-profile', tripId],
    topics: [],
    read: ({ digests }) => digests.timeProfile(tripId),
  });
  const present = SENSORS.filter((series) => profile?.[series]);
  if (!profile || present.length === 0) return null;
  return (
    <Section padded>
      {present.map((series) => {
        const value = SERIES[series].write(averageOf(profile, series), format);
        return (
          <TitledChart
            key={series}
            series={series}
            value={
              <Text variant="callout" color="secondary">
                {i18n.t('{value} average', { value })}
              </Text>
            }
          >
            <ProfileChart profile={profile} series={series} isOverTime />
          </TitledChart>
        );
      })}
    </Section>
  );
}
