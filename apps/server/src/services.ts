import { type ClientLimit, createClientLimit } from './auth/client-limit.ts';
import { type CodeSender, createCodeSender } from './auth/code-sender.ts';
import { type Codes, createCodes } from './auth/codes.ts';
import { createSessions, type Sessions } from './auth/sessions.ts';
import type { Context } from './context.ts';
import { createKeyrings, type Keyrings } from './encryption/keyrings.ts';
import { createLinks, type Links } from './links/links.ts';
import { createStages, type Stages } from './links/stages.ts';
import { createVisits, type Visits } from './links/visits.ts';
import { createCatalog } from './objects/catalog.ts';
import { type ClosedAccounts, createClosedAccounts } from './objects/closed-accounts.ts';
import { createLooseBlobs, type LooseBlobs } from './objects/loose-blobs.ts';
import { createObjects, type Objects } from './objects/objects.ts';
import { createUpload, type Upload } from './objects/uploads.ts';

/** The server's rules, with no HTTP in them. */
export interface Services {
  codes: Codes;
  codeSender: CodeSender;
  clientLimit: ClientLimit;
  sessions: Sessions;
  keyrings: Keyrings;
  looseBlobs: LooseBlobs;
  objects: Objects;
  closedAccounts: ClosedAccounts;
  upload: Upload;
  links: Links;
  linkStages: Stages;
  visits: Visits;
}

export async function createServices(context: Context): Promise<Services> {
  const clientLimit = createClientLimit(context);
  const codes = createCodes(context, clientLimit);
  const catalog = createCatalog(context.db.read);
  const looseBlobs = createLooseBlobs(context);
  const links = createLinks(context, catalog, looseBlobs);
  return {
    codes,
    codeSender: createCodeSender(context, codes),
    clientLimit,
    sessions: await createSessions(context),
    keyrings: createKeyrings(context, catalog),
    looseBlobs,
    objects: createObjects(context, catalog, looseBlobs),
    closedAccounts: createClosedAccounts(context, looseBlobs, links),
    links,
    linkStages: createStages(context, catalog, looseBlobs),
    visits: createVisits(context),
    upload: createUpload(context, catalog, looseBlobs),
  };
}
