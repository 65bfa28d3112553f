import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { phoneBundle, PHONES, webScripts, webStartupScripts } from '../../scripts/lib/bundles.ts';

const HERMES_MAGIC = 'c61fbc03c103191f';

const textOf = (files) => files.map((file) => readFileSync(file, 'latin1')).join('\n');

for (const platform of PHONES) {
  const bundle = phoneBundle(platform);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));

  test(`the ${platform} bundle is Hermes bytecode, with the background task and its own adapters`, () => {
    assert.equal(readFileSync(bundle).toString('hex', 0, 8), HERMES_MAGIC);
    assert.match(sources.join('\n'), /platform\/location-task\.ts$/m);
    assert.match(sources.join('\n'), new RegExp(`platform/health-store\\.${platform}\\.ts$`, 'm'));
  });

  test(`the ${platform} bundle holds no demo ride, test support or browser code`, () => {
    const strays = sources.filter(
      (path) =>
        /node_modules\/maplibre-gl\//.test(path) ||
        (!path.includes('node_modules') && /demo|\/test\/|\.web\./i.test(path)),
    );
    assert.deepEqual(strays, []);
    assert.ok(
      !/Try a demo ride|demo, sped up/.test(textOf([bundle])),
      'the demo ride’s words are in the bundle',
    );
  });
}

// An import can be lazy in the source and still land in a chunk that the page loads at once.
test('the browser app’s first scripts hold no map engine, geoid, importer or chart', () => {
  const [all, atStart] = [textOf(webScripts()), textOf(webStartupScripts())];
  for (const mark of ['maplibregl-canvas', 'meanSeaLevel', 'unclosed tag', 'LineChartProvider']) {
    assert.ok(all.includes(mark), `${mark} is nowhere`);
    assert.ok(!atStart.includes(mark), `${mark} is loaded at start-up`);
  }
});
