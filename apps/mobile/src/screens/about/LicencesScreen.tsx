import { i18n } from '@bike/messages/i18n';
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { GroupedList } from '../../ui/GroupedList';
import { Row } from '../../ui/Row';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { BUNDLED_LIBRARIES } from './bundled-libraries';

const GROUPS = [{ key: 'libraries', items: BUNDLED_LIBRARIES }];

export function LicencesScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen scroll={false}>
      <GroupedList
        groups={GROUPS}
        header={
          <Text variant="callout" color="secondary">
            {i18n.t('This app is built with these open-source libraries.')}
          </Text>
        }
        renderRow={({ id, name, version, licence }) => (
          <Row
            title={name}
            subtitle={[version, licence].filter(Boolean).join(' · ')}
            chevron
            onPress={() => navigation.navigate('Licence', { library: id })}
          />
        )}
      />
    </Screen>
  );
}
