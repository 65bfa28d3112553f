import { createHash } from 'node:crypto';
import type { I18n } from '@bike/messages/i18n';
import { acceptedLanguage } from '@bike/messages/languages';
import { i18nIn } from '@bike/messages/node/catalogues';
import { cardOf } from '@bike/page/card';
import { gpxNameOf, gpxOf } from '@bike/page/gpx';
import { endedPage, linkPage } from '@bike/page/link-page';
import { MAP, SCRUBBER } from '@bike/page/scripts';
import { coordinatesOf } from '@bike/page/sketch';
import { linkId } from '@bike/protocol/links';
import { paths } from '@bike/protocol/paths';
import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { noSuchLink } from './rows.ts';
import type { SharedLink } from './visits.ts';

const hashOf = (script: string): string => `'sha256-${createHash('sha256').update(script).digest('base64')}'`;

const wordsFor = (languages?: string): I18n => i18nIn(acceptedLanguage(languages));

const serverOf = ({ protocol, host }: FastifyRequest): string => `${protocol}://${host}`;
const SCRIPTS = [SCRUBBER, MAP].map(hashOf).join(' ');

const headersFor = (server: string): Record<string, string> => ({
  // The sandbox gives the page an origin of its own, so the browser app's storage and tokens are out of its reach.
  'content-security-policy': [
    'sandbox allow-scripts allow-downloads allow-popups allow-popups-to-escape-sandbox allow-top-navigation-to-custom-protocols',
    "default-src 'none'",
    `script-src ${SCRIPTS} ${server}/maplibre/`,
    'worker-src data: blob:',
    // A map's style may name any host.
    'connect-src * data:',
    'img-src * data: blob:',
    "style-src * 'unsafe-inline'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; '),
  'x-robots-tag': 'noindex, nofollow, noarchive',
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
});

const LINK = `${paths.shared}/:id`;
const HIDDEN = { schema: { hide: true } };

type Request = FastifyRequest<{ Params: { id: string; blobId?: string } }>;

/** What a friend opens. A ride's and a photo's address is its blob's id, so it never comes to mean another. */
export const publicLinkRoutes: FastifyPluginAsync<Services & Pick<Settings, 'mapStyles'>> = async (
  app,
  { clientLimit, visits, mapStyles },
) => {
  await app.register(rateLimit, clientLimit.options);
  await app.register(compress, { globalDecompression: false });
  app.addHook('onRequest', async (request, reply) => void reply.headers(headersFor(serverOf(request))));

  /** A tour may be waiting for its first stage. A ride's link without its ride is as good as ended. */
  async function find({ params }: Request): Promise<SharedLink | undefined> {
    const link = linkId.safeParse(params.id).success ? await visits.find(params.id) : undefined;
    return link?.head.kind === 'ride' && link.stages.length === 0 ? undefined : link;
  }
  const linkOf = async (request: Request): Promise<SharedLink> => found(await find(request));

  app.get(LINK, HIDDEN, async (request: Request, reply) => {
    const link = await find(request);
    reply.type('text/html; charset=utf-8');
    if (!link) return reply.code(404).send(endedPage(wordsFor(request.headers['accept-language'])));
    const server = serverOf(request);
    const page = `${server}${paths.shared}/${request.params.id}`;
    const urls = { server, page, card: `${page}/card.png`, lines: `${page}/lines.json`, mapStyles };
    return visits.rendered(page, link, (rides) => {
      const stages = link.stages.map(({ ride, photos }, i) => ({
        ride: rides[i],
        gpxUrl: `${page}/rides/${ride.id}.gpx`,
        photoUrls: photos.map(({ id }) => `${page}/photos/${id}.jpg`),
      }));
      return linkPage(link.head, stages, urls, wordsFor(link.head.language));
    });
  });

  app.get(`${LINK}/lines.json`, HIDDEN, async (request: Request, reply) => {
    const lines = await visits.rendered('lines', await linkOf(request), (rides) =>
      JSON.stringify({ type: 'MultiLineString', coordinates: coordinatesOf(rides) }),
    );
    return reply.type('application/json').send(lines);
  });

  app.get(`${LINK}/card.png`, HIDDEN, async (request: Request, reply) => {
    const link = await linkOf(request);
    const card = await visits.rendered('card', link, (rides) => cardOf(link.head, rides));
    return reply.type('image/png').send(card);
  });

  app.get(`${LINK}/rides/:blobId.gpx`, HIDDEN, async (request: Request, reply) => {
    const { head, stages } = await linkOf(request);
    const ride = await visits.rideOf(found(stages.find((stage) => stage.ride.id === request.params.blobId)));
    const name = gpxNameOf(ride, wordsFor(head.language));
    return reply
      .type('application/gpx+xml')
      .header('content-disposition', attachment(name))
      .send(gpxOf(ride));
  });

  app.get(`${LINK}/photos/:blobId.jpg`, HIDDEN, async (request: Request, reply) => {
    const photos = (await linkOf(request)).stages.flatMap((stage) => stage.photos);
    const photo = await visits.read(found(photos.find(({ id }) => id === request.params.blobId)));
    return reply.type('image/jpeg').send(photo);
  });
};

function found<Thing>(thing: Thing | undefined): Thing {
  if (!thing) throw noSuchLink();
  return thing;
}

/** As RFC 8187 has it: every byte is escaped, so a name cannot end the header or its value. */
const attachment = (name: string): string =>
  `attachment; filename*=UTF-8''${Buffer.from(name).toString('hex').replace(/../g, '%$&')}`;
