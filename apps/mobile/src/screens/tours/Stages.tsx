import type { Stage } from '@bike/logbook/tours/stages';
import { dayOfTour, type Tour } from '@bike/logbook/tours/tour';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Row, type RowProps } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { StageNumber } from './TourMap';

export function RiddenStages({ tour: { rides, days } }: { tour: Tour }): ReactElement | null {
  const format = useFormat();
  if (!days) return null;
  return (
    <Section title={i18n.t('Stages')}>
      {rides.map((stage, index) => (
        <StageRow
          key={stage.id}
          {...{ stage, index }}
          remark={i18n.t('Day {number}, {date}', {
            number: dayOfTour(days, stage.localDate),
            date: format.weekdayDate(stage.startedAtMs, stage.timeZone),
          })}
        />
      ))}
    </Section>
  );
}

export function PlannedStages({ tour: { id, rides, routes } }: { tour: Tour }): ReactElement | null {
  const logbook = useLogbook();
  const [isOrdering, setOrdering] = useState(false);
  const moveUp = useAction(async (index: number) => {
    const order = [...routes];
    order.splice(index - 1, 2, routes[index], routes[index - 1]);
    await (await logbook.tours()).orderRoutes(id, order);
  });
  if (routes.length === 0) return null;
  return (
    <Section
      title={i18n.t('Planned stages')}
      action={
        routes.length > 1 && (
          <Button
            label={isOrdering ? i18n.t('Done') : i18n.t('Reorder')}
            variant="plain"
            size="small"
            onPress={() => setOrdering(!isOrdering)}
          />
        )
      }
    >
      {routes.map((stage, index) => (
        <StageRow
          key={stage.id}
          {...{ stage, index }}
          remark={
            rides.some(({ followedTripId }) => followedTripId === stage.id) ? i18n.t('Ridden') : undefined
          }
          trailing={
            isOrdering ? (
              <IconButton
                icon={ArrowUp}
                label={i18n.t('Move “{name}” up', { name: stage.name })}
                disabled={index === 0}
                onPress={() => moveUp.run(index)}
              />
            ) : undefined
          }
        />
      ))}
    </Section>
  );
}

interface StageRowProps extends Pick<RowProps, 'trailing'> {
  readonly stage: Stage;
  readonly index: number;
  readonly remark?: string;
}

function StageRow({ stage, index, remark, trailing }: StageRowProps): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const climb = stage.elevGainM !== null && `↑\u00a0${format.elevation(stage.elevGainM)}`;
  const figures = [format.distance(stage.distanceM), climb].filter(Boolean).join(' · ');
  return (
    <Row
      testID="stage"
      leading={<StageNumber number={index + 1} />}
      leadingLabel={String(index + 1)}
      title={stage.name}
      subtitle={[remark, figures, stage.notes].filter(Boolean).join('\n')}
      subtitleLines={5}
      {...(trailing
        ? { trailing }
        : { chevron: true, onPress: () => navigation.navigate('TripDetail', { tripId: stage.id }) })}
    />
  );
}
