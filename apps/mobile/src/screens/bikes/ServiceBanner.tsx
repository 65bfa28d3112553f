import { isSameLabel } from '@bike/logbook/trips/labels';
import { useNavigation } from '@react-navigation/native';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { serviceWords } from '../../cues/wording';
import { Banner } from '../../ui/Banner';
import { useDueParts } from './use-due-parts';

/** Stands on the first screen for as long as a part is due. */
export function ServiceBanner(): ReactElement | null {
  const navigation = useNavigation();
  const due = useDueParts();
  if (due.length === 0) return null;
  const { title, body } = serviceWords(due);
  const name = due[0].bike;
  const isOneBike = due.every(({ bike }) => isSameLabel(bike, name));
  return (
    <Banner
      tone="warning"
      icon={Wrench}
      title={title}
      message={body}
      onPress={() => (isOneBike ? navigation.navigate('Bike', { name }) : navigation.navigate('Bikes'))}
    />
  );
}
