import type { LatLon } from '@bike/core/geo/distance';
import type { Positions } from '@bike/core/geo/positions';
import { thumbnailSteps } from '@bike/core/track/thumbnail';
import { finish } from '@bike/core/track/steps';
import { surveyRide } from '@bike/core/track/survey';
import type { DrawnRoute } from '@bike/logbook/routes/drawn-route';
import type { Planner } from '@bike/logbook/routes/planner';
import { WordedError } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { RouteThumbnail } from '../../ui/RouteThumbnail';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { useFormat } from '../../ui/use-format';
import { wordRoundTrip } from './round-trip-wording';

const LENGTH_M = { usual: 40_000, least: 2_000, most: 200_000 };
const THUMBNAIL_PT = 72;

interface RoundTripProps {
  readonly planner: Planner;
  /** The one point on the map, or else the rider. */
  readonly start: LatLon | null;
  readonly onChosen: (line: Positions) => void;
}

export function RoundTripButton({ planner, start, onChosen }: RoundTripProps): ReactElement {
  const dialogs = useDialogs();
  const format = useFormat();
  const { inSi, symbol } = format.units.distance;
  const metresOf = (text: string): number => Number(text.replace(',', '.')) * inSi;
  const [least, most] = [Math.ceil(LENGTH_M.least / inSi), Math.floor(LENGTH_M.most / inSi)];

  const find = useAction(async () => {
    if (!start) throw new WordedError(i18n.t('Tap the map where the round trip starts.'));
    const length = await dialogs.prompt({
      title: i18n.t('Round trip from here'),
      label: i18n.t('About how far, in {unit}?', { unit: symbol }),
      initialValue: String(Math.round(LENGTH_M.usual / inSi)),
      inputMode: 'decimal',
      confirmLabel: i18n.t('Find'),
      validate: (text) =>
        metresOf(text) >= least * inSi && metresOf(text) <= most * inSi
          ? null
          : i18n.t('Give a number from {least} to {most}.', { least, most }),
    });
    if (length === null) return;
    let routes: DrawnRoute[] = [];
    const isFound = await dialogs.showProgress(
      i18n.t('Finding round trips'),
      async (job) => {
        routes = await planner.roundTrips(start, metresOf(length), job);
      },
      i18n.t('Trying each direction'),
    );
    if (!isFound) return;
    const title = i18n.t('Choose a round trip');
    const choices = routes.map((route) => ({
      route,
      outline: finish(thumbnailSteps(surveyRide({ track: route.track, pauses: [] }))),
    }));
    const chosen = await dialogs.ask<DrawnRoute | null>(title, null, (onAnswer) => (
      <Sheet title={title} onClose={() => onAnswer(null)}>
        <Section>
          {choices.map(({ route, outline }) => (
            <Row
              key={outline}
              leading={<RouteThumbnail path={outline} size={THUMBNAIL_PT} />}
              title={format.distance(route.distanceM)}
              subtitle={wordRoundTrip(route, format)}
              subtitleLines={4}
              onPress={() => onAnswer(route)}
            />
          ))}
        </Section>
        <Button label={i18n.t('Cancel')} variant="secondary" onPress={() => onAnswer(null)} />
      </Sheet>
    ));
    if (!chosen) return;
    void planner.choose(chosen);
    onChosen(chosen.track);
  });
  return <Button label={i18n.t('Round trip from here')} icon={Shuffle} variant="tinted" onPress={find.run} />;
}
