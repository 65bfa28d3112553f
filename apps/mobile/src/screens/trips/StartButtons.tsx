import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Download from 'lucide-react-native/icons/download';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';

export function RecordButton(): ReactElement {
  const navigation = useNavigation();
  return <Button label={i18n.t('Record')} icon={CircleDot} onPress={() => navigation.navigate('Record')} />;
}

export function EnterRideButton({ isIcon }: { isIcon?: boolean }): ReactElement {
  const navigation = useNavigation();
  const props = { label: i18n.t('Enter a ride by hand'), onPress: () => navigation.navigate('ManualRide') };
  return isIcon ? <IconButton icon={Plus} {...props} /> : <Button variant="plain" {...props} />;
}

export function ImportButton({
  isIcon,
  ...look
}: Pick<ComponentProps<typeof Button>, 'variant' | 'size'> & { isIcon?: boolean }): ReactElement {
  const navigation = useNavigation();
  const props = { label: i18n.t('Import'), icon: Download, onPress: () => navigation.navigate('Import') };
  return isIcon ? <IconButton {...props} /> : <Button variant="secondary" {...look} {...props} />;
}
