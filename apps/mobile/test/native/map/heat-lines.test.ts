import { BERLIN, generateRide } from '@bike/core/testing/rides';
import { exactPathsOf } from '../../../src/map/paths';
import { offsetOf } from '../../../src/map/projection';
import { heatLinesOf } from '../../../src/screens/overview/heat-lines';
import { themes } from '../../../src/ui/palette';

/** MapLibre drops a line that is shorter than this. */
const SHORTEST_PT = 0.375;
const { track } = generateRide({ points: 300 });

function drawnWidths(heatmap, zoom) {
  const acrossPt = (path) => {
    const xs = path.map(([lon, lat]) => offsetOf({ lat, lon }, { centre: BERLIN, zoom }).x);
    return Math.max(...xs) - Math.min(...xs);
  };
  return heatLinesOf(heatmap, themes.light, zoom)
    .filter(({ paths }) => paths.some((path) => acrossPt(path) > SHORTEST_PT))
    .map(({ width }) => width);
}

test.each([
  ['its own line', { traces: [track] }],
  ['the grid', { layers: [{ rides: 1, paths: exactPathsOf(track) }] }],
])('a short ride drawn from %s is a dot from afar and a thin line close up', (_, heatmap) => {
  for (const zoom of [0, 2, 4]) expect(drawnWidths(heatmap, zoom)).toContain(8);
  expect(Math.max(...drawnWidths(heatmap, 12))).toBeLessThan(3);
});
