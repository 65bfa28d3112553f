import type { Settings } from '../settings.ts';

export const isAllowed = ({ allowList }: Settings, email: string): boolean =>
  !allowList || allowList.includes(email) || allowList.includes(email.slice(email.lastIndexOf('@')));
