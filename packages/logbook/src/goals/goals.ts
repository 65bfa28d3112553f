import { contains, isDay } from '@bike/core/calendar/days';
import type { Day, DayRange } from '@bike/core/calendar/days';
import { rangeAround } from '@bike/core/calendar/periods';
import { standingOf } from '@bike/core/progress/standing';
import type { Standing } from '@bike/core/progress/standing';
import { MEASURES, sumTotals } from '@bike/core/records/summary';
import { localDateOf } from '@bike/core/time/local-time';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { readDays } from '../overview/days.ts';
import { inTotals } from '../overview/filter.ts';
import type { PeriodReport } from '../overview/period-report.ts';
import { openShelf } from '../settings/shelves.ts';

export const GOAL_SPANS = ['week', 'month', 'year'] as const;

const goalSchema = z.object({
  id: z.string(),
  span: z.enum(GOAL_SPANS),
  measure: z.enum(MEASURES),
  /** In the measure's own unit. */
  target: z.number().positive(),
  countsIndoor: z.boolean(),
  /** Periods that were over by then are not held against it. */
  setOn: z.string().refine(isDay),
});

/** It holds for every week, month or year until the rider changes it. */
export type Goal = Readonly<z.infer<typeof goalSchema>>;
export type GoalDraft = Omit<Goal, 'id' | 'setOn'>;

export interface GoalProgress extends Standing, DayRange {
  readonly goal: Goal;
  readonly done: number;
}

export interface Goals {
  list(): readonly Goal[];
  /** A span has one goal for each measure, so this replaces that one, and `replaces` if given. */
  set(draft: GoalDraft, replaces?: Goal): Promise<void>;
  remove(goal: Goal): Promise<void>;
  /** All goals as they stand today while the period holds today, and else those of its span as they ended. */
  progress(period: Pick<PeriodReport, 'span' | 'from' | 'to' | 'today'>): Promise<GoalProgress[]>;
}

export function openGoals({ db, settings, clock }: Context): Goals {
  const shelf = openShelf<Goal>(settings, 'goals', goalSchema);

  async function progressOf(goal: Goal, day: Day, today: Day): Promise<GoalProgress> {
    const range = rangeAround(goal.span, day, settings.current().weekStart);
    const rides = await inTotals(db.read, { indoor: goal.countsIndoor ? 'included' : undefined }, range);
    const done = sumTotals(await readDays(db.read, rides))[goal.measure] ?? 0;
    return { goal, done, ...range, ...standingOf(done, goal.target, range, today) };
  }

  const list = (): Goal[] =>
    GOAL_SPANS.flatMap((span) => MEASURES.flatMap((measure) => shelf.find(`${span}-${measure}`) ?? []));

  return {
    list,
    set: (draft, replaces) =>
      db.write(async (tx) => {
        const id = `${draft.span}-${draft.measure}`;
        const before = shelf.find(id);
        const setOn =
          before?.target === draft.target ? before.setOn : localDateOf(clock.nowMs(), clock.timeZone());
        if (replaces && replaces.id !== id) await shelf.remove([replaces.id], tx);
        await shelf.put([{ ...draft, id, setOn }], tx);
      }),
    remove: ({ id }) => shelf.remove([id]),
    progress({ span, today, ...range }) {
      const isCurrent = contains(range, today);
      const goals = list().filter((goal) => isCurrent || (goal.span === span && goal.setOn <= range.to));
      return Promise.all(goals.map((goal) => progressOf(goal, isCurrent ? today : range.from, today)));
    },
  };
}
