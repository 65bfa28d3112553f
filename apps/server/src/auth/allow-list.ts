import type { Queries } from '../db/database.ts';
import type { Settings } from '../settings.ts';

export async function isAllowed(db: Queries, { allowed }: Settings, email: string): Promise<boolean> {
  if (allowed === 'everyone') return true;
  if (allowed === 'existing') {
    return (
      (await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst()) !== undefined
    );
  }
  return allowed.includes(email) || allowed.includes(email.slice(email.lastIndexOf('@')));
}
