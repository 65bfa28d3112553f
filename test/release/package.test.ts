import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import manifest from '../../package.json' with { type: 'json' };
import { ROOT } from '../../scripts/lib/paths.ts';
import { startServer } from '../../scripts/lib/serve-app.ts';

const scratch = mkdtempSync(join(tmpdir(), 'bike-package-'));
after(() => rmSync(scratch, { recursive: true, force: true }));

// A user's shell does not carry the variables of the npm that runs these tests.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^(npm_(?!config_registry)|INIT_CWD)/.test(name)),
);
const run = (cwd, command, ...args) =>
  execFileSync(command, args, { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });

const SOURCES = {
  'the tarball'() {
    run(ROOT, 'npm', 'pack', '--loglevel=error', '--pack-destination', scratch);
    const tarballs = readdirSync(scratch).filter((name) => name.endsWith('.tgz'));
    assert.deepEqual(tarballs, [`${manifest.name}-${manifest.version}.tgz`]);
    return join(scratch, tarballs[0]);
  },
  'a git URL'() {
    const repository = join(scratch, 'repository');
    const files = run(ROOT, 'git', 'ls-files', '-z', '--cached', '--others', '--exclude-standard').split(
      '\0',
    );
    for (const file of files.filter((name) => name && existsSync(join(ROOT, name))))
      cpSync(join(ROOT, file), join(repository, file));
    run(repository, 'git', 'init', '--quiet');
    run(repository, 'git', 'add', '.');
    run(
      repository,
      'git',
      '-c',
      'user.name=test',
      '-c',
      'user.email=test@example.org',
      'commit',
      '-qm',
      'Test',
    );
    return `git+${pathToFileURL(repository).href}`;
  },
};

/** Two minutes due north through Berlin, at about 5.6 m/s. */
const FIXES = Array.from({ length: 120 }, (_, second) => ({
  time: new Date(Date.UTC(2026, 5, 13, 8, 0, second)).toISOString(),
  lat: (52.52 + second * 5e-5).toFixed(5),
}));

for (const [source, prepare] of Object.entries(SOURCES)) {
  describe(`installed from ${source}`, () => {
    const folder = join(scratch, `from ${source}`);
    const bin = join(folder, 'node_modules/.bin', manifest.name);
    const command = (...args) => run(folder, bin, ...args);

    before(() => {
      mkdirSync(folder);
      writeFileSync(join(folder, 'package.json'), '{}');
      run(folder, 'npm', 'install', '--loglevel=error', prepare());
    });

    test('--version and --help answer', () => {
      assert.equal(command('--version').trim(), manifest.version);
      for (const name of ['serve', 'replay', 'inspect', 'convert']) {
        assert.match(command('--help'), new RegExp(`^  ${name}`, 'm'));
        assert.match(command(name, '--help'), new RegExp(`^Usage: ${manifest.name} ${name}`));
      }
    });

    test('it carries its own licence, and those of the libraries in the command', () => {
      const read = (file) => readFileSync(join(folder, 'node_modules', manifest.name, file), 'utf8');
      assert.match(read('LICENSE'), /^MIT License/);
      const licences = read('dist/THIRD-PARTY-LICENCES.txt');
      assert.match(licences, /^==== fastify@.*\nhttps:.*\n\nMIT License/m);
      assert.match(licences, /^==== commander@/m);
      assert.doesNotMatch(licences, /^==== (react|esbuild)@/m);
    });

    test('replay records a ride and names it from the gazetteer', () => {
      const rows = FIXES.map(({ time, lat }) => `${Date.parse(time)},${lat},13.405,40,5.6,5\n`);
      writeFileSync(join(folder, 'fixes.csv'), `timeMs,lat,lon,elevM,speedMps,accuracyM\n${rows.join('')}`);
      const trip = JSON.parse(command('replay', '--json', 'fixes.csv'));
      assert.match(trip.name, /^Berlin, Germany/);
      assert.ok(Math.abs(trip.distanceM - 662) < 10);
    });

    test('convert writes a file that inspect reads', () => {
      const points = FIXES.map(
        ({ time, lat }) => `<trkpt lat="${lat}" lon="13.405"><time>${time}</time></trkpt>`,
      );
      writeFileSync(join(folder, 'ride.gpx'), `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`);
      command('convert', 'ride.gpx', 'ride.kml');
      assert.equal(JSON.parse(command('inspect', '--json', 'ride.kml')).points, FIXES.length);
    });

    test('serve answers, and has every file of the browser app', async (t) => {
      const server = await startServer([bin, 'serve', '--port', '0', '--data', join(folder, 'data')]);
      t.after(server.stop);
      const worker = await (await fetch(`${server.url}/sw.js`)).text();
      const files = [...worker.matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
      assert.ok(files.includes('index.html') && files.some((path) => path.endsWith('.wasm')));
      for (const path of ['health', 'openapi.json', ...files]) {
        const { status } = await fetch(`${server.url}/${path}`, { method: 'HEAD' });
        assert.equal(status, 200, path);
      }
    });
  });
}
