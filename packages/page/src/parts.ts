import type { PageHead, PageRide } from '@bike/protocol/links';
import { html, ownCode } from './html.ts';
import type { Markup } from './html.ts';
import { readingsOf, reliefOf } from './readings.ts';
import type { Reading, Series } from './readings.ts';
import { SCRUBBER } from './scripts.ts';
import { pathOf, sketchOf } from './sketch.ts';
import type { Sketch } from './sketch.ts';
import { STYLE } from './style.ts';
import type { Wording } from './wording.ts';

const FRAME = { width: 2400, height: 2000, margin: 160 };
const CHART_HEIGHT = 100;

export function documentOf(parts: { language: string; title: string; head?: Markup; body: Markup }): string {
  return html`<!doctype html>
    <html lang="${parts.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="referrer" content="no-referrer" />
        <title>${parts.title}</title>
        ${parts.head} ${ownCode('style', STYLE)}
      </head>
      <body>
        ${parts.body}
      </body>
    </html>`.markup;
}

/** The whole of a page that shows rides. `map` lies over the sketch, and `more` follows the figures. */
export function ridesView(
  { kind, title, lineColor }: PageHead,
  rides: readonly PageRide[],
  wording: Wording,
  { map, more }: { map?: Markup; more: Markup },
): Markup {
  const { i18n } = wording;
  const sketch = sketchOf(rides, FRAME);
  const readings = readingsOf(rides);
  // A tour's family wants to know where the rider has got to.
  const at = kind === 'tour' ? readings.length - 1 : 0;
  return html`<main>
      <header>
        <h1 dir="auto">${title}</h1>
        <p>${wording.dates(rides)}</p>
      </header>
      <div class="route">
        <svg viewBox="0 0 ${FRAME.width} ${FRAME.height}" role="img" aria-label="${i18n.t('The route')}">
          <path d="${pathOf(sketch.lines)}" stroke="${lineColor}" stroke-width="4" />
          <g class="dot" transform="translate(${sketch.spotOf(readings[at]).join(' ')})">
            <path d="M0 0h0.1" stroke="#fff" stroke-width="18" />
            <path d="M0 0h0.1" stroke="#111114" stroke-width="12" />
          </g>
        </svg>
        ${map}
      </div>
      <div class="details">${figures(rides, wording)} ${scrubber(readings, at, sketch, wording)} ${more}</div>
      <footer>${i18n.t('Shared with Bike Trip Recorder')}</footer>
    </main>
    ${ownCode('script', SCRUBBER)}`;
}

function figures(rides: readonly PageRide[], wording: Wording): Markup {
  return html`<dl class="group">
    ${wording.figures(rides).map(
      ({ label, parts }) =>
        html`<div>
          <dt>${label}</dt>
          <dd>${parts.map(({ number, unit }) => html`${number} <small>${unit}</small> `)}</dd>
        </div>`,
    )}
  </dl>`;
}

function scrubber(
  readings: readonly Reading[],
  at: number,
  sketch: Sketch,
  { i18n, format }: Wording,
): Markup {
  const steps = readings.map(({ distanceM, elevM, speedMps, ...place }) => [
    [
      format.distance(distanceM),
      ...(elevM === null ? [] : [format.elevation(elevM)]),
      ...(speedMps === null ? [] : [format.speed(speedMps)]),
    ].join(' · '),
    ...sketch.spotOf(place),
    ...[place.lon, place.lat].map((degrees) => Number(degrees.toFixed(6))),
  ]);
  const last = readings.length - 1;
  const curve = curveOf(readings, 'elevM') ?? curveOf(readings, 'speedMps');
  return html`<div class="group">
    <p class="reading">${steps[at][0]}</p>
    <div class="chart ${!curve && 'flat'}" data-steps="${JSON.stringify(steps)}">
      <svg viewBox="0 0 ${last} ${CHART_HEIGHT}" preserveAspectRatio="none" aria-hidden="true">
        ${curve && html`<path class="area" d="${curve}V${CHART_HEIGHT}H0z" /><path class="curve" d="${curve}" />`}
        <path class="cursor" d="M0 0V${CHART_HEIGHT}" />
      </svg>
      <input type="range" max="${last}" value="${at}" aria-label="${i18n.t('Position along the route')}" />
    </div>
    <p class="quiet">${i18n.t('Drag along the profile to follow the route.')}</p>
  </div>`;
}

function curveOf(readings: readonly Reading[], series: Series): string | null {
  const heights = reliefOf(readings, series)?.map((share) => CHART_HEIGHT * (0.9 - 0.85 * share));
  return heights ? `M${heights.map((y, x) => `${x} ${y.toFixed(1)}`).join(' ')}` : null;
}

export function photosView(sources: readonly string[], { i18n }: Wording): Markup | false {
  return (
    sources.length > 0 &&
    html`<div class="photos">
      ${sources.map(
        (source, i) =>
          html`<img src="${source}" alt="${i18n.t('Photo {number}', { number: i + 1 })}" loading="lazy" />`,
      )}
    </div>`
  );
}
