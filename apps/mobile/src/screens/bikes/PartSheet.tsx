import { dayAt, utcMsOf } from '@bike/core/calendar/days';
import { localDateOf } from '@bike/core/time/local-time';
import { asTypedNumber, parseTypedNumber } from '@bike/core/units/typed-number';
import { MOST_MONTHS, type Part } from '@bike/logbook/garage/shelves';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { DateField } from '../../ui/DateField';
import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';

/** A part to change, or what a new one starts with. */
export type PartStart = Pick<Part, 'name'> & Partial<Part>;

type Field = 'name' | 'every' | 'months' | 'since' | 'extra';

interface PartSheetProps {
  bike: string;
  part: PartStart;
  onClose: () => void;
}

export function PartSheet({ bike, part, onClose }: PartSheetProps): ReactElement {
  const { clock, garage } = useLogbook();
  const { symbol, inSi } = useFormat().units.distance;
  const today = localDateOf(clock.nowMs(), clock.timeZone());
  const typedOf = (value: number | null | undefined, unit: number): string =>
    value ? asTypedNumber(value / unit) : '';
  const [initial] = useState<Record<Field, string>>({
    name: part.name,
    every: typedOf(part.everyM, inSi),
    months: typedOf(part.everyMonths, 1),
    since: part.sinceDay ?? today,
    extra: typedOf(part.extraM, inSi),
  });
  const [texts, setTexts] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<Field, string | null>>>({});

  async function save(): Promise<boolean> {
    const [every, months, extra] = [texts.every, texts.months, texts.extra].map((text) =>
      parseTypedNumber(text.trim() || '0'),
    );
    const sinceDay = texts.since;
    const isMonths = months !== null && Number.isInteger(months) && months <= MOST_MONTHS;
    const found = {
      name: whyNotAName(texts.name),
      every: every === null ? i18n.t('Enter a number.') : null,
      months: isMonths ? null : i18n.t('Enter a whole number up to {most}.', { most: MOST_MONTHS }),
      since: sinceDay && sinceDay <= today ? null : i18n.t('Choose today or an earlier day.'),
      extra: extra === null ? i18n.t('Enter a number.') : null,
    };
    setErrors(found);
    if (Object.values(found).some(Boolean)) return false;
    const intervals = { everyM: every ? every * inSi : null, everyMonths: months || null };
    await (
      await garage()
    ).savePart({ bike, name: texts.name, sinceDay, extraM: (extra ?? 0) * inSi, ...intervals }, part.id);
    return true;
  }

  function change(key: Field, text: string): void {
    setTexts({ ...texts, [key]: text });
    setErrors({ ...errors, [key]: null });
  }

  const field = (key: Field): Omit<ComponentProps<typeof TextField>, 'label'> => ({
    value: texts[key],
    error: errors[key],
    onChangeText: (text) => change(key, text),
  });

  return (
    <FormSheet
      title={part.id ? i18n.t('Part') : i18n.t('New part')}
      isChanged={texts !== initial}
      save={save}
      onClose={onClose}
    >
      <TextField {...field('name')} label={i18n.t('Name')} />
      <TextField
        {...field('every')}
        label={i18n.t('Remind after ({symbol})', { symbol })}
        inputMode="decimal"
      />
      <TextField
        {...field('months')}
        label={i18n.t('Remind after (months)')}
        hint={i18n.t('Whichever comes first. Both may stay empty.')}
        inputMode="numeric"
      />
      <DateField
        label={i18n.t('Fitted or last serviced')}
        mode="date"
        valueMs={utcMsOf(texts.since)}
        error={errors.since}
        onChange={(ms) => change('since', Number.isNaN(ms) ? '' : dayAt(ms))}
      />
      <TextField
        {...field('extra')}
        label={i18n.t('Starting distance ({symbol})', { symbol })}
        hint={i18n.t('Wear that is not among your trips.')}
        inputMode="decimal"
      />
    </FormSheet>
  );
}
