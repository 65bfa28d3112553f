import { MEASURES } from '@bike/core/records/summary';
import { asTypedNumber, parseTypedNumber } from '@bike/core/units/typed-number';
import { GOAL_SPANS, type Goal } from '@bike/logbook/goals/goals';
import { i18n } from '@bike/messages/i18n';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbook } from '../../state/use-logbook';
import { FormSheet } from '../../ui/FormSheet';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { SwitchRow } from '../../ui/SwitchRow';
import { TextField } from '../../ui/TextField';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { spanOptions } from './labels';
import { lookOfMeasure, measureOptions } from './measures';

interface GoalSheetProps {
  /** The one to change. A new one starts with `span`. */
  goal?: Goal;
  span: Goal['span'];
  offersIndoor: boolean;
  onClose: () => void;
}

export function GoalSheet({ goal, offersIndoor, onClose, ...initial }: GoalSheetProps): ReactElement {
  const logbook = useLogbook();
  const format = useFormat();
  const [span, setSpan] = useState(goal?.span ?? initial.span);
  const [measure, setMeasure] = useState(goal?.measure ?? 'distanceM');
  const [countsIndoor, setCountsIndoor] = useState(goal?.countsIndoor ?? false);
  const initialText = goal ? asTypedNumber(goal.target / lookOfMeasure(goal.measure, format).unit.inSi) : '';
  const [text, setText] = useState(initialText);
  const [error, setError] = useState<string | null>(null);
  const { symbol, inSi } = lookOfMeasure(measure, format).unit;

  async function save(): Promise<boolean> {
    const typed = parseTypedNumber(text);
    if (!typed) {
      setError(i18n.t('Enter a number above 0.'));
      return false;
    }
    const target = measure === 'trips' ? Math.ceil(typed) : typed * inSi;
    await (await logbook.goals()).set({ span, measure, target, countsIndoor }, goal);
    return true;
  }

  return (
    <FormSheet
      title={goal ? i18n.t('Goal') : i18n.t('New goal')}
      isChanged={text !== initialText}
      save={save}
      remove={goal && { label: i18n.t('Remove goal'), run: async () => (await logbook.goals()).remove(goal) }}
      onClose={onClose}
    >
      <SegmentedControl
        label={i18n.t('Period')}
        options={spanOptions(GOAL_SPANS)}
        value={span}
        onChange={setSpan}
      />
      <SegmentedControl
        label={i18n.t('What counts')}
        options={measureOptions(MEASURES, format)}
        value={measure}
        onChange={setMeasure}
      />
      <TextField
        label={symbol ? i18n.t('Target ({symbol})', { symbol }) : i18n.t('Number of trips')}
        inputMode="decimal"
        value={text}
        error={error}
        onChangeText={(typed) => {
          setText(typed);
          setError(null);
        }}
      />
      {offersIndoor && measure !== 'elevGainM' && (
        <View style={styles.row}>
          <SwitchRow title={i18n.t('Indoor rides count')} value={countsIndoor} onChange={setCountsIndoor} />
        </View>
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ row: { marginHorizontal: -space.lg } });
