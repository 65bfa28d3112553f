import { Fragment } from 'react';
import type { ReactElement } from 'react';
import { G, Text, TSpan } from 'react-native-svg';
import type { PictureFigure } from './figures';
import { FIGURE_ROW, fittedLine, fittedSize, MARGIN } from './layout';
import type { Layout } from './layout';

/** Android has none of these by name, and takes its own. */
const FONT = 'Helvetica Neue, Helvetica, Arial, sans-serif';
const SIZES = { title: 34, leastTitle: 20, date: 15, number: 38, label: 14, credit: 10 };
const UNIT_SCALE = 0.5;
const GUTTER = 12;
const QUIET = 0.78;

export interface Words {
  readonly name: string;
  readonly date: string | null;
  readonly figures: readonly PictureFigure[];
  readonly credit: string | null;
}

interface CaptionProps {
  words: Words;
  layout: Layout;
  ink: string;
}

export function Caption({ words: { name, date, figures, credit }, layout, ink }: CaptionProps): ReactElement {
  const { titleY, figuresY, creditY, columns } = layout;
  const width = layout.width - 2 * MARGIN;
  const title = fittedLine(name, SIZES.leastTitle, width);
  const cell = width / columns;
  // One size for all, which the longest sets.
  const numberSize = Math.min(
    ...figures.map((each) => fittedSize(spanOf(each), SIZES.number, cell - GUTTER)),
  );
  const labelSize = Math.min(...figures.map(({ label }) => fittedSize(label, SIZES.label, cell)));
  return (
    <G transform={`translate(${MARGIN} 0)`} fontFamily={FONT} fill={ink}>
      {date && (
        <Text y={titleY + 14} fontSize={SIZES.date} fillOpacity={QUIET}>
          {date}
        </Text>
      )}
      <Text y={titleY + 52} fontSize={fittedSize(title, SIZES.title, width)} fontWeight="700">
        {title}
      </Text>
      {figures.map(({ id, label, parts }, i) => (
        <G
          key={id}
          transform={`translate(${(i % columns) * cell} ${figuresY + Math.floor(i / columns) * FIGURE_ROW})`}
        >
          <Text y={12} fontSize={labelSize} fillOpacity={QUIET}>
            {label}
          </Text>
          <Text y={16 + 0.85 * numberSize} fontSize={numberSize} fontWeight="700">
            {parts.map(({ number, unit }, n) => (
              <Fragment key={n}>
                <TSpan dx={n > 0 ? 5 : 0}>{number}</TSpan>
                {unit && (
                  <TSpan dx={3} fontSize={UNIT_SCALE * numberSize} fontWeight="400">
                    {unit}
                  </TSpan>
                )}
              </Fragment>
            ))}
          </Text>
        </G>
      ))}
      {credit && (
        <Text x={width} y={creditY + 14} textAnchor="end" fontSize={SIZES.credit} fillOpacity={QUIET}>
          {credit}
        </Text>
      )}
    </G>
  );
}

/** Letters of a number's size that take about as much room as the figure with its small units. */
function spanOf({ parts }: PictureFigure): string {
  return parts.map(({ number, unit = '' }) => number + unit.slice(Math.floor(unit.length / 2))).join('');
}
