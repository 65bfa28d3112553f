import { i18n } from '@bike/messages/i18n';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { IconButton } from '../../ui/IconButton';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { usePickRoute } from '../routes/use-pick-route';

/** In a row, since the map may be too low for a column. */
export function RecordTools({ isRiding }: { isRiding: boolean }): ReactElement {
  const pick = usePickRoute();
  return (
    <View style={styles.tools}>
      <IconButton
        icon={Route}
        label={i18n.t('Choose a route')}
        variant="floating"
        busy={pick.isBusy}
        onPress={pick.run}
      />
      <KeepAwakeButton />
      {isRiding && <HeadingButton />}
    </View>
  );
}

function HeadingButton(): ReactElement {
  const { settings } = useLogbook();
  const { headingUp } = useSettings();
  const toggle = useAction(() => settings.update({ headingUp: !headingUp }));
  return (
    <IconButton
      icon={Navigation2}
      label={headingUp ? i18n.t('Keep north up') : i18n.t('Turn the map with me')}
      variant={headingUp ? 'primary' : 'floating'}
      onPress={toggle.run}
    />
  );
}

function KeepAwakeButton(): ReactElement {
  const { settings } = useLogbook();
  const { keepAwake } = useSettings();
  const toggle = useAction(async () => {
    await settings.update({ keepAwake: !keepAwake });
    showToast(keepAwake ? i18n.t('The screen may turn off') : i18n.t('The screen stays on while you record'));
  });
  return (
    <IconButton
      icon={Sun}
      label={keepAwake ? i18n.t('Let the screen turn off') : i18n.t('Keep the screen on')}
      variant={keepAwake ? 'primary' : 'floating'}
      onPress={toggle.run}
    />
  );
}

const styles = StyleSheet.create({ tools: { flexDirection: 'row', gap: space.sm } });
