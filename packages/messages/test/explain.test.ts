import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FileError } from '@bike/core/formats/file-error';
import { RiderError } from '@bike/logbook/errors';
import type { Problem } from '@bike/logbook/problems';
import { explain, whyNotAName, WordedError, wordProblem } from '../src/explain.ts';
import { fileWords } from '../src/file-words.ts';
import { explainImportFailure, wordRemarks } from '../src/import.ts';

test('a problem is worded with its values', () => {
  const cases: [Problem, RegExp][] = [
    [{ code: 'disk-full' }, /storage is full/],
    [{ code: 'code-missing' }, /yet to download/],
    [{ code: 'database-newer' }, /newer version/],
    [{ code: 'insecure-server-url' }, /Use an https/],
    [{ code: 'bad-server-url' }, /Enter the server/],
    [{ code: 'bad-email' }, /Enter an e-mail address/],
    [{ code: 'sign-in-unreachable' }, /Can't reach sign-in/],
    [{ code: 'server-in-use' }, /Sign out before/],
    [
      { code: 'deleted-but-signed-in', because: { code: 'disk-full' } },
      /account is deleted.*storage is full/,
    ],
    [{ code: 'wrong_code', serverSays: 'No.' }, /^That code is not right/],
    [{ code: 'unavailable', serverSays: 'Out of disk space.' }, /^The server is unavailable/],
    [{ code: 'trip-gone' }, /no longer on this device/],
    [{ code: 'followed-trip-deleted' }, /has been deleted/],
    [{ code: 'notes-too-long', max: 20_000 }, /^Notes hold at most 20000 characters\.$/],
    [{ code: 'import-running' }, /Another import/],
    [{ code: 'import-too-short', minDistanceM: 50 }, /at least 2 points and 50 m/],
    [{ code: 'too-many-files', max: 200_000 }, /at most 200,000 files/],
    [{ code: 'entry-closes-app' }, /app closed each time/],
    [{ code: 'unknown-columns' }, /columns were not recognised/],
    [{ code: 'manifest-newer' }, /newer version/],
    [{ code: 'manifest-damaged' }, /damaged/],
    [{ code: 'ride-too-short', minDistanceM: 50 }, /under 50 m is too short/],
    [{ code: 'location-not-started' }, /Location could not be started/],
    [{ code: 'ridden-since-stop' }, /ridden on since Stop/],
    [{ code: 'repair-not-undoable' }, /no longer be undone/],
    [{ code: 'repair-too-short', minDistanceM: 50 }, /at least 50 m/],
    [
      { code: 'merge-overlaps', earlierName: "Al's {ride}", laterName: '#2' },
      /^“Al's {ride}” and “#2” overlap in time/,
    ],
    [{ code: 'merge-mixes-kinds' }, /only rides, or only routes/],
    [{ code: 'merge-needs-two' }, /at least two/],
    [{ code: 'merge-trip-deleted' }, /has been deleted/],
  ];
  for (const [problem, words] of cases) assert.match(wordProblem(problem), words);
  assert.deepEqual([' ', 'x'.repeat(81), 'Loop'].map(whyNotAName), [
    'Enter a name.',
    'Use at most 80 characters.',
    null,
  ]);
});

test('any failure gets a sentence', () => {
  assert.deepEqual([new Error('no such table'), 'odd', new WordedError('Try fewer.')].map(explain), [
    'Something went wrong (no such table). Please try again.',
    'Something went wrong (odd). Please try again.',
    'Try fewer.',
  ]);
});

test('a file that gives no track is told by its fault, with the place or the limit', () => {
  const cases: [ConstructorParameters<typeof FileError>, string][] = [
    [['no-route'], 'No route found in file'],
    [['empty'], 'The file is empty'],
    [['cut-off'], 'The file is cut off'],
    [['web-page'], 'This is a web page, not a route file'],
    [['too-large', { code: 'over-size', megabytes: 20 }], 'The file is too large (over 20 MB)'],
    [['too-large', { code: 'over-rows', rows: 200_000 }], 'The file is too large (over 200,000 rows)'],
    [['too-large', { code: 'over-cells' }], 'The file is too large (over eight million cells)'],
    [['too-large', { code: 'over-points' }], 'The file is too large (over two million points)'],
    [['malformed', { code: 'over-packed' }], 'The file is malformed (it is packed too many times over)'],
    [
      ['malformed', { code: 'xml-too-deep', line: 1 }],
      'The file is malformed (line 1: elements are nested too deeply)',
    ],
    [
      ['malformed', { code: 'xml-after-end', line: 2000 }],
      'The file is malformed (line 2000: content after the end)',
    ],
    [['malformed', { code: 'password' }], 'The file is malformed (it is protected by a password)'],
    [
      ['malformed', { code: 'unknown-compression', method: 14 }],
      'The file is malformed (compression method 14 is not supported)',
    ],
    [['malformed', { code: 'bad-checksum' }], 'The file is malformed (it was damaged inside its ZIP)'],
    [['malformed', { code: 'bad-compression' }], 'The file is malformed (its compressed data is damaged)'],
    [['malformed', { code: 'longer-than-stated' }], 'The file is malformed (it is longer than its ZIP says)'],
  ];
  for (const [reason, title] of cases)
    assert.equal(explainImportFailure(new FileError(...reason)).title, title);
});

test('a failed import says what happened and what to do', () => {
  const cases: [Problem, string, RegExp][] = [
    [
      { code: 'download-refused', status: 404 },
      'The site did not send the file (HTTP 404)',
      /may have expired/,
    ],
    [{ code: 'http-unreachable' }, 'Can’t reach this address', /Check the link/],
    [{ code: 'http-broken-off' }, 'The download broke off', /Check your connection/],
    [{ code: 'disk-full' }, 'The file could not be read', /storage is full/],
  ];
  for (const [problem, title, advice] of cases) {
    const failure = explainImportFailure(new RiderError(problem));
    assert.equal(failure.title, title);
    assert.match(failure.advice, advice);
  }
});

test('a line of an import’s report joins its remarks', () => {
  assert.deepEqual(
    [
      wordRemarks([{ code: 'indoor-ride' }, { code: 'media-missing', count: 2 }]),
      wordRemarks([{ code: 'media-missing', count: 1 }]),
      wordRemarks([{ code: 'from-gpx-alone' }]),
      wordRemarks([{ code: 'as-written', text: 'Same as “Loop”' }]),
      wordRemarks(null),
    ],
    [
      'An indoor ride, counted apart. 2 photos or videos are missing or unreadable',
      'A photo or video is missing or unreadable',
      'Its record is unreadable, so it comes from its GPX file alone',
      'Same as “Loop”',
      undefined,
    ],
  );
});

test('exported files get their words', () => {
  const { pin, untitledFile, untitledRide, archive } = fileWords;
  assert.deepEqual(
    [pin('photo', 1), pin('video', 2), untitledFile(), untitledRide(), archive('2027-01-06')],
    ['Photo 1', 'Video 2', 'Trip', 'Ride', 'Bike trips 2027-01-06'],
  );
});
