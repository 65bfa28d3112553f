import type { Permissions } from '@bike/logbook/recording/readiness';
import { useEffect, useState } from 'react';
import { onForeground } from '../../platform/foreground';
import { useLogbook } from '../../state/use-logbook';

/** Null until they are known. */
export function usePermissions(): Permissions | null {
  const { readiness } = useLogbook().recording;
  const [permissions, setPermissions] = useState<Permissions | null>(null);
  useEffect(() => readiness.watchPermissions(setPermissions), [readiness]);
  useEffect(() => onForeground(() => void readiness.check()), [readiness]);
  return permissions;
}
