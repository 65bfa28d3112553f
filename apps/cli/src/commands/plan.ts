import { i18n } from '@bike/messages/i18n';
import { PROFILE_NAMES } from '@bike/routing/profiles';
import { Command, Option } from 'commander';
import type { Plan, Sources } from '../plan/plan-route.ts';
import { writerFor } from '../write-file.ts';

export function planCommand(): Command {
  return (
    new Command('plan')
      .description(i18n.t('plan a bicycle route over OpenMapTiles, through two or more points'))
      .argument('<lat,lon...>')
      .requiredOption('--tiles <source>', i18n.t('an MBTiles file, or the address of a TileJSON or of tiles'))
      .option('--terrain <source>', i18n.t('the same for Terrarium heights of zoom 12'))
      .addOption(new Option('--profile <name>').choices(PROFILE_NAMES).default(PROFILE_NAMES[0]))
      .option('--out <file>', i18n.t('write the route with its cues as .gpx, .kml, .kmz or .fit'))
      .option('--json', i18n.t('print the route as one line of JSON'))
      // A southern latitude begins with a minus.
      .allowUnknownOption()
      .action(plan)
  );
}

async function plan(places: string[], options: Sources & { out?: string; json?: boolean }): Promise<void> {
  const { failureOf, planRoute } = await import('../plan/plan-route.ts');
  try {
    const writer = options.out === undefined ? null : writerFor(options.out);
    const planned = await planRoute(places, options);
    await writer?.write(planned.document);
    console.log(options.json ? JSON.stringify(planned.plan) : cueSheetOf(planned.plan));
  } catch (error) {
    process.exitCode = 1;
    if (options.json) console.log(JSON.stringify(failureOf(error)));
    else console.error(failureOf(error).message);
  }
}

function cueSheetOf({ distanceM, elevGainM, walkM, cues }: Plan): string {
  const km = (metres: number): string => (metres / 1000).toFixed(2);
  const totals = [
    i18n.t('{km} km', { km: km(distanceM) }),
    elevGainM !== null && i18n.t('{metres} m of climb', { metres: elevGainM.toFixed(0) }),
    walkM >= 1 && i18n.t('{metres} m on foot', { metres: walkM.toFixed(0) }),
  ];
  return [
    totals.filter(Boolean).join(', '),
    // A street's name comes from a file, and must not steer the terminal.
    ...cues.map(({ atM, text }) => `${km(atM).padStart(7)}  ${text.replace(/\p{Cc}/gu, ' ')}`),
    i18n.t('Signs on the road win over this route.'),
  ].join('\n');
}
