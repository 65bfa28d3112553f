import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDay } from '../../src/calendar/days.ts';
import { parseTimeMs } from '../../src/formats/values.ts';
import { readPhotoCapture } from '../../src/media/photo-capture.ts';
import { withGregorianCalendar } from '../../src/time/gregorian.ts';
import { parseIsoTimeMs } from '../../src/time/iso-time.ts';
import { createDateFormat } from '../../src/units/date-format.ts';
import { formatDatesAsIphone, parseDatesAsHermes } from '../support/hermes.ts';
import { generateJpeg } from '../support/media-files.ts';
import { seededRandom } from '../support/random.ts';

test('a time is read exactly when the calendar and the clock have it', (t) => {
  parseDatesAsHermes(t);
  const random = seededRandom(1);
  const below = (limit) => Math.floor(random() * limit);
  const two = (value) => String(value).padStart(2, '0');
  let readCount = 0;
  for (let i = 0; i < 20_000; i++) {
    const [year, month, day] = [1896 + below(210), below(14), below(33)];
    const [hour, minute, second] = [below(24), below(62), below(62)];
    const text = `${year}-${two(month)}-${two(day)}T${two(hour)}:${two(minute)}:${two(second)}.000Z`;
    const timeMs = Date.UTC(year, month - 1, day, hour, minute, second);
    const exists = new Date(timeMs).toISOString() === text;
    assert.equal(parseIsoTimeMs(text), exists ? timeMs : NaN, text);
    readCount += exists;
  }
  assert.ok(readCount > 10_000 && readCount < 18_000);
});

test('an impossible time in a file is no time, however it is written', (t) => {
  parseDatesAsHermes(t);
  for (const text of [
    '2026-13-01T10:00:00Z',
    '2026-02-29T10:00:00Z',
    '2026-06-13T25:00:00Z',
    '2026-06-13T24:00:01Z',
    '2026-06-13T10:00:00+25:00',
    ' 2026-06-31 10:00 +02',
    '2026-06-13 10:61',
    '0000-00-00T00:00:00Z',
  ])
    assert.equal(parseTimeMs(text), NaN, text);
  for (const text of ['2024-02-29T24:00:00Z', '2024-03-01T02:00:00+02:00', ' 2024-02-29 22:00 -02'])
    assert.equal(parseTimeMs(text), Date.UTC(2024, 2, 1), text);
  assert.deepEqual(['2024-02-29', '2026-02-29', '2026-13-01'].map(isDay), [true, false, false]);
});

test('a photo from a camera whose clock was never set has no time', async (t) => {
  parseDatesAsHermes(t);
  async function takenAtMs(time) {
    const bytes = generateJpeg({ time });
    const read = async (offset, length) => bytes.subarray(offset, offset + length);
    return (await readPhotoCapture({ sizeBytes: bytes.length, read }, 'jpg', 'UTC')).takenAtMs;
  }
  assert.equal(await takenAtMs('0000:00:00 00:00:00'), null);
  assert.equal(await takenAtMs('2026:06:13 10:15:00'), Date.UTC(2026, 5, 13, 10, 15));
});

test('Thai and Persian iPhones name the Gregorian month that trips are grouped by', (t) => {
  formatDatesAsIphone(t);
  const june = (locale) => createDateFormat(locale).monthYear(Date.UTC(2026, 5, 13), 'UTC');
  assert.match(june('th-TH'), /^มิถุนายน .*2026$/);
  assert.equal(june('fa-IR'), 'ژوئن ۲۰۲۶');
  assert.equal(june('fa-IR-u-ca-persian-nu-latn'), 'ژوئن 2026');
});

test('a locale keeps its other preferences', () => {
  assert.deepEqual(
    ['fr-CA', 'ar-SA-u-ca-islamic-umalqura-hc-h23', 'en-US-u-fw-mon-x-custom'].map(withGregorianCalendar),
    ['fr-CA-u-ca-gregory', 'ar-SA-u-ca-gregory-hc-h23', 'en-US-u-ca-gregory-fw-mon'],
  );
});
