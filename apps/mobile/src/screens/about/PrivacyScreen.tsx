import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

/** Whoever publishes a build answers for it, and the stores ask how to reach them. */
const PUBLISHER = process.env.EXPO_PUBLIC_PUBLISHER as string | undefined;

const policy = (): [heading: string, [title: string, text: string][]][] => [
  [
    i18n.t('What the app reads'),
    [
      [
        i18n.t('Location'),
        i18n.t(
          'While you record, also with the screen locked or another app in front, and while a map shows where you are. Place names are looked up on the device.',
        ),
      ],
      [
        i18n.t('Sensors'),
        i18n.t(
          'The barometer while you record, and the Bluetooth sensors that you pair. Their values are kept with the ride.',
        ),
      ],
      [
        i18n.t('Photos and videos'),
        i18n.t(
          'The times and places of those taken during a ride, if you allow it, and the files that you attach.',
        ),
      ],
    ],
  ],
  [
    i18n.t('What leaves this device'),
    [
      [
        i18n.t('Map tiles'),
        i18n.t(
          'Your map provider sees your IP address and which parts of the map you look at. It never gets your route.',
        ),
      ],
      [
        i18n.t('Planning and downloads'),
        i18n.t(
          'OpenFreeMap, and Amazon for heights, see your IP address and the tiles of an area that you download, plan in or follow a route through.',
        ),
      ],
      [
        i18n.t('Backups'),
        i18n.t(
          'Only if you sign in: your e-mail address, your settings, and the trips, photos and videos that you back up go to the server shown in Account. With encryption on, it can read only the address and the models of your devices.',
        ),
      ],
      [i18n.t('Shares and exports'), i18n.t('They go where you send them, and nowhere else.')],
      [
        i18n.t('Links that you share'),
        i18n.t(
          'What the preview shows is kept on your server, unencrypted, until the link ends. Anyone with the link can see it.',
        ),
      ],
      [i18n.t('Links that you import'), i18n.t('The site behind the link sees the download.')],
      [
        i18n.t('Health and Health Connect'),
        i18n.t(
          'Only if you turn it on: each recorded ride’s start, end and distance are written there, and removed when you delete the ride. The app reads nothing from them.',
        ),
      ],
    ],
  ],
  [
    i18n.t('How long it is kept'),
    [
      [
        i18n.t('On this device'),
        i18n.t(
          'Until you delete it. A deleted trip is erased after 30 days, or at once from Recently deleted. An iPhone’s own backup also holds your trips.',
        ),
      ],
      [
        i18n.t('On the server'),
        i18n.t(
          'Until you remove a trip from the cloud, or delete your account under Account, which erases all of it.',
        ),
      ],
    ],
  ],
];

export function PrivacyScreen(_: StaticScreenProps<undefined>): ReactElement {
  return (
    <Screen>
      <Text>
        {i18n.t(
          'Your rides stay on this device unless you back them up or share them. The app has no ads or analytics, and sells nothing to anyone.',
        )}
      </Text>
      {policy().map(([heading, rows]) => (
        <Section key={heading} title={heading}>
          {rows.map(([title, subtitle]) => (
            <Row key={title} {...{ title, subtitle }} />
          ))}
        </Section>
      ))}
      {PUBLISHER ? (
        <Text color="secondary">{i18n.t('Published by {publisher}', { publisher: PUBLISHER })}</Text>
      ) : null}
    </Screen>
  );
}
