import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/states';
import { ImportButton } from '../trips/StartButtons';
import { TripList } from '../trips/TripList';

export function RoutesScreen(_: StaticScreenProps<undefined>): ReactElement {
  const navigation = useNavigation();
  const plan = (
    <Button label={i18n.t('Plan a route')} icon={Plus} onPress={() => navigation.navigate('Planner')} />
  );
  return (
    <TripList
      title={i18n.t('Routes')}
      filter={{ kind: 'route' }}
      footer={plan}
      whenNone={
        <EmptyState
          icon={Route}
          title={i18n.t('No routes yet')}
          message={i18n.t(
            'Plan one on the map, or import one, and be guided along it turn by turn, also without a signal.',
          )}
        >
          {plan}
          <ImportButton />
        </EmptyState>
      }
    />
  );
}
