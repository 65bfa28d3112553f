import type { StorageUsage } from '@bike/logbook/storage/usage';
import { i18n } from '@bike/messages/i18n';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useId } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Figure } from '../../ui/Figure';
import { QueryFallback } from '../../ui/QueryFallback';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { radius, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

export function StorageScreen(_: StaticScreenProps<undefined>): ReactElement {
  // Measured afresh on coming back from where room was made.
  return <Screen>{useIsFocused() && <Measured />}</Screen>;
}

function Measured(): ReactElement {
  const query = useLogbookQuery({
    key: ['storage', useId()],
    topics: [],
    read: async ({ storage }) => (await storage()).usage(),
  });
  return query.data ? <Usage usage={query.data} /> : <QueryFallback query={query} />;
}

function Usage({ usage }: { usage: StorageUsage }): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const parts = [
    { title: i18n.t('Trips'), bytes: usage.trips, color: colors.graphic },
    { title: i18n.t('Photos and videos'), bytes: usage.media, color: colors.warningFill },
    { title: i18n.t('Offline maps'), bytes: usage.maps, color: colors.muted, screen: 'OfflineMaps' as const },
    {
      title: i18n.t('Recently deleted'),
      bytes: usage.deleted,
      color: colors.danger,
      screen: 'RecentlyDeleted' as const,
    },
  ];
  return (
    <>
      <Section padded>
        <Figure
          size="large"
          label={i18n.t('On this device')}
          value={format.parts.bytes(parts.reduce((sum, { bytes }) => sum + bytes, 0))}
        />
        <View aria-hidden style={styles.bar}>
          {parts.map(
            ({ title, bytes, color }) =>
              bytes > 0 && <View key={title} style={{ flexGrow: bytes, backgroundColor: color }} />,
          )}
        </View>
      </Section>
      <Section
        footer={i18n.t('A deleted trip gives its space back once it is erased from Recently deleted.')}
      >
        {parts.map(({ title, bytes, color, screen }) => (
          <Row
            key={title}
            leading={<View style={[styles.dot, { backgroundColor: color }]} />}
            title={title}
            value={format.bytes(bytes)}
            chevron={screen !== undefined}
            onPress={screen && (() => navigation.navigate(screen))}
          />
        ))}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 14, borderRadius: radius.full, overflow: 'hidden' },
  dot: { width: 12, height: 12, borderRadius: radius.full },
});
