import { constants, getPriority, setPriority } from 'node:os';
import { PassThrough, type Readable } from 'node:stream';
import { startNode, succeeded } from '../lib/tools.ts';
import { tallyOf } from './tally.ts';

type Command = [stage: string, ...args: string[]];

/**
 * Lanes run side by side, and the stages of a lane one after another. The first lane is for tests that can time out.
 * The others run at a low priority, on what it leaves of the cores.
 */
export type Lanes = Command[][];

interface Outcome {
  hasPassed: boolean;
  seconds: number;
}

interface Run {
  stage: string;
  output: Readable;
  outcome: Promise<Outcome>;
}

async function runStage(args: string[], output: PassThrough, givesWay: boolean): Promise<Outcome> {
  const startMs = performance.now();
  const child = startNode(args, { stdio: ['ignore', 'pipe', 'pipe'] });
  if (givesWay && child.pid)
    setPriority(child.pid, Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  // Unlike a pipe, this never holds up a stage whose turn to be shown has not come.
  for (const stream of [child.stdout, child.stderr])
    stream?.setEncoding('utf8').on('data', (text) => output.write(text));
  child.once('close', () => output.end());
  return { hasPassed: await succeeded(child), seconds: Math.round((performance.now() - startMs) / 1000) };
}

function startLane(script: string, lane: Command[], givesWay: boolean): Run[] {
  let previous: Promise<unknown> = Promise.resolve();
  return lane.map((command) => {
    const output = new PassThrough({ encoding: 'utf8' });
    const outcome = previous.then(() => runStage([script, ...command], output, givesWay));
    previous = outcome;
    return { stage: command[0], output, outcome };
  });
}

/** Runs each stage as `script STAGE ARGS`, shows their output one stage at a time, and says whether all passed. */
export async function runLanes(script: string, lanes: Lanes): Promise<boolean> {
  const runs = lanes.flatMap((lane, index) => startLane(script, lane, index > 0));
  const summary: string[] = [];
  const total = { passed: 0, failed: 0 };
  for (const { stage, output, outcome } of runs) {
    console.log(`\n=== ${stage} ===`);
    let shown = '';
    for await (const text of output) {
      process.stdout.write(text);
      shown += text;
    }
    const { hasPassed, seconds } = await outcome;
    const { passed, failed } = tallyOf(shown, hasPassed);
    total.passed += passed;
    total.failed += failed;
    summary.push(`${hasPassed ? 'passed' : 'FAILED'}  ${stage} (${seconds} s)`);
  }
  console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
  return total.failed === 0;
}
