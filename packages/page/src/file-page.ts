import type { I18n } from '@bike/messages/i18n';
import type { PageHead, PageRide } from '@bike/protocol/links';
import base64 from 'base64-js';
import { gzipSync, strToU8 } from 'fflate';
import { gpxNameOf, gpxOf } from './gpx.ts';
import { html, ownCode } from './html.ts';
import { documentOf, photosView, ridesView } from './parts.ts';
import { UNPACKER } from './scripts.ts';
import { wordingOf } from './wording.ts';

const NO_NETWORK = "default-src 'none'; img-src data:; style-src 'unsafe-inline'; script-src 'unsafe-inline'";

/** One HTML file that needs nothing else. Photos are JPEG. */
export function filePage(head: PageHead, ride: PageRide, photos: readonly Uint8Array[], i18n: I18n): string {
  const wording = wordingOf(head, i18n);
  const packed = base64.fromByteArray(gzipSync(strToU8(gpxOf(ride)), { mtime: 0 }));
  const sources = photos.map((photo) => `data:image/jpeg;base64,${base64.fromByteArray(photo)}`);
  const more = html`<a class="button main" download="${gpxNameOf(ride, i18n)}" data-packed="${packed}" hidden
      >${i18n.t('Download GPX')}</a
    >
    ${photosView(sources, wording)}`;
  return documentOf({
    ...head,
    head: html`<meta http-equiv="content-security-policy" content="${NO_NETWORK}" />`,
    body: html`${ridesView(head, [ride], wording, { more })}${ownCode('script', UNPACKER)}`,
  });
}
