import { useCallback, useState } from 'react';
import { useBackPress } from '../../platform/use-back-press';
import { toggled } from '../../state/toggled';

export interface Selection {
  /** Null while the rider is not selecting. */
  readonly ids: ReadonlySet<string> | null;
  readonly select: (ids: readonly string[]) => void;
  readonly toggle: (id: string) => void;
  readonly end: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null);
  const end = useCallback(() => setIds(null), []);
  useBackPress(ids && end);
  return {
    ids,
    select: (chosen) => setIds(new Set(chosen)),
    toggle: (id) => setIds((before) => toggled(before, id)),
    end,
  };
}
