import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { useAction } from '../../state/use-action';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Row';

interface LinkRowProps {
  title: string;
  subtitle: string;
  url: string;
}

export function LinkRow({ url, ...row }: LinkRowProps): ReactElement {
  const open = useAction(() => Linking.openURL(url));
  return <Row {...row} trailing={<Icon icon={ExternalLink} color="muted" size={18} />} onPress={open.run} />;
}
