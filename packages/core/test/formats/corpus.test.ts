import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { computeFigures } from '../../src/figures/figures.ts';
import { riddenInSteps } from '../../src/formats/same-ride.ts';
import { finish } from '../../src/track/steps.ts';
import { findPauses } from '../../src/pauses/find-pauses.ts';
import { corpusFiles, skipWithoutCorpus } from '../support/corpus.ts';
import { median } from '../support/median.ts';
import { readContent } from '../support/route-files.ts';

const reads = new Map();
const read = ({ path }) => reads.get(path) ?? reads.set(path, readContent(readFileSync(path))).get(path);
const figuresOf = ({ track }) => computeFigures({ track, pauses: findPauses(track) });

describe('real files', { skip: skipWithoutCorpus }, () => {
  for (const expected of corpusFiles()) {
    test(expected.file, async () => {
      if (expected.outcome !== 'route') {
        const isExpected = ({ name, fault }) =>
          name === 'FileError' && (fault === 'no-route') === (expected.outcome === 'no-route');
        return assert.rejects(read(expected), isExpected);
      }
      const file = await read(expected);
      const { distanceM } = figuresOf(file);
      const tolerance = ['fit', 'tcx'].includes(expected.format) ? 0.005 : 0.001;
      assert.equal(file.format, expected.format);
      assert.equal(file.track.length, expected.points);
      if (expected.segments) assert.equal(file.track.segmentStarts.length, expected.segments);
      // The expected distance is rounded to a centimetre.
      assert.ok(
        Math.abs(distanceM - expected.distanceM) <= expected.distanceM * tolerance + 0.005,
        `${distanceM} m`,
      );
      if (expected.firstTime) {
        assert.equal(file.track.timeMs.find(Number.isFinite), Date.parse(expected.firstTime));
      }
    });
  }

  test('the figures of FIT rides agree with the totals of the devices', async (t) => {
    const rides = corpusFiles().filter(({ format, isRide }) => format === 'fit' && isRide);
    const figures = (await Promise.all(rides.map(read))).map(figuresOf);
    const timerStopped = ({ timerS, elapsedS }) => elapsedS - timerS > 1;
    for (const [ours, theirs, limit, applies = () => true] of [
      ['distanceM', 'distanceM', 0.005],
      ['movingS', 'timerS', 0.015, timerStopped],
      ['maxSpeedMps', 'maxSpeedMps', 0.035],
      ['elevGainM', 'ascentM', 0.08],
    ]) {
      const errors = rides.flatMap(({ device }, i) =>
        applies(device) ? [Math.abs(figures[i][ours] / device[theirs] - 1)] : [],
      );
      t.diagnostic(`${ours}: median error ${(median(errors) * 100).toFixed(2)}% over ${errors.length} rides`);
      assert.ok(median(errors) <= limit, ours);
    }
  });

  test('of all real rides, only those that exist as both FIT and GPX are the same ride', async () => {
    const rides = corpusFiles().filter(({ isRide }) => isRide);
    const tracks = (await Promise.all(rides.map(read))).map(({ track }) => track);
    const found = rides.flatMap((a, i) =>
      rides
        .filter((_, j) => i !== j && finish(riddenInSteps(tracks[i], tracks[j])))
        .map((b) => [a.file, b.file]),
    );
    const twins = rides.flatMap(({ file, note }) =>
      [/Same ride as (\S+)\.$/.exec(note)].filter(Boolean).map((match) => [file, match[1]]),
    );
    assert.equal(twins.length, 4);
    assert.deepEqual(found, twins);
  });

  const VARIATIONS = {
    gzipped: (text) => gzipSync(text),
    'with CRLF': (text) => text.replaceAll('\n', '\r\n'),
    'with CR': (text) => text.replace(/\r?\n/g, '\r'),
    'on one line': (text) => text.replace(/>\s+</g, '><'),
    'in UTF-16': (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
    'with attributes swapped and spaced': (text) =>
      text.replace(/lat="([^"]*)"(\s+)lon="([^"]*)"/g, "lon = '$3'$2lat\n=\n'$1' "),
    'with comments': (text) =>
      text.replace(/<\/(ele|when|Time|coordinates)>/g, '<!-- <trkpt lat="1" lon="1"/> -->$&'),
    'with a prefix': (text) => text.replace(/<(\/?)(\w+[\s/>])/g, '<$1x:$2'),
    'with padded values': (text) => text.replace(/>([-\d][^<]*)</g, '>\n  $1\n<'),
    'with values in CDATA': (text) =>
      text.replace(/<(ele|time|coordinates|when|gx:coord)>([^<]*)</g, '<$1><![CDATA[$2]]><'),
  };
  for (const [name, vary] of Object.entries(VARIATIONS)) {
    test(`give the same track ${name}`, async () => {
      for (const entry of corpusFiles().filter(
        ({ file, outcome }) => outcome === 'route' && /^(gpx|kml|tcx)\d*-/.test(file),
      )) {
        const text = readFileSync(entry.path, 'utf8').replace(/^\ufeff/, '');
        if (text.length < 300_000)
          assert.deepEqual((await readContent(vary(text))).track, (await read(entry)).track, entry.file);
      }
    });
  }
});
