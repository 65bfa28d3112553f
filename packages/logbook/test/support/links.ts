import { HEAD } from '@bike/server/testing/links';

export async function shareLink(
  { logbook },
  subjectId,
  { head = {}, choice = {}, expiresInDays = null } = {},
) {
  return (await logbook.links()).share({
    ...{ subjectId, expiresInDays },
    head: { ...HEAD, ...head },
    choice: { showsEnds: false, stayIds: [], photoIds: [], ...choice },
  });
}

/** What a friend gets from a link: its page, and the addresses that the page names. */
export async function visit({ url }) {
  const reply = await fetch(url);
  const page = await reply.text();
  const addresses = (ending) => [...new Set(page.match(new RegExp(`${url}/[\\w/-]+\\.${ending}`, 'g')))];
  return { isOpen: reply.ok, page, gpxUrls: addresses('gpx'), photoUrls: addresses('jpg') };
}

export async function linesOf({ url }) {
  const { coordinates } = await (await fetch(`${url}/lines.json`)).json();
  return coordinates.map((line) => line.map(([lon, lat]) => ({ lat, lon })));
}
