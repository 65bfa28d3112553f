import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { ROOT } from '../../scripts/lib/paths.ts';

/** The English text of every message in the code, by its id. */
export async function englishMessages(): Promise<Map<string, string>> {
  const [catalogue] = await getCatalogs(getConfig({ cwd: ROOT }));
  const found = Object.entries((await catalogue.collect())!);
  return new Map(found.map(([id, { message = id }]) => [id, message]));
}
