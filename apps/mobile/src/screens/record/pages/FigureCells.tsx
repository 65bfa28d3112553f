import { DASH, textOf } from '@bike/core/units/number-format';
import type { Parts } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';
import { Fragment, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isKnown } from '../../../ui/Figure';
import { Text } from '../../../ui/Text';
import { size as sizes, typeScale, useTheme } from '../../../ui/theme';
import { useLayout } from '../../../ui/use-layout';
import { fittedSize, LINE_EMS, MARGIN_PT, planGrid, unitSizeOf } from './grid-plan';
import type { Cell, Size } from './grid-plan';

export interface Reading {
  readonly label: string;
  readonly value: Parts | null;
}

/** Until the first layout has been measured. */
const USUAL_SIZE: Size = { width: 360, height: 240 };
const USUAL_LABEL_PT = typeScale.footnote.fontSize;
const LABEL = { lineEms: 1.3, letterEms: 0.56, leastPt: 10, mostPt: 20, shareOfNumber: 0.28 };
/** Japanese ones are twice as wide. */
const WIDE_LETTERS = /[\u3000-\u9fff]/g;
/** The sizes here have the rider's text size in them already. */
const FITTED = { numberOfLines: 1, allowFontScaling: false, align: 'center' } as const;

/** Figures that fill the room that they are given. */
export function FigureCells({ readings }: { readings: readonly Reading[] }): ReactElement {
  const width = Math.min(USUAL_SIZE.width, useWindowDimensions().width);
  const [size, setSize] = useState<Size>({ ...USUAL_SIZE, width });
  const labelPt = USUAL_LABEL_PT * useLayout().textScale;
  // Large text gets the room that the numbers leave, or it would make them smaller.
  const cells = planGrid(size, readings.length, USUAL_LABEL_PT * LABEL.lineEms, sizes.touch);
  return (
    <View
      style={styles.fill}
      // A screen that another one covers measures as nothing in a browser.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {readings.map((reading, i) => (
        <FigureCell key={reading.label} {...reading} cell={cells[i]} labelPt={labelPt} />
      ))}
    </View>
  );
}

function FigureCell({
  label,
  value,
  cell,
  labelPt,
}: Reading & { cell: Cell; labelPt: number }): ReactElement {
  const { colors } = useTheme();
  const { fontSize: mostPt, ...box } = cell;
  const parts: Parts = isKnown(value) ? value : [{ number: DASH }];
  const fontSize = fittedSize(parts, cell);
  const lineHeight = Math.round(mostPt * LINE_EMS);
  const roomPt = (box.height - lineHeight - MARGIN_PT) / LABEL.lineEms;
  const wantedPt = Math.max(
    USUAL_LABEL_PT,
    Math.min(Math.max(mostPt * LABEL.shareOfNumber, labelPt), LABEL.mostPt, roomPt),
  );
  const letters = label.length + (label.match(WIDE_LETTERS)?.length ?? 0);
  const fitsPt = (box.width - MARGIN_PT) / (letters * LABEL.letterEms);
  const labelStyle =
    fitsPt < LABEL.leastPt
      ? { fontSize: LABEL.leastPt, lineHeight: LABEL.leastPt + 1 }
      : { fontSize: Math.min(wantedPt, fitsPt), lineHeight: Math.round(wantedPt * LABEL.lineEms) };
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${isKnown(value) ? textOf(value) : i18n.t('not known')}`}
      style={[styles.cell, box, box.top > 0 && styles.ruled, { borderColor: colors.separator }]}
    >
      <Text {...FITTED} weight="500" color="secondary" numberOfLines={2} style={labelStyle}>
        {label}
      </Text>
      <Text
        {...FITTED}
        weight={isKnown(value) ? '700' : '300'}
        color={isKnown(value) ? 'text' : 'secondary'}
        style={{ fontSize, lineHeight, letterSpacing: -0.02 * fontSize }}
      >
        {parts.map(({ number, unit }, index) => (
          <Fragment key={index}>
            {index > 0 ? ` ${number}` : number}
            {unit && (
              <Text
                allowFontScaling={false}
                weight="600"
                color="secondary"
                style={[styles.unit, { fontSize: unitSizeOf(fontSize) }]}
              >
                {` ${unit}`}
              </Text>
            )}
          </Fragment>
        ))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { position: 'absolute', justifyContent: 'center' },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  // A nested line height would replace the number's on a phone.
  unit: { letterSpacing: 0, lineHeight: undefined },
});
