import { utcMsOf, type Day, type DayRange } from '@bike/core/calendar/days';
import { localDateOf } from '@bike/core/time/local-time';
import { asTypedNumber, parseTypedNumber } from '@bike/core/units/typed-number';
import type { Interval } from '@bike/logbook/trips/list';
import { i18n } from '@bike/messages/i18n';
import { useState, type ReactElement } from 'react';
import { DateField } from '../../ui/DateField';
import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';

interface RangeSheetProps<Range> {
  readonly initial: Range;
  readonly onChosen: (range: Range) => void;
  readonly onClose: () => void;
}

const dayAt = (ms: number): Day => localDateOf(ms, 'UTC');

export function DatesSheet({ initial, onChosen, onClose }: RangeSheetProps<DayRange>): ReactElement {
  const [ends, setEnds] = useState([initial.from, initial.to].map(utcMsOf));
  const [isChecked, setChecked] = useState(false);
  async function save(): Promise<boolean> {
    setChecked(true);
    if (ends.some(Number.isNaN)) return false;
    onChosen({ from: dayAt(Math.min(...ends)), to: dayAt(Math.max(...ends)) });
    return true;
  }
  return (
    <FormSheet title={i18n.t('Choose dates')} isChanged={false} {...{ save, onClose }}>
      {[i18n.t('First day'), i18n.t('Last day')].map((label, i) => (
        <DateField
          key={i}
          {...{ label, mode: 'date', valueMs: ends[i] }}
          error={isChecked && Number.isNaN(ends[i]) ? i18n.t('Choose a date.') : null}
          onChange={(ms) => setEnds(ends.map((end, j) => (i === j ? ms : end)))}
        />
      ))}
    </FormSheet>
  );
}

export function DistanceSheet(props: RangeSheetProps<Interval<number> | undefined>): ReactElement {
  const { initial, onChosen, onClose } = props;
  const { inSi, symbol: unit } = useFormat().units.distance;
  const [typed, setTyped] = useState(
    [initial?.from, initial?.to].map((metres) => (metres === undefined ? '' : asTypedNumber(metres / inSi))),
  );
  const [isChecked, setChecked] = useState(false);
  const ends = typed.map((text) => (text.trim() === '' ? undefined : (parseTypedNumber(text) ?? NaN) * inSi));
  const [from, to] = (ends[0] ?? 0) > (ends[1] ?? Infinity) ? [ends[1], ends[0]] : ends;
  async function save(): Promise<boolean> {
    setChecked(true);
    if (ends.some(Number.isNaN)) return false;
    onChosen(from === undefined && to === undefined ? undefined : { from, to });
    return true;
  }
  return (
    <FormSheet
      title={i18n.t('Distance')}
      isChanged={false}
      remove={initial && { label: i18n.t('Any distance'), run: async () => onChosen(undefined) }}
      {...{ save, onClose }}
    >
      {[i18n.t('At least ({unit})', { unit }), i18n.t('At most ({unit})', { unit })].map((label, i) => (
        <TextField
          key={i}
          label={label}
          inputMode="decimal"
          value={typed[i]}
          error={isChecked && Number.isNaN(ends[i]) ? i18n.t('Enter a number, or leave it empty.') : null}
          onChangeText={(text) => setTyped(typed.map((each, j) => (i === j ? text : each)))}
        />
      ))}
    </FormSheet>
  );
}
