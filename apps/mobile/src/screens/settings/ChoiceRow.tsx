import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useDialogs } from '../../ui/dialogs';
import { Row, type RowProps } from '../../ui/Row';

interface ChoiceRowProps<Value> extends Pick<RowProps, 'title' | 'icon'> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const dialogs = useDialogs();
  const choose = useAction(async () => {
    const chosen = await dialogs.choose({ title, options, selected: value });
    if (chosen !== null) onChange(chosen);
  });
  return (
    <Row
      title={title}
      icon={icon}
      value={options.find((option) => option.value === value)?.label}
      chevron
      onPress={choose.run}
    />
  );
}
