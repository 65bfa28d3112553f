import { i18n } from '@bike/messages/i18n';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { Row } from '../../ui/Row';
import type { RowProps } from '../../ui/Row';
import { Section } from '../../ui/Section';

const AT_FIRST = 5;
const AT_A_TIME = 100;

/** A group that shows its first rows, and more on a tap. Without rows it is left out. */
export function ShortList({
  title,
  footer,
  rows,
}: {
  title: string;
  footer?: string;
  rows: readonly RowProps[];
}): ReactElement | null {
  const [count, setCount] = useState(AT_FIRST);
  if (rows.length === 0) return null;
  return (
    <Section {...{ title, footer }}>
      {rows.slice(0, count).map((row, index) => (
        <Row key={index} {...row} />
      ))}
      {rows.length > count && (
        <Row
          tone="accent"
          title={i18n.t('Show {count} more', { count: Math.min(rows.length - count, AT_A_TIME) })}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </Section>
  );
}
