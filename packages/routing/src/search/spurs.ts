import type { Step } from './search.ts';
import { lengthOfStepM } from './step-shape.ts';

/** Without the short ways out and straight back that come of a point that was placed on a side street. */
export function withoutSpurs(steps: readonly Step[], longestM: number): Step[] {
  const kept: Step[] = [];
  let spurM = 0;
  for (const step of steps) {
    const before = kept.at(-1);
    const isSameEdge = before?.tile === step.tile && before.half >> 1 === step.half >> 1;
    if (!before || !isSameEdge) {
      kept.push(step);
      spurM = 0;
    } else if (before.half === step.half) {
      kept[kept.length - 1] = { ...before, to: step.to };
    } else if ((spurM += Math.min(lengthOfStepM(before), lengthOfStepM(step))) > longestM) {
      kept.push(step);
    } else {
      // What is left of the two, along the half of `before`.
      const [from, to] = [before.from, 1 - step.to];
      kept.pop();
      if (to - from > 1e-6) kept.push({ ...before, to });
      else if (from - to > 1e-6) kept.push({ ...step, from: 1 - from });
    }
  }
  return kept;
}
