import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';

export function ComingFrom(): ReactElement {
  return (
    <Section title={i18n.t('Coming from another app')}>
      <Row
        title={i18n.t('Strava')}
        subtitle={i18n.t(
          'On strava.com, open Settings, My Account, and request your archive. Save the ZIP from the mail and choose it here. Names, bikes and photos come along.',
        )}
      />
      <Row
        title={i18n.t('Garmin')}
        subtitle={i18n.t(
          'On garmin.com, open your account, Data Management, Export Your Data. Choose the whole ZIP here. For one ride, use Export File in Garmin Connect.',
        )}
      />
      <Row
        title={i18n.t('Komoot')}
        subtitle={i18n.t(
          'Open an activity or a route and choose Download GPX file. You can choose many such files here at once.',
        )}
      />
    </Section>
  );
}
