import type { ReactElement } from 'react';
import { Row, type RowProps } from './Row';
import { Switch } from './Switch';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'disabled'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Row
      {...row}
      onPressWords={row.disabled ? undefined : () => onChange(!value)}
      trailing={<Switch label={row.title} value={value} onChange={onChange} disabled={row.disabled} />}
    />
  );
}
