import { extentOf } from '@bike/core/math/extent';
import type { I18n } from '@bike/messages/i18n';
import type { PageHead, PageRide } from '@bike/protocol/links';
import { html, ownCode } from './html.ts';
import type { Markup } from './html.ts';
import { documentOf, photosView, ridesView } from './parts.ts';
import { MAP } from './scripts.ts';
import { coordinatesOf } from './sketch.ts';
import { wordingOf } from './wording.ts';
import type { Wording } from './wording.ts';

export interface LinkStage {
  readonly ride: PageRide;
  readonly gpxUrl: string;
  readonly photoUrls: readonly string[];
}

export interface LinkAddresses {
  /** The server's own, without a closing slash. The browser app and its map engine are there. */
  readonly server: string;
  readonly page: string;
  readonly card: string;
  readonly lines: string;
  readonly mapStyles: { readonly light: string; readonly dark: string };
}

/** The page as a server shows it: over a map, with a preview card, and for a tour with its stages. */
export function linkPage(
  head: PageHead,
  stages: readonly LinkStage[],
  urls: LinkAddresses,
  i18n: I18n,
): string {
  if (stages.length === 0)
    return notice(
      head.language,
      head.title,
      i18n.t('There is nothing to see yet. Look again after the next stage.'),
    );
  const wording = wordingOf(head, i18n);
  const rides = stages.map(({ ride }) => ride);
  const card = {
    type: 'website',
    site_name: i18n.t('Bike Trip Recorder'),
    title: head.title,
    description: wording.summary(rides),
    url: urls.page,
    image: stages.findLast(({ photoUrls }) => photoUrls.length > 0)?.photoUrls[0] ?? urls.card,
  };
  const more =
    head.kind === 'ride'
      ? html`${actions(stages[0], urls, i18n, 'main')} ${photosView(stages[0].photoUrls, wording)}`
      : html`${stages.map((stage, i) => stageView(stage, i + 1, urls, wording)).reverse()}`;
  // A game's roads are on no map.
  const map = rides.some(({ isIndoor }) => isIndoor) ? undefined : mapView(head, rides, urls, i18n);
  return documentOf({
    ...head,
    head: html`${Object.entries(card).map(([name, text]) => html`<meta property="og:${name}" content="${text}" />`)}
      <meta name="twitter:card" content="summary_large_image" />
      <link rel="stylesheet" href="../maplibre/maplibre-gl.css" crossorigin />`,
    body: html`${ridesView(head, rides, wording, { map, more })}${map && ownCode('script', MAP)}`,
  });
}

/** Says the same of a link that was revoked, has expired or never was. */
export function endedPage(i18n: I18n): string {
  return notice(
    i18n.locale,
    i18n.t('This ride is no longer shared'),
    i18n.t('The link has expired or was taken back. Ask whoever sent it for a new one.'),
  );
}

function notice(language: string, title: string, message: string): string {
  const body = html`<main class="notice">
    <h1 dir="auto">${title}</h1>
    <p>${message}</p>
  </main>`;
  return documentOf({ language, title, body });
}

function stageView(stage: LinkStage, number: number, urls: LinkAddresses, wording: Wording): Markup {
  const { i18n } = wording;
  return html`<section class="group">
    <div>
      <p class="quiet">${i18n.t('Stage {number}', { number })} · ${wording.dates([stage.ride])}</p>
      <h2 dir="auto">${stage.ride.name}</h2>
      <p>${wording.summary([stage.ride])}</p>
    </div>
    ${photosView(stage.photoUrls, wording)} ${actions(stage, urls, i18n)}
  </section>`;
}

function actions({ gpxUrl }: LinkStage, { server }: LinkAddresses, i18n: I18n, emphasis?: 'main'): Markup {
  const importing = `import?url=${encodeURIComponent(gpxUrl)}`;
  return html`<div class="actions">
    <a class="button ${emphasis}" href="${gpxUrl}">${i18n.t('Download GPX')}</a>
    <a class="button" href="biketrips://${importing}">${i18n.t('Open in the app')}</a>
    ${emphasis && html`<a class="aside" href="${server}/${importing}">${i18n.t('Open in the browser app')}</a>`}
  </div>`;
}

function mapView(
  { lineColor }: PageHead,
  rides: readonly PageRide[],
  urls: LinkAddresses,
  i18n: I18n,
): Markup {
  const places = coordinatesOf(rides).flat();
  const [lon, lat] = [0, 1].map((axis) => extentOf(Float64Array.from(places, (place) => place[axis])));
  const words = {
    'Map.Title': i18n.t('Map'),
    'AttributionControl.ToggleAttribution': i18n.t('Map credits'),
    'CooperativeGesturesHandler.MobileHelpText': i18n.t('Use two fingers to move the map.'),
    'CooperativeGesturesHandler.WindowsHelpText': i18n.t('Hold Ctrl and scroll to zoom the map.'),
    'CooperativeGesturesHandler.MacHelpText': i18n.t('Hold ⌘ and scroll to zoom the map.'),
  };
  return html`<div
    class="map"
    data-engine="../maplibre/maplibre-gl.mjs"
    data-worker="../maplibre/maplibre-gl-worker.mjs"
    data-lines="${urls.lines}"
    data-light="${urls.mapStyles.light}"
    data-dark="${urls.mapStyles.dark}"
    data-color="${lineColor}"
    data-bounds="${JSON.stringify([lon?.min, lat?.min, lon?.max, lat?.max])}"
    data-words="${JSON.stringify(words)}"
  >
    <div class="pin" role="presentation"></div>
  </div>`;
}
