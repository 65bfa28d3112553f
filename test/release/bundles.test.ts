import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { phoneBundle, PHONES, webScripts, webStartupScripts } from '../../scripts/lib/bundles.ts';

const HERMES_MAGIC = 'c61fbc03c103191f';

const textOf = (files) => files.map((file) => readFileSync(file, 'latin1')).join('\n');
const lists = (text, library) => new RegExp(`${library}@\\d`).test(text);

for (const platform of PHONES) {
  const bundle = phoneBundle(platform);
  const { sources, sourcesContent } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));

  test(`the ${platform} bundle is Hermes bytecode, with the background task and its own adapters`, () => {
    assert.equal(readFileSync(bundle).toString('hex', 0, 8), HERMES_MAGIC);
    assert.match(sources.join('\n'), /platform\/location-task\.ts$/m);
    assert.match(sources.join('\n'), new RegExp(`platform/health-store\\.${platform}\\.ts$`, 'm'));
  });

  test(`the ${platform} bundle lists the licence of each library in it, and not the browser’s`, () => {
    const text = textOf([bundle]);
    const libraries = new Set(
      sources.flatMap((path) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? []),
    );
    assert.ok(libraries.has('react-native'));
    assert.deepEqual(
      [...libraries, 'expo-splash-screen'].filter((name) => !lists(text, name)),
      [],
    );
    assert.deepEqual(
      ['maplibre-gl', 'workbox-core', 'typescript'].filter((name) => lists(text, name)),
      [],
    );
  });

  test(`the ${platform} bundle holds no demo ride, test support or browser code`, () => {
    const strays = sources.filter(
      (path) =>
        /node_modules\/maplibre-gl\//.test(path) ||
        (!path.includes('node_modules') && /demo|\/test\/|\.web\./i.test(path)),
    );
    assert.deepEqual(strays, []);
    // The catalogues translate every platform's texts.
    const code = sourcesContent.filter((_, i) => !sources[i].endsWith('.po')).join('\n');
    assert.ok(code.includes('Recording your ride'));
    assert.ok(!/Try a demo ride|demo, sped up/.test(code), 'the demo ride’s words are in the code');
  });
}

// An import can be lazy in the source and still land in a chunk that the page loads at once.
test('the browser app’s first scripts hold no map engine, geoid, importer, chart or gesture library', () => {
  const [all, atStart] = [textOf(webScripts()), textOf(webStartupScripts())];
  for (const mark of [
    'maplibregl-canvas',
    'meanSeaLevel',
    'unclosed tag',
    'LineChartProvider',
    'GestureHandlerRootView',
    '[Reanimated]',
  ]) {
    assert.ok(all.includes(mark), `${mark} is nowhere`);
    assert.ok(!atStart.includes(mark), `${mark} is loaded at start-up`);
  }
});

test('the browser app lists the licences of its libraries, of those inside them, and not the phones’', () => {
  const text = textOf(webScripts());
  for (const library of ['react-dom', 'maplibre-gl', 'earcut', 'workbox-core', 'mediabunny'])
    assert.ok(lists(text, library), library);
  assert.match(text, /Copyright \(c\) Roy T\. Hashimoto/);
  assert.ok(!lists(text, 'react-native-maps'));
});
