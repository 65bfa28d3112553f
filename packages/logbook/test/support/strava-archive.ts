import { generateJpeg, generateMp4, cameraTime } from '@bike/core/testing/media-files';
import { generateRide } from '@bike/core/testing/rides';
import { bytesOf, deviceFit, garminTcx, stravaGpx } from '@bike/core/testing/route-files';
import { DAY_MS } from '@bike/core/time/durations';
import { gzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

const FIRST_RIDE_MS = Date.UTC(2016, 4, 2, 7);

const HEADERS = {
  en: 'Activity ID,Activity Date,Activity Name,Activity Type,Activity Description,Elapsed Time,Distance,Max Heart Rate,Relative Effort,Commute,Activity Private Note,Activity Gear,Filename,Athlete Weight,Bike Weight,Elapsed Time,Moving Time,Distance,Media,Total Steps',
  de: 'Aktivitäts-ID,Aktivitätsdatum,Name der Aktivität,Aktivitätsart,Aktivitätsbeschreibung,Verstrichene Zeit,Distanz,Max. Herzfrequenz,Relative Leistung,Pendeln,Private Notiz,Aktivitätsausrüstung,Dateiname,Sportlergewicht,Fahrradgewicht,Verstrichene Zeit,Bewegungszeit,Distanz,Medien,Schritte',
};
const GERMAN_SPORTS = { Ride: 'Radfahrt', Run: 'Lauf', 'Virtual Ride': 'Virtuelle Radfahrt' };

export const PERSONAL_FILES = [
  'contacts.csv',
  'logins.csv',
  'privacy_zones.csv',
  'profile.jpg',
  'messaging.json',
];

/** The ride of the Nth day. */
export const trackOfDay = (day, points = 120) =>
  generateRide({ seed: day + 1, points, sensors: true, startMs: FIRST_RIDE_MS + day * DAY_MS }).track;

export function activitiesCsv(activities, language = 'en') {
  const isEnglish = language === 'en';
  const rows = activities.map(
    ({ name, sport = 'Ride', notes = '', secret = '', gear = '', path = '', media = [] }, i) => [
      9000 + i,
      isEnglish ? 'Nov 11, 2026, 3:04:35 PM' : '11.11.2026, 15:04:35',
      name,
      isEnglish ? sport : GERMAN_SPORTS[sport],
      notes,
      ...[
        120,
        isEnglish ? '0.78' : '0,78',
        '',
        '',
        false,
        secret,
        gear,
        path,
        '',
        '',
        120,
        118,
        780.4,
        media.join('|'),
        '',
      ],
    ],
  );
  return Papa.unparse([HEADERS[language].split(','), ...rows], { newline: '\n' });
}

/** Entries by name, as text or bytes. */
export const zipOf = (entries, options = {}) =>
  zipSync(
    Object.fromEntries(Object.entries(entries).map(([name, content]) => [name, bytesOf(content)])),
    options,
  );

/** What `stravaEntries` should come to: the trips' names, and the other lines of the report. */
export const STRAVA_OUTCOME = {
  names: [
    'Café, "Kuchen" & <back>',
    'Commute',
    'Gravel day',
    'Old phone',
    'Planned loop',
    'Watopia',
    'Unlisted ride',
  ],
  skipped: 6,
  failed: 2,
};

/** The entries of a Strava export with each of its known quirks. */
export function stravaEntries(language = 'en') {
  const gzip = (content) => gzipSync(bytesOf(content));
  const gravel = trackOfDay(2);
  const indoors = garminTcx(trackOfDay(6)).replace(/<Position>.*?<\/Position>/g, '');
  const activities = [
    {
      name: STRAVA_OUTCOME.names[0],
      notes: 'First line\nSecond, with a comma',
      secret: 'Knee hurt',
      gear: 'Blue Surly',
      path: 'activities/101.gpx',
      content: stravaGpx(trackOfDay(0), { name: 'Name in the file' }),
      media: ['media/bare.jpg', 'media/lost.jpg'],
    },
    {
      name: 'Commute',
      gear: 'Brompton',
      path: 'activities/102.gpx.gz',
      content: gzip(stravaGpx(trackOfDay(1), { sport: '1' })),
    },
    {
      name: 'Gravel day',
      gear: 'Blue Surly',
      path: 'activities/103.fit.gz',
      content: gzip(new Uint8Array([...deviceFit(gravel), 0, 0, 0])),
      media: ['media/timed.jpg', 'media/clip.mp4'],
    },
    {
      name: 'Old phone',
      path: 'activities/104.tcx.gz',
      content: gzip(`          ${garminTcx(trackOfDay(3))}`),
    },
    {
      name: 'Park run',
      sport: 'Run',
      gear: 'Shoes',
      path: 'activities/105.fit',
      content: deviceFit(trackOfDay(4), { sport: 1 }),
    },
    { name: 'Watopia', sport: 'Virtual Ride', path: 'activities/106.fit', content: deviceFit(trackOfDay(5)) },
    { name: 'Trainer', path: 'activities/107.tcx', content: indoors },
    { name: 'Corrupt', path: 'activities/108.fit.gz', content: gzip(deviceFit(trackOfDay(7))).slice(0, 200) },
    { name: 'Gravel day, from the phone', path: 'activities/109.gpx', content: stravaGpx(gravel) },
    { name: 'To the gate', path: 'activities/110.gpx', content: stravaGpx(trackOfDay(8, 3)) },
    { name: 'Entered by hand' },
    { name: 'Lost by Strava', path: '#error#' },
    { name: 'Left behind', path: 'activities/111.gpx' },
  ];
  return {
    ...Object.fromEntries(PERSONAL_FILES.map((name) => [name, `Personal: ${name}`])),
    ...Object.fromEntries(
      activities.filter(({ content }) => content).map(({ path, content }) => [path, content]),
    ),
    'activities/112.gpx': stravaGpx(trackOfDay(9), { name: 'Unlisted ride' }),
    'activities.csv': activitiesCsv(activities, language),
    'routes.csv': `${language === 'en' ? 'Route Name,Route Filename' : 'Routenname,Routendateiname'}\nPlanned loop,routes/101.gpx\n`,
    'routes/101.gpx': stravaGpx(trackOfDay(10, 200), { name: 'Route in the file' }),
    'media/bare.jpg': generateJpeg({ seed: 1 }),
    'media/timed.jpg': generateJpeg({ seed: 2, time: cameraTime(gravel.timeMs[30], 2) }),
    'media/clip.mp4': generateMp4({ createdMs: gravel.timeMs[90] }),
  };
}
