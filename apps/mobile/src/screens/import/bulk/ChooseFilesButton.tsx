import { i18n } from '@bike/messages/i18n';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../ui/Button';

export function ChooseFilesButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Button
      label={i18n.t('Choose files')}
      onPress={() => navigation.dispatch(StackActions.replace('Import'))}
    />
  );
}
