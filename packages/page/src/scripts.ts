// These run in the friend's browser. They are fixed text, so that a policy can name them by their hashes, and
// take all that varies from attributes. Hermes keeps no source of functions, so they cannot be written as such.

/** Moves the cursor, the dot and the words with the slider. */
export const SCRUBBER = `{
  const chart = document.querySelector('.chart');
  const slider = chart.querySelector('input');
  const steps = JSON.parse(chart.dataset.steps);
  const show = () => {
    const [text, x, y, lon, lat] = steps[slider.value];
    document.querySelector('.reading').textContent = text;
    slider.setAttribute('aria-valuetext', text);
    chart.querySelector('.cursor').setAttribute('transform', 'translate(' + slider.value + ')');
    document.querySelector('.dot').setAttribute('transform', 'translate(' + x + ' ' + y + ')');
    chart.dispatchEvent(new CustomEvent('scrub', { detail: [lon, lat] }));
  };
  // Safari on a phone moves a slider only by its thumb.
  const follow = ({ buttons, clientX }) => {
    if (!buttons) return;
    const { left, width } = chart.getBoundingClientRect();
    slider.value = Math.round(((clientX - left) / width) * slider.max);
    show();
  };
  slider.addEventListener('input', show);
  chart.addEventListener('pointerdown', follow);
  chart.addEventListener('pointermove', follow);
  show();
}`;

/** A file carries its GPX packed, at a tenth of the size. */
export const UNPACKER = `{
  const link = document.querySelector('[data-packed]');
  const packed = new Blob([Uint8Array.from(atob(link.dataset.packed), (letter) => letter.charCodeAt(0))]);
  const headers = { 'content-type': 'application/gpx+xml' };
  new Response(packed.stream().pipeThrough(new DecompressionStream('gzip')), { headers }).blob().then((gpx) => {
    link.href = URL.createObjectURL(gpx);
    link.hidden = false;
  });
}`;

/** Puts a real map in the place of the sketch, once it has loaded. Without WebGL or tiles, the sketch stays. */
export const MAP = `{
  const container = document.querySelector('.map');
  const { engine, worker, lines, light, dark, color, bounds, words } = container.dataset;
  import(engine).then(async (maplibre) => {
    // A sandboxed page has no origin to start a worker from.
    const code = await (await fetch(worker)).text();
    maplibre.setWorkerUrl('data:text/javascript,' + encodeURIComponent(code));
    const map = new maplibre.Map({
      container,
      style: matchMedia('(prefers-color-scheme: dark)').matches ? dark : light,
      bounds: JSON.parse(bounds),
      fitBoundsOptions: { padding: 36, maxZoom: 16 },
      locale: JSON.parse(words),
      cooperativeGestures: true,
    });
    map.once('style.load', () => {
      map.addSource('ride', { type: 'geojson', data: new URL(lines, location.href).href });
      const layout = { 'line-cap': 'round', 'line-join': 'round' };
      for (const [id, shade, width] of [['ride-casing', '#fff', 7], ['ride', color, 4]])
        map.addLayer({ id, type: 'line', source: 'ride', layout, paint: { 'line-color': shade, 'line-width': width } });
    });
    map.once('load', () => container.parentNode.classList.add('mapped'));
    const pin = new maplibre.Marker({ element: document.querySelector('.pin') });
    const chart = document.querySelector('.chart');
    chart.addEventListener('scrub', ({ detail }) => pin.setLngLat(detail));
    chart.querySelector('input').dispatchEvent(new Event('input'));
    pin.addTo(map);
  }).catch(() => container.remove());
}`;
