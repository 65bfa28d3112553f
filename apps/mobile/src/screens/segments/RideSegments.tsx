import { isPodium } from '@bike/core/segments/habit';
import type { RankedEffort } from '@bike/logbook/segments/ride-efforts';
import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import type { RowProps } from '../../ui/Row';
import { useFormat } from '../../ui/use-format';
import { ShortList } from '../routes/ShortList';
import { SEGMENT_TOPICS } from './topics';
import { wordCategory, wordSlope, wordStanding } from './wording';

const joined = (parts: readonly (string | null)[]): string => parts.filter(Boolean).join(' · ');

/** A ride's times on the rider's segments and on its climbs. */
export function RideSegments({ tripId }: { tripId: string }): ReactElement | null {
  const format = useFormat();
  const navigation = useNavigation();
  const { data } = useLogbookQuery({
    key: ['ride-efforts', tripId],
    topics: SEGMENT_TOPICS,
    read: async (logbook) => (await logbook.segments()).ofTrip(tripId),
  });
  if (!data) return null;

  const timed = ({ courseId, timeS, rank, attempts }: RankedEffort): Partial<RowProps> => ({
    ...(isPodium(rank, attempts) && { icon: Trophy }),
    value: format.clock(timeS),
    chevron: true,
    onPress: () => navigation.dispatch(StackActions.push('Segment', { courseId, tripId })),
  });
  return (
    <>
      <ShortList
        title={i18n.t('Segments')}
        rows={data.segments.map((effort) => ({
          icon: Flag,
          title: effort.name,
          subtitle: joined([
            effort.climb ? wordSlope(effort.climb, format) : format.distance(effort.lengthM),
            effort.climb && wordCategory(effort.climb),
            wordStanding(effort, format),
          ]),
          ...timed(effort),
        }))}
      />
      <ShortList
        title={i18n.t('Climbs')}
        rows={data.climbs.map(({ effort, ...climb }) => ({
          icon: TrendingUp,
          title: wordSlope(climb, format),
          subtitle: joined([
            wordCategory(climb),
            i18n.t('{gain} up, from {distance}', {
              gain: format.elevation(climb.gainM),
              distance: format.distance(climb.fromM),
            }),
            effort && wordStanding(effort, format),
          ]),
          ...(effort && timed(effort)),
        }))}
      />
    </>
  );
}
