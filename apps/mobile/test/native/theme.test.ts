import { getContrast } from 'color2k';
import { themes } from '../../src/ui/palette';

const INKS = ['text', 'secondary', 'accent', 'warning', 'danger'];
const pairsOf = (inks, grounds) => inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

test.each(Object.keys(themes))(
  'the %s theme keeps a contrast of 4.5 for text, 7 on Record and 3 for graphics',
  (name) => {
    const { colors } = themes[name];
    const below = (least, pairs) =>
      pairs.filter(([ink, ground]) => getContrast(colors[ink], colors[ground]) < least);
    const fills = [
      ['onAccent', 'accentFill'],
      ['onWarning', 'warningFill'],
      ['onDanger', 'dangerFill'],
      ['text', 'fill'],
    ];
    expect(below(7, [...pairsOf(INKS, ['surface', 'raised']), ...fills])).toEqual([]);
    expect(
      below(4.5, [
        ...pairsOf(INKS, ['background', 'fill', 'accentSoft', 'warningSoft', 'dangerSoft']),
        ['text', 'selected'],
      ]),
    ).toEqual([]);
    expect(below(3, pairsOf(['graphic', 'muted'], ['surface', 'background', 'accentSoft']))).toEqual([]);
  },
);
