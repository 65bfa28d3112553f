import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Download from 'lucide-react-native/icons/download';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/Button';

export function RecordButton(): ReactElement {
  const navigation = useNavigation();
  return <Button label={i18n.t('Record')} icon={CircleDot} onPress={() => navigation.navigate('Record')} />;
}

export function ImportButton(look: Pick<ComponentProps<typeof Button>, 'variant' | 'size'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={i18n.t('Import')}
      icon={Download}
      variant="secondary"
      {...look}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
