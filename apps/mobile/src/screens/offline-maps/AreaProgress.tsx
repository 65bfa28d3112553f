import type { MapArea } from '@bike/logbook/maps/maps';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { fractionDone, wordNextStep, wordReason, wordState } from './wording';

/** How far an area is, what holds it up, and what the rider can do about it. It goes under a row. */
export function AreaProgress({ area }: { area: MapArea }): ReactElement {
  const { maps } = useLogbook();
  const format = useFormat();
  const cancel = useAction(() => maps.cancel(area.id));
  const proceed = useAction(() =>
    maps.proceed(area.id, area.activity === 'wifi' ? { mayUseMobileData: true } : undefined),
  );
  const fraction = fractionDone(area);
  const [reason, nextStep] = [wordReason(area), wordNextStep(area)];
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={wordState(area)}
        fraction={area.state === 'deleting' ? null : fraction}
        detail={i18n.t('{share} · {size}', {
          share: format.percent(fraction),
          size: format.bytes(area.sizeBytes),
        })}
        onCancel={area.state === 'wanted' ? cancel.run : undefined}
      />
      {reason && (
        <Text role="alert" variant="footnote" color={area.state === 'stopped' ? 'danger' : 'secondary'}>
          {reason}
        </Text>
      )}
      {nextStep && (
        <Button label={nextStep} variant="tinted" size="small" busy={proceed.isBusy} onPress={proceed.run} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.lg },
});
