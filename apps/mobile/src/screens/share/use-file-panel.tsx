import { i18n } from '@bike/messages/i18n';
import { useState } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Figure, FigureGrid } from '../../ui/Figure';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { shareExported } from '../export/share-exported';
import type { Panel, Share } from './panel';
import { SendButton } from './SendButton';
import { ShareMap } from './ShareMap';

const FORMATS = [
  { value: 'gpx', label: 'GPX' },
  { value: 'kml', label: 'KML' },
] as const;
type Format = (typeof FORMATS)[number]['value'];

const contents = (): Record<Format, string> => ({
  gpx: i18n.t(
    'The name, route, elevation and times, for any cycling app. Your notes and sensor values stay with you.',
  ),
  kml: i18n.t(
    'The name, route, elevation and the photo places on the map, for Google Earth. Your notes and the photos stay with you.',
  ),
});

export function useFilePanel(share: Share): Panel {
  const { exports } = useLogbook();
  const { parts } = useFormat();
  const [format, setFormat] = useState<Format>('gpx');
  const { document, figures } = share.ride;
  const send = useAction(async () => shareExported(await exports.write(document, format)));
  return {
    preview: <ShareMap preview={share.preview} showsPins={format === 'kml'} />,
    options: (
      <Section title={i18n.t('Your friend gets')} padded>
        <SegmentedControl label={i18n.t('Format')} options={FORMATS} value={format} onChange={setFormat} />
        <FigureGrid>
          <Figure label={i18n.t('Distance')} value={parts.distance(figures.distanceM)} />
          <Figure
            label={i18n.t('Moving time')}
            value={format === 'gpx' && figures.totalS > 0 ? parts.clock(figures.movingS) : null}
          />
        </FigureGrid>
        <Text variant="footnote" color="secondary">
          {contents()[format]}
        </Text>
      </Section>
    ),
    footer: <SendButton share={share} send={send} />,
  };
}
